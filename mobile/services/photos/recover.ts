/** Only Android kills an app while its camera is open. */
export async function recoverPhotos(): Promise<void> {}
