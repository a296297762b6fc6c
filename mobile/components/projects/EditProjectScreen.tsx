import { zodResolver } from '@hookform/resolvers/zod';
import { countOf } from '@smart-home/domain/rules/wording';
import { type Project, projectFieldsInput, type Property } from '@smart-home/domain/schemas/project';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import type * as z from 'zod';
import { DeleteButton } from '@/components/editing/DeleteButton';
import { FormDate } from '@/components/editing/FormPickers';
import { SaveButton } from '@/components/editing/SaveButton';
import { useEditSubmit } from '@/components/editing/useEditSubmit';
import { useLeaveGuard } from '@/components/editing/useLeaveGuard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormText } from '@/components/ui/FormText';
import { Column, SectionTitle } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Frame, Pane } from '@/components/ui/Screen';
import { deleteProject, readProject, updateProject, useProject, useProperty } from '@/queries/projects';
import { goBack } from '@/services/navigation';
import { showToast } from '@/stores/toast';
import { ArchiveButton } from './ArchiveButton';
import { PropertySheet } from './PropertySheet';

type Fields = z.output<typeof projectFieldsInput>;
const toForm = ({ name, deadline }: Fields): Fields => ({ name, deadline });

export function EditProjectScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return (
    <Frame title="Edit project" back={`/projects/${projectId}`}>
      <Loaded from={useProject(projectId)}>{(project) => <EditProjectForm project={project} />}</Loaded>
    </Frame>
  );
}

function EditProjectForm({ project }: { project: Project }): ReactElement {
  const { id } = project;
  const form = useForm({ resolver: zodResolver(projectFieldsInput), defaultValues: toForm(project) });
  const { isDirty } = form.formState;
  const { question, release } = useLeaveGuard(isDirty);
  const property = useProperty(project.propertyId);
  const saving = useEditSubmit(form, {
    opened: project,
    read: () => readProject(id),
    toForm,
    async send(changes) {
      await updateProject(id, changes);
      release();
      goBack(`/projects/${id}`);
    },
  });
  const remove = async (key: string): Promise<void> => {
    await deleteProject(id, key);
    release();
    showToast('Project deleted');
    router.dismissTo('/projects');
  };

  return (
    <Pane footer={<SaveButton label="Save project" {...saving} />}>
      <FormText control={form.control} name="name" label="Project name" />
      <FormDate control={form.control} name="deadline" label="Deadline" />
      <SectionTitle>Property</SectionTitle>
      <Loaded from={property}>{(loaded) => <PropertyCard property={loaded} />}</Loaded>
      <ArchiveButton project={project} onArchived={() => isDirty || router.dismissTo('/projects')} />
      {project.jobsTotal === 0 && (
        <DeleteButton
          label="Delete project"
          question={`Delete “${project.name}”?`}
          consequence="It has no jobs. Its property stays, for other projects."
          onDelete={remove}
        />
      )}
      {saving.conflictSheet}
      {question}
    </Pane>
  );
}

function PropertyCard({ property }: { property: Property }): ReactElement {
  const [editing, setEditing] = useState(false);
  const { name, addressLine, city, unitCount } = property;
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="title">{name}</AppText>
        <AppText ink="muted">{`${addressLine}, ${city} · ${countOf(unitCount, 'unit')}`}</AppText>
      </Column>
      <Button variant="secondary" icon={Pencil} label="Edit property" onPress={() => setEditing(true)} />
      {editing && <PropertySheet property={property} onClose={() => setEditing(false)} />}
    </Card>
  );
}
