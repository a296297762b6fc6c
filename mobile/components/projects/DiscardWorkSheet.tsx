import { LIMITS } from '@smart-home/domain/rules/limits';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { TextField } from '@/components/ui/TextField';

interface Props {
  /** The server's words, which name the tasks. */
  warning: string;
  hasDevice: boolean;
  /** The editor holds it, so that it outlasts a failed save. */
  reason: string;
  onReason: (reason: string) => void;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks why tasks that have work on them are deleted or replaced. */
export function DiscardWorkSheet({
  warning,
  hasDevice,
  reason,
  onReason,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const [tried, setTried] = useState(false);
  return (
    <ConfirmSheet
      danger
      title="Discard the installer’s work?"
      message={`${warning}.`}
      confirmLabel="Save and discard it"
      cancelLabel="Keep editing"
      onConfirm={() => (reason.trim() ? onConfirm() : setTried(true))}
      onClose={onClose}
    >
      {hasDevice && (
        <AppText>Its paired device stays in the unit, and is listed on the job until it is removed.</AppText>
      )}
      <TextField
        label="Reason"
        hint="Kept in the job’s history, where the reviewer sees it."
        error={tried && !reason.trim() ? 'Say why this work goes' : undefined}
        multiline
        maxLength={LIMITS.comment}
        value={reason}
        onChangeText={onReason}
      />
    </ConfirmSheet>
  );
}
