import { type ReactElement, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import type { Option } from '@/components/ui/Chips';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DateField } from '@/components/ui/DateField';
import { SelectField } from '@/components/ui/SelectField';
import { useToday } from '@/hooks/useSync';
import { fullDate } from '@/services/format';

interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

/** Planning looks ahead, so a date that has passed is questioned. */
export function FormDate<Values extends FieldValues, Output>({
  control,
  name,
  clearable,
  ...rest
}: Bound<Values, Output> & { earliest?: string; clearable?: boolean }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const today = useToday();
  const [past, setPast] = useState<string>();
  const take = (date: string | null): void => {
    setPast(undefined);
    field.onChange(date);
  };
  return (
    <>
      <DateField
        {...rest}
        value={field.value}
        onChange={(date) => (date < today && date !== field.value ? setPast(date) : take(date))}
        onClear={clearable ? () => take(null) : undefined}
        error={fieldState.error?.message}
      />
      {past && (
        <ConfirmSheet
          title="Use a date that has passed?"
          message={`${fullDate(past)} is before today, ${fullDate(today)}.`}
          confirmLabel="Use this date"
          onConfirm={() => take(past)}
          onClose={() => setPast(undefined)}
        />
      )}
    </>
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
