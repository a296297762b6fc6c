import { zodResolver } from '@hookform/resolvers/zod';
import { deadlineProblem } from '@smart-home/domain/rules/projects';
import { projectInput, type Property } from '@smart-home/domain/schemas/project';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import * as z from 'zod';
import { FormDate, FormSelect } from '@/components/editing/FormPickers';
import { SaveButton } from '@/components/editing/SaveButton';
import { useLeaveGuard } from '@/components/editing/useLeaveGuard';
import { useRequestKey } from '@/components/editing/useRequestKey';
import { FormText } from '@/components/ui/FormText';
import { SectionTitle } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Frame, Pane } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useSubmit } from '@/hooks/useSubmit';
import { useToday } from '@/hooks/useSync';
import { createProject, createProperty, useProperties } from '@/queries/projects';
import { PropertyFields, typedProperty } from './PropertyFields';

const newProjectInput = z.discriminatedUnion('source', [
  projectInput.extend({
    source: z.literal('existing'),
    propertyId: z.string().min(1, 'Choose a property'),
    property: z.unknown(),
  }),
  projectInput.extend({ source: z.literal('new'), propertyId: z.string(), property: typedProperty }),
]);

export function NewProjectScreen(): ReactElement {
  return (
    <Frame title="New project" back="/projects">
      <Loaded from={useProperties()}>{(properties) => <NewProjectForm properties={properties} />}</Loaded>
    </Frame>
  );
}

function NewProjectForm({ properties }: { properties: Property[] }): ReactElement {
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(newProjectInput),
    defaultValues: {
      name: '',
      deadline: '',
      source: properties.length > 0 ? 'existing' : 'new',
      propertyId: '',
      property: { name: '', addressLine: '', city: '', unitCount: '' },
    },
  });
  const { control } = form;
  const source = useController({ control, name: 'source' }).field;
  const { question, release } = useLeaveGuard(form.formState.isDirty);
  const propertyKey = useRequestKey();
  const projectKey = useRequestKey();

  const saving = useSubmit(form, async (values) => {
    const { name, deadline } = values;
    // Checked here too, so that a refused project leaves no property behind.
    const late = deadlineProblem(deadline, today);
    if (late) return form.setError('deadline', { message: late });
    const propertyId =
      values.source === 'new' ? (await createProperty(values.property, propertyKey)).id : values.propertyId;
    const project = await createProject({ name, deadline, propertyId }, projectKey);
    release();
    router.replace(`/projects/${project.id}`);
  });

  return (
    <Pane footer={<SaveButton label="Create project" {...saving} />}>
      <FormText control={control} name="name" label="Project name" />
      <FormDate control={control} name="deadline" label="Deadline" earliest={today} />
      <SectionTitle>Where</SectionTitle>
      {properties.length > 0 && (
        <Segments
          label="Which property"
          value={source.value}
          onChange={source.onChange}
          options={[
            { value: 'existing', label: 'Existing property' },
            { value: 'new', label: 'New property' },
          ]}
        />
      )}
      {source.value === 'existing' ? (
        <FormSelect
          control={control}
          name="propertyId"
          label="Property"
          options={properties.map(({ id, name, city }) => ({ value: id, label: `${name}, ${city}` }))}
        />
      ) : (
        <PropertyFields control={control} prefix="property." />
      )}
      {question}
    </Pane>
  );
}
