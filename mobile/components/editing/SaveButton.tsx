import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Notice';
import { useOnline } from '@/hooks/useSync';

interface Props {
  label: string;
  submit: () => void;
  busy: boolean;
  problem: string | undefined;
}

/** The foot of a form that only the server can save. It sits where the button that opened the form was. */
export function SaveButton({ label, submit, busy, problem }: Props): ReactElement {
  const online = useOnline();
  return (
    <>
      <Problem message={problem} />
      <Button
        guarded
        label={label}
        busy={busy}
        disabledBecause={online ? undefined : 'Saving needs a connection'}
        onPress={submit}
      />
    </>
  );
}
