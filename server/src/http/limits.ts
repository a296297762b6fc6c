/** The limits that only the server holds. Those that forms share are in the domain. */
export const SERVER_LIMITS = {
  bodyBytes: 2 * 1024 * 1024,
  bodyValues: 50_000,
  photoPixels: 4096 * 4096,
  signInAttempts: 10,
  attemptWindowMinutes: 15,
  idempotencyKey: 200,
  reportedFields: 20,
} as const;

export function megabytes(bytes: number): string {
  return `${bytes / 1024 / 1024} MB`;
}
