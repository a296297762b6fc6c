import { countOf } from '@smart-home/domain/rules/wording';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useOnline, useUnsentCount } from '@/hooks/useSync';
import { useDrawerOpen } from '@/stores/drawer';
import { signOut } from '@/stores/session';

function leave(): void {
  useDrawerOpen.setState(false);
  void signOut();
}

/** Wraps a sign-out control, and asks first when work is unsent or there is no signal. */
export function SignOut({ children }: { children: (ask: () => void) => ReactNode }): ReactElement {
  const [asking, setAsking] = useState(false);
  const unsent = useUnsentCount();
  const online = useOnline();
  const warning =
    unsent > 0
      ? `This phone holds ${countOf(unsent, 'unsent change')}. Nothing is lost, but nothing is sent until you sign in here again.`
      : 'You are offline, and signing in again needs a connection.';
  return (
    <>
      {children(unsent > 0 || !online ? () => setAsking(true) : leave)}
      {asking && (
        <ConfirmSheet
          danger
          title="Sign out?"
          message={warning}
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          onConfirm={leave}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
