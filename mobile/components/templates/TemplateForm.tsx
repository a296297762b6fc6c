import { zodResolver } from '@hookform/resolvers/zod';
import { templateFields } from '@smart-home/domain/rules/merging';
import { type Template, type TemplateInput, templateInput } from '@smart-home/domain/schemas/template';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import type * as z from 'zod';
import { DeleteButton } from '@/components/editing/DeleteButton';
import { SaveButton } from '@/components/editing/SaveButton';
import { useEditSubmit } from '@/components/editing/useEditSubmit';
import { useLeaveGuard } from '@/components/editing/useLeaveGuard';
import { useRequestKey } from '@/components/editing/useRequestKey';
import { withDrafts } from '@/components/taskList/drafts';
import { TaskListEditor } from '@/components/taskList/TaskListEditor';
import { FormText } from '@/components/ui/FormText';
import { Pane } from '@/components/ui/Screen';
import { createTemplate, deleteTemplate, readTemplate, updateTemplate } from '@/queries/templates';
import { goBack } from '@/services/navigation';

const toForm: (fields: TemplateInput) => z.input<typeof templateInput> = withDrafts;

export function TemplateForm({ template }: { template?: Template }): ReactElement {
  const [opened] = useState(() => (template ? templateFields(template) : { name: '', tasks: [] }));
  const form = useForm({ resolver: zodResolver(templateInput), defaultValues: toForm(opened) });
  const { question, release } = useLeaveGuard(form.formState.isDirty);
  const scrollRef = useAnimatedRef<ScrollView>();
  const key = useRequestKey();

  const finish = (): void => {
    release();
    goBack('/templates');
  };
  const saving = useEditSubmit(form, {
    opened,
    read: async () => (template ? templateFields(await readTemplate(template.id)) : opened),
    toForm,
    send: ({ base, ...changed }) =>
      (template
        ? updateTemplate(template.id, { ...changed, base })
        : createTemplate({ ...opened, ...changed }, key)
      ).then(finish),
  });

  return (
    <Pane scrollRef={scrollRef} footer={<SaveButton label="Save template" {...saving} />}>
      <FormText
        control={form.control}
        name="name"
        label="Template name"
        hint={template && 'Changes do not reach jobs that already have these tasks.'}
      />
      <TaskListEditor control={form.control} name="tasks" scrollRef={scrollRef} />
      {template && (
        <DeleteButton
          label="Delete template"
          question={`Delete “${template.name}”?`}
          consequence="Jobs keep the tasks that it gave them."
          onDelete={(deleteKey) => deleteTemplate(template.id, deleteKey).then(finish)}
        />
      )}
      {saving.conflictSheet}
      {question}
    </Pane>
  );
}
