import type { UnitChoice } from '@smart-home/domain/rules/unitLists';
import type { UnitSource } from '@smart-home/domain/rules/unitTables';
import type { ReactElement } from 'react';
import { SelectField } from '@/components/ui/SelectField';

const LONGEST_SAMPLE = 50;

interface Props {
  choices: UnitChoice[];
  value: UnitSource | undefined;
  error: string | undefined;
  onChange: (source: UnitSource) => void;
}

function labelOf({ source, heading, sample }: UnitChoice): string {
  const name =
    typeof source === 'number'
      ? heading || `Column ${source + 1}`
      : { lines: 'Each whole line', cells: 'Every cell' }[source];
  const shown = sample.join(' · ');
  return `${name}: ${shown.length > LONGEST_SAMPLE ? `${shown.slice(0, LONGEST_SAMPLE)}…` : shown}`;
}

export function UnitSourceField({ choices, ...field }: Props): ReactElement {
  return (
    <SelectField<UnitSource>
      {...field}
      label="Which column holds the units?"
      options={choices.map((choice) => ({ value: choice.source, label: labelOf(choice) }))}
    />
  );
}
