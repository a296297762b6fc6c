/** How long an emailed link works. */
export const INVITE_DAYS = 7;
export const SIGN_IN_LINK_MINUTES = 15;
