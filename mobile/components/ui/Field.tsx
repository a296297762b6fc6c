import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';
import { Column } from './Layout';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error && `${label}: ${error}`);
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
