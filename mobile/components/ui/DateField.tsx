import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';
import { color, grounds, radius } from '@/constants/theme';
import { useToday } from '@/hooks/useSync';
import { fullDate } from '@/services/format';
import { AppText } from './AppText';
import { Button } from './Button';
import type { FieldProps } from './Field';
import { Row } from './Layout';
import { PickerBox } from './PickerBox';
import { Sheet } from './Sheet';

registerTranslation('en', en);

// The picker speaks in the phone's zone, so a date's own fields name the day; UTC would not.
const dayOf = (date: Date): string => format(date, 'yyyy-MM-dd');

interface Props extends FieldProps {
  /** A calendar date (`2027-03-14`), or empty. */
  value: string | null | undefined;
  onChange: (date: string) => void;
  /** Offers Clear date while there is one. */
  onClear?: () => void;
  earliest?: string;
}

export function DateField({ value, onChange, onClear, earliest, ...field }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const today = useToday();
  const year = Number(today.slice(0, 4));
  const choose = (date: string): void => {
    setOpen(false);
    onChange(date);
  };
  const clear = (): void => {
    setOpen(false);
    onClear?.();
  };
  const footer = (
    <Row>
      {onClear && value ? <Button grow variant="secondary" label="Clear date" onPress={clear} /> : null}
      <Button grow variant="secondary" label="Today" onPress={() => choose(today)} />
    </Row>
  );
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
        <Sheet title={field.label} onClose={() => setOpen(false)} footer={footer}>
          <View style={styles.calendar}>
            <Calendar
              locale="en"
              mode="single"
              date={parseISO(value || today)}
              startYear={year - 5}
              endYear={year + 10}
              validRange={earliest ? { startDate: parseISO(earliest) } : undefined}
              dayContentPosition="center"
              dayContent={(day) => <TodayRing {...day} today={today} />}
              onChange={({ date }) => date && choose(dayOf(date))}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}

interface DayProps {
  date: Date;
  selected: boolean;
  /** By the phone's clock. */
  isToday: boolean;
  today: string;
}

/** The picker rings the phone's today. Where the organization's is another day, this redraws both. */
function TodayRing({ date, selected, isToday, today }: DayProps): ReactElement | null {
  const ringed = dayOf(date) === today;
  if (selected || ringed === isToday) return null;
  return (
    <View
      aria-hidden
      testID={ringed ? 'today-ring' : undefined}
      style={[styles.day, ringed && styles.ringed]}
    >
      <AppText ink={ringed ? 'link' : 'text'} maxFontSizeMultiplier={1.5} style={styles.number}>
        {date.getDate()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { height: 420 },
  day: {
    position: 'absolute',
    inset: -1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: color.canvas,
  },
  ringed: { borderWidth: 1, borderColor: grounds.dark.link },
  number: { fontSize: 12 },
});
