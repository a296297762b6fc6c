/**
 * A browser asks as the camera opens, and has none over plain HTTP. expo-camera asks by opening and closing it
 * first, after which the real opening can fail.
 */
export const mayOpenCamera = async (): Promise<boolean> => navigator.mediaDevices !== undefined;
