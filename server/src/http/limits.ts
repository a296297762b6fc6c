/** The limits that only the server holds. Those that forms share are in the domain. */
export const SERVER_LIMITS = {
  bodyBytes: 2 * 1024 * 1024,
  /** For requests with no session, of which anyone can send many at once. */
  publicBodyBytes: 16 * 1024,
  bodyValues: 50_000,
  syncPageCharacters: 1_000_000,
  /** For a client that does not ask in pages. */
  wholeSyncCharacters: 6_000_000,
  /** In all of an organization's templates, which a manager's sync reads together. */
  templateCharacters: 5_000_000,
  photoPixels: 4096 * 4096,
  /** Wrong passwords for one email, and likewise requests for its link: from one address, and from all. */
  attemptsFromOne: 10,
  attemptsInAll: 30,
  attemptWindowMinutes: 15,
  /** Both kinds together from one address, whatever the email. */
  addressAttemptsPerMinute: 60,
  waitingAddresses: 100,
  /** To one address, for requests with no session. */
  promptRepliesPerSecond: 100,
  idempotencyKey: 200,
  reportedFields: 20,
} as const;

export function megabytes(bytes: number): string {
  return `${bytes / 1024 / 1024} MB`;
}
