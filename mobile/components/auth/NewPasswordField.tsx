import { LIMITS } from '@smart-home/domain/rules/limits';
import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { FormText } from '@/components/ui/FormText';
import type { TextFieldProps } from '@/components/ui/TextField';

interface Props<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  return (
    <FormText
      hint={`At least ${LIMITS.passwordMin} characters.`}
      secureTextEntry
      autoComplete="new-password"
      enterKeyHint="go"
      {...props}
    />
  );
}
