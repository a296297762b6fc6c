import type { Task } from '@smart-home/domain/schemas/task';
import type { ReactElement } from 'react';
import { ReasonSheet } from '@/components/tasks/ReasonSheet';
import { blockForm, redoForm } from '@/components/tasks/reasons';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAction } from '@/hooks/useAction';
import { editTask } from '@/services/edits';
import { showToast } from '@/stores/toast';

export const REASON_FORMS = { block: blockForm, redo: redoForm };

export type Offer = keyof typeof REASON_FORMS | 'resume';

/** What a recorded outcome leads to: a blocker or a redo when unresolved, and Resume when resolved. */
export function FollowUp({
  offer,
  task,
  onClose,
}: {
  offer: Offer;
  task: Task;
  onClose: () => void;
}): ReactElement {
  const { run, problem } = useAction();
  if (offer !== 'resume') {
    const saved = offer === 'block' ? () => showToast('Marked blocked') : undefined;
    return <ReasonSheet form={REASON_FORMS[offer](task)} onClose={onClose} onSaved={saved} />;
  }
  const resume = (): Promise<void> =>
    run(() => {
      editTask(task.jobId, task.id, { status: 'todo' });
      onClose();
    });
  return (
    <ConfirmSheet
      title="Resume this task?"
      message={`It is still marked blocked: ${task.blockReason ?? ''}`}
      confirmLabel="Resume task"
      cancelLabel="Keep it blocked"
      problem={problem}
      onConfirm={resume}
      onClose={onClose}
    />
  );
}
