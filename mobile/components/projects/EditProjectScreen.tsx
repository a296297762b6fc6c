import { zodResolver } from '@hookform/resolvers/zod';
import { type Project, projectInput } from '@smart-home/domain/schemas/project';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormDate } from '@/components/editing/FormPickers';
import { SaveButton } from '@/components/editing/SaveButton';
import { useLeaveGuard } from '@/components/editing/useLeaveGuard';
import { FormText } from '@/components/ui/FormText';
import { Loaded } from '@/components/ui/Loaded';
import { Frame, Pane } from '@/components/ui/Screen';
import { useSubmit } from '@/hooks/useSubmit';
import { updateProject, useProject } from '@/queries/projects';
import { goBack } from '@/services/navigation';

const changeInput = projectInput.pick({ name: true, deadline: true });

export function EditProjectScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return (
    <Frame title="Edit project" back={`/projects/${projectId}`}>
      <Loaded from={useProject(projectId)}>{(project) => <EditProjectForm project={project} />}</Loaded>
    </Frame>
  );
}

function EditProjectForm({ project: { id, name, deadline } }: { project: Project }): ReactElement {
  const form = useForm({ resolver: zodResolver(changeInput), defaultValues: { name, deadline } });
  const { question, release } = useLeaveGuard(form.formState.isDirty);
  const saving = useSubmit(form, async (values) => {
    await updateProject(id, values);
    release();
    goBack(`/projects/${id}`);
  });
  return (
    <Pane footer={<SaveButton label="Save project" {...saving} />}>
      <FormText control={form.control} name="name" label="Project name" />
      <FormDate control={form.control} name="deadline" label="Deadline" />
      {question}
    </Pane>
  );
}
