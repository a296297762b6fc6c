import type { Conflict, Version } from '@smart-home/domain/rules/conflicts';
import { type ReactElement, useState } from 'react';
import { taskSummary } from '@/components/taskList/drafts';
import { CheckRow } from '@/components/ui/CheckRow';
import type { Option } from '@/components/ui/Chips';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { fullDate } from '@/services/format';

interface Props {
  conflicts: Conflict[];
  people?: Option<string | null>[];
  /** With the keys of the conflicts in which the colleague's version stands. */
  onSettle: (yielded: string[]) => void;
  onClose: () => void;
}

function inWords(key: string, version: Version, people: Props['people']): string {
  if (key === 'assigneeId') return people?.find(({ value }) => value === version)?.label ?? 'Another member';
  if (key === 'scheduledDate' || key === 'deadline') return version ? fullDate(String(version)) : 'No date';
  if (version === null) return 'Deleted';
  if (typeof version !== 'object') return String(version) || 'Empty';
  const items = version.type === 'checklist' ? version.config.items : [];
  return [version.title, taskSummary(version), ...items, version.instructions].filter(Boolean).join('\n');
}

export function ConflictSheet({ conflicts, people, onSettle, onClose }: Props): ReactElement {
  const [yielded, setYielded] = useState<string[]>([]);
  return (
    <ConfirmSheet
      title="Someone else changed this too"
      message="Nothing is saved yet. Choose what stands. All other changes, theirs and yours, are kept."
      confirmLabel="Save these choices"
      cancelLabel="Keep editing"
      onConfirm={() => onSettle(yielded)}
      onClose={onClose}
    >
      {conflicts.map(({ key, subject, mine, theirs }) => {
        const others = yielded.filter((each) => each !== key);
        return (
          <Field key={key} label={subject}>
            <Column role="radiogroup" aria-label={subject} gap="sm">
              <CheckRow
                role="radio"
                label={`Yours: ${inWords(key, mine, people)}`}
                checked={!yielded.includes(key)}
                onToggle={() => setYielded(others)}
              />
              <CheckRow
                role="radio"
                label={`Theirs: ${inWords(key, theirs, people)}`}
                checked={yielded.includes(key)}
                onToggle={() => setYielded([...others, key])}
              />
            </Column>
          </Field>
        );
      })}
    </ConfirmSheet>
  );
}
