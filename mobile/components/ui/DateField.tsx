import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';
import { useToday } from '@/hooks/useSync';
import { fullDate } from '@/services/format';
import { Button } from './Button';
import type { FieldProps } from './Field';
import { PickerBox } from './PickerBox';
import { Sheet } from './Sheet';

registerTranslation('en', en);

interface Props extends FieldProps {
  /** A calendar date (`2027-03-14`), or empty. */
  value: string | null | undefined;
  onChange: (date: string) => void;
  earliest?: string;
}

export function DateField({ value, onChange, earliest, ...field }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const today = useToday();
  const year = Number(today.slice(0, 4));
  const choose = (date: string): void => {
    setOpen(false);
    onChange(date);
  };
  return (
    <>
      <PickerBox
        {...field}
        shown={value ? fullDate(value) : undefined}
        placeholder="Choose a date"
        icon={CalendarIcon}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={field.label}
          onClose={() => setOpen(false)}
          footer={<Button variant="secondary" label="Today" onPress={() => choose(today)} />}
        >
          <View style={styles.calendar}>
            <Calendar
              locale="en"
              mode="single"
              date={parseISO(value || today)}
              startYear={year - 5}
              endYear={year + 10}
              validRange={earliest ? { startDate: parseISO(earliest) } : undefined}
              // The picker answers in the phone's zone, so its own fields name the day; UTC would not.
              onChange={({ date }) => date && choose(format(date, 'yyyy-MM-dd'))}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ calendar: { height: 400 } });
