import type { FC } from 'react';

/** Only the web offers to open a link in the app. */
export const OpenInApp: FC<{ path: string }> = () => null;
