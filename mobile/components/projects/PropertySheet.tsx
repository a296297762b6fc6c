import { zodResolver } from '@hookform/resolvers/zod';
import type { Property, PropertyInput } from '@smart-home/domain/schemas/project';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type * as z from 'zod';
import { FormSheet } from '@/components/editing/FormSheet';
import { SaveButton } from '@/components/editing/SaveButton';
import { useEditSubmit } from '@/components/editing/useEditSubmit';
import { AppText } from '@/components/ui/AppText';
import { readProperty, updateProperty } from '@/queries/projects';
import { showToast } from '@/stores/toast';
import { PropertyFields, typedProperty } from './PropertyFields';

function toForm({ name, addressLine, city, unitCount }: PropertyInput): z.input<typeof typedProperty> {
  return { name, addressLine, city, unitCount: String(unitCount) };
}

export function PropertySheet({
  property,
  onClose,
}: {
  property: Property;
  onClose: () => void;
}): ReactElement {
  const form = useForm({ resolver: zodResolver(typedProperty), defaultValues: toForm(property) });
  const saving = useEditSubmit(form, {
    opened: property,
    read: () => readProperty(property.id),
    toForm,
    async send(changes) {
      await updateProperty(property.id, changes);
      onClose();
      showToast('Property saved');
    },
  });
  return (
    <FormSheet
      title="Edit property"
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<SaveButton label="Save property" {...saving} />}
    >
      <PropertyFields control={form.control} />
      <AppText ink="muted">This changes it for every project at the property.</AppText>
      {saving.conflictSheet}
    </FormSheet>
  );
}
