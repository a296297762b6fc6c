import type { Conflict } from '@smart-home/domain/rules/conflicts';
import { type Changes, changesOf, conflictsOf, type Editable, merge } from '@smart-home/domain/rules/merging';
import { type ReactNode, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { Option } from '@/components/ui/Chips';
import { useSubmit } from '@/hooks/useSubmit';
import { RequestError } from '@/services/sync/requestError';
import { ConflictSheet } from './ConflictSheet';

interface Editor<Input, Values> {
  /** The record as the form began with it. */
  opened: Values;
  send: (changes: Changes<Values>) => Promise<unknown>;
  /** Fetches the record as it now stands. */
  read: () => Promise<Values>;
  toForm: (values: Values) => Input;
  /** For naming an installer. */
  people?: Option<string | null>[];
}

/**
 * `useSubmit` for a record that a colleague may be editing too. It sends only what changed, which the server
 * merges. Where both changed one thing, it asks whose version stands, and the form keeps what was typed.
 */
export function useEditSubmit<Input extends FieldValues, Values extends Editable>(
  form: UseFormReturn<Input, unknown, Values>,
  { opened, send, read, toForm, people }: Editor<Input, NoInfer<Values>>,
): ReturnType<typeof useSubmit> & { conflictSheet: ReactNode } {
  const base = useRef(opened);
  const [clash, setClash] = useState<{ current: Values; changes: Changes<Values>; conflicts: Conflict[] }>();

  const saving = useSubmit(form, async (values) => {
    const changes = changesOf(base.current, values);
    try {
      await send(changes);
    } catch (error) {
      if (!(error instanceof RequestError && error.code === 'edit_conflict')) throw error;
      const current = await read();
      const conflicts = conflictsOf(current, changes);
      // The colleague has taken their change back since.
      if (conflicts.length === 0) await send(changes);
      else setClash({ current, changes, conflicts });
    }
  });

  // The form goes on from the record that was shown, so a change made after that is noticed too.
  const settle = (yielded: string[]): void => {
    if (!clash) return;
    const values = merge(clash.current, clash.changes, ({ key }) =>
      yielded.includes(key) ? 'theirs' : 'mine',
    );
    base.current = clash.current;
    form.reset(toForm(values), { keepDefaultValues: true });
    setClash(undefined);
    void saving.submit();
  };

  const conflictSheet = clash && (
    <ConflictSheet
      conflicts={clash.conflicts}
      people={people}
      onSettle={settle}
      onClose={() => setClash(undefined)}
    />
  );
  return { ...saving, conflictSheet };
}
