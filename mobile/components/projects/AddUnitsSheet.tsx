import { LIMITS } from '@smart-home/domain/rules/limits';
import {
  previewUnits,
  readUnit,
  readUnitList,
  readUnitRange,
  type UnitReading,
} from '@smart-home/domain/rules/unitLists';
import { countOf } from '@smart-home/domain/rules/wording';
import type { Job } from '@smart-home/domain/schemas/job';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormSheet } from '@/components/editing/FormSheet';
import { SaveButton } from '@/components/editing/SaveButton';
import { useRequestKey } from '@/components/editing/useRequestKey';
import { AppText } from '@/components/ui/AppText';
import { FormText } from '@/components/ui/FormText';
import { Column, Row } from '@/components/ui/Layout';
import { Segments } from '@/components/ui/Segments';
import { useSubmit } from '@/hooks/useSubmit';
import { addUnits } from '@/queries/jobs';
import type { BulkSheetProps } from './OutcomeLine';
import { UnitsPreview } from './UnitsPreview';

const BLANK = { unit: '', from: '', to: '', list: '' };
const AS_TYPED = { autoCorrect: false, autoCapitalize: 'none' } as const;

type Mode = 'one' | 'range' | 'list';
const MODES: { value: Mode; label: string }[] = [
  { value: 'one', label: 'One unit' },
  { value: 'range', label: 'Range' },
  { value: 'list', label: 'List' },
];

function read(mode: Mode, { unit, from, to, list }: typeof BLANK): UnitReading {
  if (mode === 'range') return readUnitRange(from, to);
  return mode === 'list' ? readUnitList(list) : readUnit(unit);
}

export function AddUnitsSheet({
  projectId,
  jobs,
  onDone,
  onClose,
}: BulkSheetProps & { projectId: string; jobs: Job[] }): ReactElement {
  // As they were on opening, so that a second try after a lost reply sends the same units.
  const [inProject] = useState(() => jobs.map(({ unitLabel }) => unitLabel));
  const [mode, setMode] = useState<Mode>('one');
  const [dropped, setDropped] = useState<string[]>([]);
  const form = useForm({ defaultValues: BLANK });
  const { control, formState } = form;
  const key = useRequestKey();

  const reading = read(mode, { ...BLANK, ...useWatch({ control }) });
  const leftOut = dropped.filter((label) => mode !== 'one' && reading.labels.includes(label));
  const preview = previewUnits(
    reading.labels.filter((label) => !leftOut.includes(label)),
    inProject,
  );
  const { fresh, existing } = preview;
  const nothingNew = existing.length > 0 ? 'Already in this project' : 'Enter a unit';
  const fault = reading.problem ?? preview.problem ?? (fresh.length === 0 ? nothingNew : undefined);
  // A half-typed range is not yet a mistake.
  const error = formState.submitCount > 0 ? fault : preview.problem;

  const saving = useSubmit(form, async () => {
    if (fault) return;
    await addUnits(projectId, fresh, key);
    onDone({ done: `Added ${countOf(fresh.length, 'unit')}` });
  });

  return (
    <FormSheet
      title="Add units"
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<SaveButton label={fault ? 'Add' : `Add ${countOf(fresh.length, 'unit')}`} {...saving} />}
    >
      <Segments label="How to add" options={MODES} value={mode} onChange={setMode} />
      {mode === 'one' && (
        <FormText
          control={control}
          name="unit"
          label="Unit"
          hint="As it is on the door, such as 4B."
          error={error}
          onSubmitEditing={saving.submit}
          {...AS_TYPED}
        />
      )}
      {mode === 'range' && (
        <Column gap="xs">
          <Row gap="md">
            <Column grow>
              <FormText control={control} name="from" label="From" {...AS_TYPED} />
            </Column>
            <Column grow>
              <FormText control={control} name="to" label="To" {...AS_TYPED} />
            </Column>
          </Row>
          <AppText role={error ? 'alert' : undefined} variant="caption" ink={error ? 'danger' : 'muted'}>
            {error ?? `Such as 101 to 120, or B-01 to B-12. Up to ${LIMITS.bulkJobs} units.`}
          </AppText>
        </Column>
      )}
      {mode === 'list' && (
        <FormText
          control={control}
          name="list"
          label="Units"
          hint={`Paste from a spreadsheet, or separate with commas or lines. Up to ${LIMITS.bulkJobs} units.`}
          error={error}
          multiline
          style={styles.list}
          {...AS_TYPED}
        />
      )}
      {mode !== 'one' && <UnitsPreview preview={preview} leftOut={leftOut} onLeaveOut={setDropped} />}
    </FormSheet>
  );
}

// On a phone the field grows with its text, and would push the preview 500 lines down.
const styles = StyleSheet.create({ list: { maxHeight: 140 } });
