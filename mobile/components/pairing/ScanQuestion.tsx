import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { PairingControls } from './usePairing';

/** Asks about a doubtful label, or a device that another task has. */
export function ScanQuestion({
  question,
  answer,
}: Pick<PairingControls, 'question' | 'answer'>): ReactElement | null {
  if (!question) return null;
  const moved = question.about === 'moved';
  return (
    <ConfirmSheet
      title={moved ? 'Did you move this device?' : 'Is this the right label?'}
      message={moved ? `${question.message} If it pairs here, it leaves there.` : question.message}
      confirmLabel={moved ? 'I moved it here' : question.maySerial ? 'It is a PIN or code' : 'Pair it anyway'}
      onConfirm={() => answer(question.about)}
      onClose={() => answer()}
    >
      {question.maySerial && (
        <>
          <AppText ink="muted">A serial is kept with the job. A PIN or code is sent, and never kept.</AppText>
          <Button variant="secondary" label="It is a serial" onPress={() => answer('isSerial')} guarded />
        </>
      )}
    </ConfirmSheet>
  );
}
