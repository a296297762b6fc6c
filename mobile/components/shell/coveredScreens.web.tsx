import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useFetchLaterCode } from '@/later/load.web';

/**
 * In a browser the stack gives a covered screen `display: none`, unless the one above is transparent.
 * A list there would measure its rows as 0 px, draw them all and lose its place. So covered screens
 * keep their layout, and are made invisible here.
 */
export const PRESENTATION = 'transparentModal';

export const screenLayout = ({ children }: { children: ReactElement }): ReactElement => (
  <VisibleOnTop>{children}</VisibleOnTop>
);

function VisibleOnTop({ children }: { children: ReactElement }): ReactElement {
  useFetchLaterCode();
  return (
    <div style={{ display: 'contents', visibility: useIsFocused() ? undefined : 'hidden' }}>{children}</div>
  );
}

/** For a screen that others cover. It cannot be seen then, so it keeps its last value and is not redrawn. */
export function useBeneath<Value>(value: Value): Value {
  const onTop = useIsFocused();
  const [held, setHeld] = useState(value);
  if (onTop && held !== value) setHeld(value);
  return onTop ? value : held;
}
