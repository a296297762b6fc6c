import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { radius, size } from '@/constants/theme';
import { AppText } from './AppText';
import { useGround } from './Ground';
import { Column } from './Layout';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="label" ink="muted">
        {label}
      </AppText>
      {children}
      {error || hint ? (
        <AppText role={error ? 'alert' : undefined} variant="caption" ink={error ? 'danger' : 'muted'}>
          {error ?? hint}
        </AppText>
      ) : null}
    </Column>
  );
}

/** The box that text fields and pickers share. */
export function useFieldBox(error: string | undefined): ViewStyle[] {
  const ground = useGround();
  return [styles.box, { backgroundColor: ground.field, borderColor: error ? ground.danger : ground.edge }];
}

const styles = StyleSheet.create({
  box: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
