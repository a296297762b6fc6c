import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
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
  return (
    <Field {...field}>
      <Touch
        aria-label={`${field.label}: ${shown ?? placeholder}`}
        onPress={onPress}
        style={[
          styles.box,
          { backgroundColor: ground.field, borderColor: field.error ? ground.danger : ground.edge },
        ]}
      >
        <AppText ink={shown ? 'text' : 'muted'}>{shown ?? placeholder}</AppText>
        <Icon aria-hidden size={18} color={ground.muted} />
      </Touch>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
    justifyContent: 'space-between',
    gap: space.sm,
    padding: space.md,
  },
});
