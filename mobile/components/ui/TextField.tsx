import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { font, radius, size, space } from '@/constants/theme';
import { Field, type FieldProps, useFieldBox } from './Field';
import { useGround } from './Ground';
import { IconButton } from './IconButton';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
}

export const EMAIL_KEYS: TextInputProps = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export function TextField({
  label,
  hint,
  error,
  secureTextEntry,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const ground = useGround();
  const box = useFieldBox(error);
  const [shown, setShown] = useState(false);
  // A paste that was cut short must not pass unnoticed.
  const full = input.maxLength !== undefined && input.value?.length === input.maxLength;
  return (
    <Field
      label={label}
      hint={full ? `The limit of ${input.maxLength} characters is reached; nothing more fits.` : hint}
      error={error}
    >
      <View style={box}>
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          placeholderTextColor={ground.muted}
          secureTextEntry={secureTextEntry && !shown}
          {...(secureTextEntry ? { autoCapitalize: 'none', autoCorrect: false } : {})}
          {...input}
          style={[styles.input, input.multiline && styles.multiline, { color: ground.text }, style]}
        />
        {secureTextEntry && (
          <IconButton
            icon={shown ? EyeOff : Eye}
            ink="muted"
            label={shown ? 'Hide characters' : 'Show characters'}
            onPress={() => setShown(!shown)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Below 16 px, Safari on a phone zooms in on focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    padding: space.md,
    borderRadius: radius.control,
    fontFamily: font.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
});
