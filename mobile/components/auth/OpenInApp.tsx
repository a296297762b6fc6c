import type { FC } from 'react';

/** A link that has reached the app needs no such offer. */
export const OpenInApp: FC<{ path: string }> = () => null;
