import { LIMITS } from '@smart-home/domain/rules/limits';
import type { Task } from '@smart-home/domain/schemas/task';
import type { TaskDefinition } from '@smart-home/domain/schemas/taskDefinition';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useCallback, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { type ScrollView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Layout';
import { Problem } from '@/components/ui/Notice';
import { space } from '@/constants/theme';
import { newId } from '@/services/ids';
import { DraftRow } from './DraftRow';
import type { TaskDraft } from './drafts';
import { TaskOptionsSheet } from './TaskOptionsSheet';
import { TaskSheet } from './TaskSheet';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** The form's list of TaskDrafts. */
  name: Path<Values>;
  /** A job's tasks as the server has them, with their work. */
  saved?: Task[];
  /** The screen's scroll view, which a drag moves along at its edges. */
  scrollRef: AnimatedRef<ScrollView>;
}

/** The task list of a job or a template: add, configure, delete and reorder. */
export function TaskListEditor<Values extends FieldValues, Output>({
  control,
  name,
  saved,
  scrollRef,
}: Props<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const tasks: TaskDraft[] = field.value;
  const [open, setOpen] = useState<{ sheet: 'task' | 'options'; key?: string }>();
  const chosen = tasks.find(({ key }) => key === open?.key);
  const close = (): void => setOpen(undefined);

  const save = (task: TaskDefinition): void => {
    close();
    field.onChange(
      chosen
        ? tasks.map((other) => (other === chosen ? { ...chosen, ...task } : other))
        : [...tasks, { ...task, key: newId() }],
    );
  };
  const renderItem = useCallback(
    ({ item }: { item: TaskDraft }) => (
      <DraftRow
        task={item}
        saved={savedAs(item, saved)}
        onEdit={() => setOpen({ sheet: 'task', key: item.key })}
        onOptions={() => setOpen({ sheet: 'options', key: item.key })}
      />
    ),
    [saved],
  );

  return (
    <>
      <SectionTitle>Tasks</SectionTitle>
      {tasks.length === 0 ? (
        <AppText ink="muted">No tasks yet. Add them in the order in which they are done.</AppText>
      ) : (
        <GestureHandlerRootView style={styles.list}>
          <Sortable.Grid
            customHandle
            data={tasks}
            keyExtractor={keyOf}
            renderItem={renderItem}
            rowGap={space.sm}
            dragActivationDelay={0}
            activeItemScale={1.02}
            overDrag="vertical"
            scrollableRef={scrollRef}
            onDragEnd={({ data }) => field.onChange(data)}
          />
        </GestureHandlerRootView>
      )}
      <Problem message={fieldState.error?.message} />
      <Button
        variant="secondary"
        icon={Plus}
        label="Add task"
        disabledBecause={
          tasks.length < LIMITS.tasksPerJob ? undefined : `A list holds at most ${LIMITS.tasksPerJob} tasks`
        }
        onPress={() => setOpen({ sheet: 'task' })}
      />
      {open?.sheet === 'task' && (
        <TaskSheet task={chosen} saved={savedAs(chosen, saved)} onSave={save} onClose={close} />
      )}
      {open?.sheet === 'options' && chosen && (
        <TaskOptionsSheet task={chosen} tasks={tasks} onChange={field.onChange} onClose={close} />
      )}
    </>
  );
}

const savedAs = (draft: TaskDraft | undefined, saved: Task[] | undefined): Task | undefined =>
  saved?.find(({ id }) => id === draft?.id);

const keyOf = ({ key }: TaskDraft): string => key;

// The root view would otherwise take `flex: 1`, which has no height inside a scroll view.
const styles = StyleSheet.create({ list: { flexGrow: 0 } });
