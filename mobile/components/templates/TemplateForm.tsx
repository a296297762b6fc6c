import { zodResolver } from '@hookform/resolvers/zod';
import { type Template, templateInput } from '@smart-home/domain/schemas/template';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { DeleteButton } from '@/components/editing/DeleteButton';
import { SaveButton } from '@/components/editing/SaveButton';
import { useLeaveGuard } from '@/components/editing/useLeaveGuard';
import { useRequestKey } from '@/components/editing/useRequestKey';
import { draftOf } from '@/components/taskList/drafts';
import { TaskListEditor } from '@/components/taskList/TaskListEditor';
import { FormText } from '@/components/ui/FormText';
import { Pane } from '@/components/ui/Screen';
import { useSubmit } from '@/hooks/useSubmit';
import { createTemplate, deleteTemplate, updateTemplate } from '@/queries/templates';
import { goBack } from '@/services/navigation';

export function TemplateForm({ template }: { template?: Template }): ReactElement {
  const [defaultValues] = useState(() => ({
    name: template?.name ?? '',
    tasks: template?.tasks.map(draftOf) ?? [],
  }));
  const form = useForm({ resolver: zodResolver(templateInput), defaultValues });
  const { question, release } = useLeaveGuard(form.formState.isDirty);
  const scrollRef = useAnimatedRef<ScrollView>();
  const key = useRequestKey();

  const finish = (): void => {
    release();
    goBack('/templates');
  };
  const saving = useSubmit(form, (values) =>
    (template ? updateTemplate(template.id, values) : createTemplate(values, key)).then(finish),
  );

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
      {question}
    </Pane>
  );
}
