import { isTimeZone } from '@smart-home/domain/rules/dates';
import type { ReactElement } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { SelectField } from '@/components/ui/SelectField';
import { useServerNow } from '@/hooks/useServerNow';
import { dayAndTime } from '@/services/format';
import { findZone, phoneZone, zonesStartingWith } from './zones';

const CLOCK_MS = 10_000;

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

export function TimeZoneField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { field, fieldState } = useController(props);
  const now = useServerNow(CLOCK_MS);
  // An old phone may not know a new zone, and no time is better than a wrong one.
  const timeIn = (timeZone: string): string | undefined =>
    timeZone && isTimeZone(timeZone) ? dayAndTime(now, { timeZone }) : undefined;
  const time = timeIn(field.value);
  return (
    <SelectField<string>
      label="Time zone"
      hint={time && `It is ${time} there.`}
      error={fieldState.error?.message}
      searchPlaceholder="City, country or zone"
      options={zonesStartingWith(field.value, phoneZone())}
      detailOf={(name) => [timeIn(name), findZone(name)?.places].filter(Boolean).join(' · ')}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
