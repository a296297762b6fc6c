import { zodResolver } from '@hookform/resolvers/zod';
import { hasStarted } from '@smart-home/domain/rules/jobs';
import { countOf } from '@smart-home/domain/rules/wording';
import type { Job } from '@smart-home/domain/schemas/job';
import { router } from 'expo-router';
import LayoutList from 'lucide-react-native/icons/layout-list';
import { type ReactElement, useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import * as z from 'zod';
import { SaveButton } from '@/components/editing/SaveButton';
import { useRequestKey } from '@/components/editing/useRequestKey';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CheckRow } from '@/components/ui/CheckRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useSubmit } from '@/hooks/useSubmit';
import { useTemplates } from '@/hooks/useSync';
import { applyTemplate } from '@/queries/jobs';
import { syncNow } from '@/services/edits';
import type { BulkSheetProps } from './OutcomeLine';

const choiceInput = z.object({ templateId: z.string().min(1, 'Choose a template') });

export function ApplyTemplateSheet({
  jobs: selected,
  onDone,
  onClose,
}: BulkSheetProps & { jobs: Job[] }): ReactElement {
  // As they were on opening, so that the sheet does not warn about the tasks that it has just added.
  const [jobs] = useState(selected);
  const templates = useTemplates();
  const form = useForm({ resolver: zodResolver(choiceInput), defaultValues: { templateId: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'templateId' });
  const key = useRequestKey();
  useEffect(() => void syncNow(), []);

  const saving = useSubmit(form, async ({ templateId }) => {
    const jobIds = jobs.map(({ id }) => id);
    const { applied, skipped } = await applyTemplate(templateId, jobIds, key);
    onDone({ done: `Applied to ${countOf(applied, 'job')}`, skipped });
  });

  if (templates.length === 0) {
    const create = (): void => {
      onClose();
      router.navigate('/templates/new');
    };
    return (
      <Sheet title="Apply template" onClose={onClose}>
        <EmptyState
          icon={LayoutList}
          title="No templates yet"
          message="Your selection stays while you make one."
        >
          <Button variant="link" label="New template" onPress={create} />
        </EmptyState>
      </Sheet>
    );
  }

  const withTasks = jobs.filter((job) => !hasStarted(job) && job.tasksTotal > 0).length;
  return (
    <Sheet
      title="Apply template"
      onClose={onClose}
      footer={<SaveButton label={`Apply to ${countOf(jobs.length, 'job')}`} {...saving} />}
    >
      <Field label="Template" error={fieldState.error?.message}>
        <Column role="radiogroup" aria-label="Template" gap="sm">
          {templates.map(({ id, name, tasks }) => (
            <CheckRow
              key={id}
              role="radio"
              label={`${name} (${countOf(tasks.length, 'task')})`}
              checked={id === field.value}
              onToggle={() => field.onChange(id)}
            />
          ))}
        </Column>
      </Field>
      {withTasks > 0 && (
        <Notice
          tone="pending"
          message={`There are tasks on ${countOf(withTasks, 'job')} already. The template’s are added after them.`}
        />
      )}
      {jobs.some(hasStarted) && <AppText ink="muted">Jobs that have started are skipped.</AppText>}
    </Sheet>
  );
}
