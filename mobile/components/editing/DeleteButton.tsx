import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAction } from '@/hooks/useAction';
import { useRequestKey } from './useRequestKey';

interface Props {
  label: string;
  question: string;
  consequence: string;
  onDelete: (idempotencyKey: string) => Promise<void>;
}

export function DeleteButton({ label, question, consequence, onDelete }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  const key = useRequestKey();
  const { run, busy, problem } = useAction();
  return (
    <>
      <Button variant="link" icon={Trash} label={label} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          danger
          title={question}
          message={consequence}
          confirmLabel="Delete"
          busy={busy}
          problem={problem}
          onConfirm={() => run(() => onDelete(key))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
