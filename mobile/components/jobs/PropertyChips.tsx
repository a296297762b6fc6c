import type { ReactElement } from 'react';
import { Chips } from '@/components/ui/Chips';

interface Props {
  properties: { id: string; name: string }[] | undefined;
  value: string | undefined;
  onChange: (propertyId: string | undefined) => void;
}

/** The property filter. With one property there is nothing to choose. */
export function PropertyChips({ properties = [], value, onChange }: Props): ReactElement | null {
  if (properties.length < 2 && value === undefined) return null;
  const options = [
    { value: undefined, label: 'All properties' },
    ...properties.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return <Chips label="Property" options={options} value={value} onChange={onChange} />;
}
