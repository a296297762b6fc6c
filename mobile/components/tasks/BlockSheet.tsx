import { LIMITS } from '@smart-home/domain/rules/limits';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';
import { editTask } from '@/services/edits';

interface Props {
  jobId: string;
  taskId: string;
  /** A reason to start from. */
  draft?: string;
  onClose: () => void;
  onBlocked: () => void;
}

export function BlockSheet({ jobId, taskId, draft = '', onClose, onBlocked }: Props): ReactElement {
  const [reason, setReason] = useState(draft);
  const [refused, setRefused] = useState<string>();
  const { run, problem } = useAction();
  const block = (): Promise<void> =>
    run(() => {
      setRefused(reason);
      editTask(jobId, taskId, { status: 'blocked', blockReason: reason.trim() });
      onClose();
      onBlocked();
    });
  return (
    <Sheet
      title="Mark blocked"
      dirty={reason !== ''}
      onClose={onClose}
      footer={<Button label="Save blocker" onPress={block} />}
    >
      <TextField
        label="Reason"
        hint="Managers see this in the QA Queue. Your work on the task is kept."
        error={reason === refused ? problem : undefined}
        multiline
        autoFocus
        maxLength={LIMITS.comment}
        value={reason}
        onChangeText={setReason}
      />
    </Sheet>
  );
}
