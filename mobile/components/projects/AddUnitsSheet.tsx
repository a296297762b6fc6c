import { LIMITS } from '@smart-home/domain/rules/limits';
import { countOf } from '@smart-home/domain/rules/wording';
import type { Job } from '@smart-home/domain/schemas/job';
import type { Project } from '@smart-home/domain/schemas/project';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormSheet } from '@/components/editing/FormSheet';
import { SaveButton } from '@/components/editing/SaveButton';
import { useRequestKey } from '@/components/editing/useRequestKey';
import { AppText } from '@/components/ui/AppText';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormText } from '@/components/ui/FormText';
import { Column, Row } from '@/components/ui/Layout';
import { Segments } from '@/components/ui/Segments';
import { useSubmit } from '@/hooks/useSubmit';
import { addUnits } from '@/queries/jobs';
import type { BulkSheetProps } from './OutcomeLine';
import { UnitSourceField } from './UnitSourceField';
import { UnitsPreview } from './UnitsPreview';
import { type Mode, type Typed, useNewUnits } from './useNewUnits';

const BLANK: Typed = { unit: '', from: '', to: '', list: '' };
const AS_TYPED = { autoCorrect: false, autoCapitalize: 'none' } as const;

const MODES: { value: Mode; label: string }[] = [
  { value: 'one', label: 'One unit' },
  { value: 'range', label: 'Range' },
  { value: 'list', label: 'List' },
];

export function AddUnitsSheet({
  project,
  jobs,
  onDone,
  onClose,
}: BulkSheetProps & { project: Project; jobs: Job[] }): ReactElement {
  // As they were on opening, so that a second try after a lost reply sends the same units.
  const [inProject] = useState(() => jobs.map(({ unitLabel }) => unitLabel));
  const [mode, setMode] = useState<Mode>('one');
  const [asking, setAsking] = useState(false);
  const form = useForm({ defaultValues: BLANK });
  const { control, formState } = form;
  const key = useRequestKey();

  const units = useNewUnits(mode, { ...BLANK, ...useWatch({ control }) }, inProject);
  const { reading, preview } = units;
  const { choices = [], source } = reading;
  const { fresh, existing } = preview;
  const isUndecided = choices.length > 0 && source === undefined;
  const nothingNew = existing.length > 0 ? 'Already in this project' : 'Enter a unit';
  const fault = reading.problem ?? preview.problem ?? (fresh.length === 0 ? nothingNew : undefined);
  const tried = formState.submitCount > 0;
  // A half-typed range is not yet a mistake.
  const error = tried && !isUndecided ? fault : preview.problem;

  const total = inProject.length + fresh.length;
  const saving = useSubmit(form, async () => {
    if (fault) return;
    if (total > project.propertyUnitCount && !asking) return setAsking(true);
    setAsking(false);
    await addUnits(project.id, fresh, key);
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
          hint={`Paste a column or a whole table, or separate with commas or lines. Up to ${LIMITS.bulkJobs} units.`}
          error={error}
          multiline
          style={styles.list}
          {...AS_TYPED}
        />
      )}
      {choices.length > 0 && (
        <UnitSourceField
          choices={choices}
          value={source}
          error={tried && isUndecided ? 'This has several columns. Choose one.' : undefined}
          onChange={units.chooseSource}
        />
      )}
      {mode !== 'one' && <UnitsPreview {...units} />}
      {asking && (
        <ConfirmSheet
          title="More units than the property has"
          message={`${project.propertyName} has ${countOf(project.propertyUnitCount, 'unit')}, and this project would have ${total}. If the property’s number is wrong, change it under Edit project.`}
          confirmLabel="Add them anyway"
          cancelLabel="Keep editing"
          onConfirm={saving.submit}
          onClose={() => setAsking(false)}
        />
      )}
    </FormSheet>
  );
}

// On a phone the field grows with its text, and would push the preview 500 lines down.
const styles = StyleSheet.create({ list: { maxHeight: 140 } });
