/** Browsers refuse to vibrate outside a tap, and most cannot at all. */
export function buzz(_kind: 'tap' | 'success' | 'error'): void {}
