import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { AppText } from './AppText';
import { CheckRow } from './CheckRow';
import type { FieldProps } from './Field';
import { findOptions, type Searchable } from './findOptions';
import { Column } from './Layout';
import { PickerBox } from './PickerBox';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

const SEARCH_FROM = 10;
const MOST_SHOWN = 40;

interface Props<Value> extends FieldProps {
  options: Searchable<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  searchPlaceholder?: string;
  /** A second line, worked out only for the rows that are shown. */
  detailOf?: (value: Value) => string;
}

/** One of many, chosen in a sheet. A long list gets a search field. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  searchPlaceholder,
  detailOf,
  ...field
}: Props<Value>): ReactElement {
  const [search, setSearch] = useState<string | null>(null);
  const found = findOptions(options, search ?? '');
  const choose = (chosen: Value): void => {
    setSearch(null);
    onChange(chosen);
  };
  return (
    <>
      <PickerBox
        {...field}
        shown={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        icon={ChevronDown}
        onPress={() => setSearch('')}
      />
      {search !== null && (
        <Sheet title={field.label} onClose={() => setSearch(null)}>
          {options.length > SEARCH_FROM && (
            <TextField
              label="Search"
              placeholder={searchPlaceholder}
              value={search}
              onChangeText={setSearch}
              autoCorrect={false}
            />
          )}
          <Column role="radiogroup" aria-label={field.label} gap="sm">
            {found.slice(0, MOST_SHOWN).map((option) => (
              <CheckRow
                key={String(option.value)}
                role="radio"
                label={option.label}
                detail={detailOf?.(option.value)}
                checked={option.value === value}
                onToggle={() => choose(option.value)}
              />
            ))}
          </Column>
          {found.length === 0 && (
            <AppText ink="muted">
              {search ? 'Nothing matches this search.' : 'Nothing to choose from.'}
            </AppText>
          )}
          {found.length > MOST_SHOWN && (
            <AppText ink="muted">Search to see the other {found.length - MOST_SHOWN}.</AppText>
          )}
        </Sheet>
      )}
    </>
  );
}
