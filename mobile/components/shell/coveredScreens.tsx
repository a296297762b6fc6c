import type { ReactElement } from 'react';

/** A phone's own stack keeps the layout of the screens that it covers. */
export const PRESENTATION: 'card' | 'transparentModal' = 'card';

export const screenLayout = ({ children }: { children: ReactElement }): ReactElement => children;

// A swipe back shows the screen beneath, so it stays current, but lets a tap above it draw first.
export { useDeferredValue as useBeneath } from 'react';
