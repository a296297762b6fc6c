import { Camera } from 'expo-camera';

export async function mayOpenCamera(ask: boolean): Promise<boolean> {
  const { granted } = await (ask
    ? Camera.requestCameraPermissionsAsync()
    : Camera.getCameraPermissionsAsync());
  return granted;
}
