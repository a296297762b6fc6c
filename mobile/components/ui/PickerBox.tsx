import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { AppText } from './AppText';
import { Field, type FieldProps, useFieldBox } from './Field';
import { useGround } from './Ground';
import { Touch } from './Touch';

interface Props extends FieldProps {
  shown: string | undefined;
  placeholder: string;
  icon: LucideIcon;
  onPress: () => void;
}

/** A field that opens a sheet in place of the keyboard. */
export function PickerBox({ shown, placeholder, icon: Icon, onPress, ...field }: Props): ReactElement {
  const ground = useGround();
  const box = useFieldBox(field.error);
  return (
    <Field {...field}>
      <Touch
        aria-label={`${field.label}: ${shown ?? placeholder}`}
        onPress={onPress}
        style={[box, styles.box]}
      >
        <AppText ink={shown ? 'text' : 'muted'}>{shown ?? placeholder}</AppText>
        <Icon aria-hidden size={18} color={ground.muted} />
      </Touch>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'space-between', gap: space.sm, padding: space.md },
});
