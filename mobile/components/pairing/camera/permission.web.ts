/**
 * A browser asks as the camera opens, and has none over plain HTTP. expo-camera would ask by opening and
 * closing it first, which doubles the wait.
 */
export const mayOpenCamera = async (): Promise<boolean> => navigator.mediaDevices !== undefined;
