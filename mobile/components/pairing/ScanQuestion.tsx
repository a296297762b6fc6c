import type { ReactElement } from 'react';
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
      message={moved ? `${question.message} Moving it here reopens that task.` : question.message}
      confirmLabel={moved ? 'I moved it here' : 'Pair it anyway'}
      onConfirm={() => answer(true)}
      onClose={() => answer(false)}
    />
  );
}
