/** How long an emailed link works. */
export const INVITE_DAYS = 7;
export const SIGN_IN_LINK_MINUTES = 15;

/** For this long after a sign-in by link, a password can be set without the current one. */
export const RECOVERY_MINUTES = 15;
