import type { ReactElement } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import type { Option } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { SelectField } from '@/components/ui/SelectField';

interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

export function FormDate<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Values, Output> & { earliest?: string }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField {...rest} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}

export function FormSelect<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Values, Output> & { options: Option<string | null>[] }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField<string | null>
      {...rest}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
