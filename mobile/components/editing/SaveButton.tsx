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

/** The footer of a form that needs a connection. Guarded, as it appears where the form was just opened. */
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
