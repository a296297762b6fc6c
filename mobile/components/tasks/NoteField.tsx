import { LIMITS } from '@smart-home/domain/rules/limits';
import type { Task } from '@smart-home/domain/schemas/task';
import { type ReactElement, useDeferredValue } from 'react';
import { TextField } from '@/components/ui/TextField';
import { useSaveState } from '@/hooks/useSync';
import { editTask } from '@/services/edits';
import { useLatest } from './runner';

const SAVE_STATE = { saving: 'Saving…', saved: 'Saved', failed: 'Not saved on this phone' };

/** A task's text, saved as it is typed. */
export function NoteField({ task, label }: { task: Task; label: string }): ReactElement {
  const saveState = useDeferredValue(useSaveState());
  // The task may be a keystroke behind.
  const text = useLatest(task.jobId, task.id, ({ result }) => result?.text) ?? '';
  return (
    <TextField
      label={label}
      hint={text === '' ? 'Saves as you type.' : SAVE_STATE[saveState]}
      multiline
      maxLength={LIMITS.note}
      value={text}
      onChangeText={(typed) => editTask(task.jobId, task.id, { result: { text: typed } })}
    />
  );
}
