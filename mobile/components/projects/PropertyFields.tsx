import { propertyInput } from '@smart-home/domain/schemas/project';
import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import * as z from 'zod';
import { wholeNumber } from '@/components/editing/wholeNumber';
import { FormText } from '@/components/ui/FormText';

export const typedProperty = propertyInput.extend({
  unitCount: z.string().transform(wholeNumber).pipe(propertyInput.shape.unitCount),
});

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** Where the form holds the property, such as `property.`. */
  prefix?: string;
}

export function PropertyFields<Values extends FieldValues, Output>({
  control,
  prefix = '',
}: Props<Values, Output>): ReactElement {
  const bound = (
    name: keyof z.input<typeof typedProperty>,
  ): Props<Values, Output> & { name: Path<Values> } => ({
    control,
    name: `${prefix}${name}` as Path<Values>,
  });
  return (
    <>
      <FormText {...bound('name')} label="Property name" autoCapitalize="words" />
      <FormText {...bound('addressLine')} label="Street address" autoCapitalize="words" />
      <FormText {...bound('city')} label="City" autoCapitalize="words" />
      <FormText {...bound('unitCount')} label="Number of units" inputMode="numeric" />
    </>
  );
}
