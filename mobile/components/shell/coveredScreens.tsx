import type { ReactElement } from 'react';

/** A phone's own stack keeps the layout of the screens that it covers. */
export const PRESENTATION: 'card' | 'transparentModal' = 'card';

export const screenLayout = ({ children }: { children: ReactElement }): ReactElement => children;
