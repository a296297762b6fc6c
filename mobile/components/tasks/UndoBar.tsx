import { taskIdOf } from '@smart-home/domain/edits/edit';
import { unitName } from '@smart-home/domain/rules/wording';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement, useContext, useDeferredValue, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useUndoable } from '@/hooks/useSync';
import { undo } from '@/services/edits';
import { openJob, openTask } from '@/services/navigation';
import { changePicked, usePicked } from '@/stores/pickedPhotos';
import { shieldTap } from '@/stores/tapShield';
import { showToast } from '@/stores/toast';
import { ShowTask } from './runner';

interface Undoable {
  id: string;
  jobId: string;
  /** A Submit has none. */
  taskId: string | undefined;
  words: string;
  /** False when it is too late. */
  takeBack: () => boolean;
}

/** The last Done or Submit that can still be taken back. Deferred, so that the next task is drawn first. */
export function useLastUndoable(): Undoable | undefined {
  const queued = useUndoable();
  const waiting = usePicked((picked) => Object.values(picked).find((each) => each?.doneWaits)?.task);
  const undoable = useMemo((): Undoable | undefined => {
    if (waiting) {
      const { id, jobId, title } = waiting;
      const takeBack = (): boolean => !changePicked(waiting, () => ({ doneWaits: false })).doneWaits;
      return { id, jobId, taskId: id, words: `Saving photos: ${title}`, takeBack };
    }
    if (!queued) return undefined;
    const { id, jobId, edit, taskTitle, unitLabel } = queued;
    const words = taskTitle ? `Done: ${taskTitle}` : `Submitting ${unitName(unitLabel)}`;
    return { id, jobId, taskId: taskIdOf(edit), words, takeBack: () => undo(id) };
  }, [queued, waiting]);
  return useDeferredValue(undoable);
}

/** Goes at the top of a pinned footer, where it moves no button. `jobId` is the job on screen. */
export const UndoBar = memo(function UndoBar({ jobId }: { jobId?: string }): ReactElement | null {
  const last = useLastUndoable();
  const showTask = useContext(ShowTask);
  if (!last) return null;

  const takeBack = (): void => {
    shieldTap();
    if (!last.takeBack()) return showToast('Too late to undo: it is on its way');
    const isOnScreen = last.jobId === jobId;
    if (!last.taskId) return isOnScreen ? undefined : openJob(last.jobId);
    if (isOnScreen && showTask) showTask(last.taskId);
    else openTask({ jobId: last.jobId, id: last.taskId });
  };
  return (
    <Row>
      <AppText aria-live="polite" role="log" ink="muted" numberOfLines={2} style={styles.words}>
        {last.words}
      </AppText>
      <Button key={last.id} guarded variant="link" icon={Undo2} label="Undo" onPress={takeBack} />
    </Row>
  );
});

const styles = StyleSheet.create({ words: { flex: 1 } });
