import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type Ref, useLayoutEffect, useState } from 'react';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';
import { TextInput as PaperInput } from 'react-native-paper';
import { font, radius, size, space } from '@/constants/theme';
import { Field, type FieldProps } from './Field';
import { useGround } from './Ground';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, `${string}Color`> {
  ref?: Ref<TextInput>;
  /** Adds a button that empties the field. */
  onClear?: () => void;
}

export const EMAIL_KEYS: Partial<TextFieldProps> = {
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
  value,
  onChangeText,
  onClear,
  ...input
}: TextFieldProps): ReactElement {
  const ground = useGround();
  const [shown, setShown] = useState(false);
  const reveal = {
    Icon: shown ? EyeOff : Eye,
    name: shown ? 'Hide characters' : 'Show characters',
    onPress: () => setShown(!shown),
  };
  const clear = value && onClear ? { Icon: X, name: `Clear ${label}`, onPress: onClear } : undefined;
  const tool = secureTextEntry ? reveal : clear;
  // In a sheet, the new value comes through the Portal one commit late. A phone would put the old text back
  // for that moment, and lose the cursor, so the field shows what was typed until then.
  const [typed, setTyped] = useState<string>();
  // eslint-disable-next-line react-hooks/set-state-in-effect -- it must clear in the Portal's own commit
  useLayoutEffect(() => setTyped(undefined), [typed]);
  // A paste that was cut short must not pass unnoticed.
  const full = input.maxLength !== undefined && value?.length === input.maxLength;
  return (
    <Field
      label={label}
      hint={full ? `The limit of ${input.maxLength} characters is reached; nothing more fits.` : hint}
      error={error}
    >
      <PaperInput
        dense
        mode="outlined"
        aria-label={label}
        aria-invalid={error !== undefined}
        error={error !== undefined}
        textColor={ground.text}
        placeholderTextColor={ground.muted}
        outlineColor={ground.edge}
        activeOutlineColor={ground.link}
        secureTextEntry={secureTextEntry && !shown}
        {...(secureTextEntry ? { autoCapitalize: 'none', autoCorrect: false } : {})}
        {...input}
        value={typed ?? value}
        onChangeText={(text) => {
          setTyped(text);
          onChangeText?.(text);
        }}
        style={{ backgroundColor: ground.field }}
        outlineStyle={[styles.outline, error !== undefined && { borderColor: ground.danger }]}
        contentStyle={[styles.input, input.multiline && styles.multiline, style]}
        right={
          tool && (
            <PaperInput.Icon
              accessibilityLabel={tool.name}
              icon={() => <tool.Icon aria-hidden size={22} color={ground.muted} />}
              forceTextInputFocus={false}
              onPress={() => tool.onPress()}
              style={styles.tool}
            />
          )
        }
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.control },
  input: { minHeight: size.touch, paddingHorizontal: space.md, fontFamily: font.regular },
  multiline: { minHeight: 112, paddingTop: space.md, paddingBottom: space.md },
  tool: { width: size.touch, height: size.touch, margin: 0 },
});
