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
  disabledBecause?: string;
  /** For fetching the record again, so that the question is about what is there now. */
  onAsk?: () => void;
  onDelete: (idempotencyKey: string) => Promise<void>;
}

export function DeleteButton({
  label,
  question,
  consequence,
  disabledBecause,
  onAsk,
  onDelete,
}: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  const key = useRequestKey();
  const { run, busy, problem, setProblem } = useAction();
  const ask = (): void => {
    setProblem(undefined);
    setAsking(true);
    onAsk?.();
  };
  return (
    <>
      <Button variant="link" icon={Trash} label={label} disabledBecause={disabledBecause} onPress={ask} />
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
