import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import type { TaskDraft } from './drafts';

interface Props {
  task: TaskDraft;
  tasks: TaskDraft[];
  onChange: (tasks: TaskDraft[]) => void;
  onClose: () => void;
}

/** Reordering without a drag, for screen readers and keyboards. It stays open, for moving several places. */
export function TaskOptionsSheet({ task, tasks, onChange, onClose }: Props): ReactElement {
  const index = tasks.indexOf(task);
  const others = tasks.filter((other) => other !== task);
  const moveTo = (place: number): void => onChange([...others.slice(0, place), task, ...others.slice(place)]);
  const remove = (): void => {
    onClose();
    onChange(others);
  };
  return (
    <Sheet title={task.title} onClose={onClose}>
      <AppText role="status" aria-live="polite" ink="muted">
        Task {index + 1} of {tasks.length}
      </AppText>
      <Row>
        <Button
          grow
          variant="secondary"
          icon={ArrowUp}
          label="Move up"
          disabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <Button
          grow
          variant="secondary"
          icon={ArrowDown}
          label="Move down"
          disabled={index === others.length}
          onPress={() => moveTo(index + 1)}
        />
      </Row>
      <Button guarded variant="danger" icon={Trash} label="Delete task" onPress={remove} />
    </Sheet>
  );
}
