import { zodResolver } from '@hookform/resolvers/zod';
import type { Task } from '@smart-home/domain/schemas/task';
import type { TaskDefinition, TaskType } from '@smart-home/domain/schemas/taskDefinition';
import type { ReactElement } from 'react';
import { type FieldError, useController, useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormSheet } from '@/components/editing/FormSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip, Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { FormText } from '@/components/ui/FormText';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { TASK_TYPE } from '@/constants/taskTypes';
import { useSubmit } from '@/hooks/useSubmit';
import { useGuides } from '@/hooks/useSync';
import { capitalized } from '@/services/format';
import { fieldsOf, taskFieldsInput } from './drafts';
import { effectNotice } from './effects';

const TYPES = Object.keys(TASK_TYPE) as TaskType[];

interface Props {
  /** Left out, the sheet makes a new task. */
  task?: TaskDefinition;
  /** The job's task that this one stands for. */
  saved?: Task;
  onSave: (task: TaskDefinition) => void;
  onClose: () => void;
}

/** The checklist is one field, so an error names the item by its number. */
function itemsProblem(error: FieldError | (FieldError | undefined)[] | undefined): string | undefined {
  if (!Array.isArray(error)) return error?.message;
  const index = error.findIndex(Boolean);
  return `Item ${index + 1}: ${error[index]?.message}`;
}

export function TaskSheet({ task, saved, onSave, onClose }: Props): ReactElement {
  const form = useForm({ resolver: zodResolver(taskFieldsInput), defaultValues: fieldsOf(task) });
  const { control, formState } = form;
  const { submit } = useSubmit(form, onSave);
  const type = useController({ control, name: 'type' }).field;
  const category = useController({ control, name: 'config.deviceCategory' }).field;
  const knownCategories = new Set(useGuides().flatMap(({ deviceCategory }) => deviceCategory ?? []));
  const typed = taskFieldsInput.safeParse(useWatch({ control })).data;

  const settings: Record<TaskType, ReactElement> = {
    checklist: (
      <FormText
        control={control}
        name="config.items"
        label="Items"
        hint="One on each line."
        error={itemsProblem(formState.errors.config?.items)}
        multiline
      />
    ),
    photo: (
      <Row gap="md" style={styles.pair}>
        <Column grow>
          <FormText control={control} name="config.minPhotos" label="Fewest photos" inputMode="numeric" />
        </Column>
        <Column grow>
          <FormText control={control} name="config.maxPhotos" label="Most photos" inputMode="numeric" />
        </Column>
      </Row>
    ),
    pairing: (
      <Column gap="xs">
        <FormText
          control={control}
          name="config.deviceCategory"
          label="Device category"
          autoCapitalize="none"
        />
        <Chips
          label="Categories with a troubleshooting guide"
          options={[...knownCategories].map((value) => ({ value, label: capitalized(value) }))}
          value={category.value.trim().toLowerCase()}
          onChange={category.onChange}
        />
      </Column>
    ),
    note: <AppText ink="muted">The installer writes a note in their own words.</AppText>,
    move_in: (
      <AppText ink="muted">Unlocks once QA approves the job. Moving the resident in completes it.</AppText>
    ),
  };

  return (
    <FormSheet
      title={task ? 'Edit task' : 'New task'}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {saved && typed && formState.isDirty && <Notice role="status" {...effectNotice(typed, saved)} />}
          <Button label={task ? 'Update task' : 'Add to list'} onPress={submit} />
        </>
      }
    >
      <FormText control={control} name="title" label="Title" />
      <Field label="Type">
        <Row wrap role="radiogroup" aria-label="Type" style={styles.types}>
          {TYPES.map((option) => (
            <Chip
              key={option}
              label={TASK_TYPE[option].label}
              selected={option === type.value}
              onPress={() => type.onChange(option)}
            />
          ))}
        </Row>
      </Field>
      <Column style={styles.settings}>{settings[type.value]}</Column>
      <FormText
        control={control}
        name="instructions"
        label="Instructions (optional)"
        hint="Shown to the installer and the reviewer, such as what a good photo shows."
        multiline
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  types: { rowGap: 0 },
  // As tall as the tallest type's settings, so the chips stay under the thumb when the type changes.
  settings: { minHeight: 160 },
  pair: { alignItems: 'flex-start' },
});
