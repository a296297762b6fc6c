import { doneProblem } from '@smart-home/domain/rules/taskTypes';
import type { Task } from '@smart-home/domain/schemas/task';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Problem } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import { buzz } from '@/services/haptics';
import { editTask } from '@/services/edits';
import { changePicked, usePicked } from '@/stores/pickedPhotos';
import { useAdvance } from './runner';

interface Props {
  task: Task;
  /** Something to acknowledge before the task counts as done. */
  caveat?: { title: string; message: string; confirmLabel: string };
}

/** Finishes the task and opens the next. Tapped too early, it says what is missing until that is put right. */
export function DoneButton({ task, caveat }: Props): ReactElement {
  const { jobId, id, title } = task;
  const advance = useAdvance();
  const { run, problem } = useAction();
  const [asking, setAsking] = useState(false);
  const missing = doneProblem(task);
  const ready = missing === null;
  const asksFirst = ready && caveat !== undefined;
  const finish = useCallback(() => {
    setAsking(false);
    void run(() => {
      if (!usePicked.getState()[id]?.saving) editTask(jobId, id, { status: 'done' });
      else if (ready) changePicked({ id, jobId, title }, () => ({ doneWaits: true, refusals: [] }));
      else throw new Error('Too few photos');
      buzz('success');
      advance();
    });
  }, [run, advance, jobId, id, title, ready]);
  // Memoized, so ticks and keystrokes do not redraw it. Guarded, because a rejected task can open
  // ready to finish, and a second tap from habit would finish it unread.
  const button = useMemo(
    () => (
      <Button
        label="Done"
        icon={Check}
        guarded={ready}
        onPress={asksFirst ? () => setAsking(true) : finish}
      />
    ),
    [ready, asksFirst, finish],
  );
  return (
    <>
      <Problem message={problem && missing} />
      {button}
      {asking && caveat && <ConfirmSheet {...caveat} onConfirm={finish} onClose={() => setAsking(false)} />}
    </>
  );
}
