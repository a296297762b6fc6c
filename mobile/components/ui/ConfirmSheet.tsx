import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';
import { Problem } from './Notice';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  problem?: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a step that cannot be taken back. Cancel sits where the button that opened it was. */
export function ConfirmSheet(props: Props): ReactElement {
  const {
    title,
    message,
    children,
    confirmLabel,
    cancelLabel = 'Cancel',
    danger,
    busy,
    problem,
    onConfirm,
    onClose,
  } = props;
  const footer = (
    <>
      <Problem message={problem} />
      <Button
        label={confirmLabel}
        variant={danger ? 'danger' : 'primary'}
        busy={busy}
        guarded={danger}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} guarded />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {message ? <AppText>{message}</AppText> : null}
      {children}
    </Sheet>
  );
}
