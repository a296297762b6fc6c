import type { MoveIn } from '@smart-home/domain/schemas/moveIn';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAction } from '@/hooks/useAction';
import { eraseResident } from '@/queries/moveIns';
import { residentDrafts } from '@/stores/memoryOnly';
import { useMember } from '@/stores/session';
import { showToast } from '@/stores/toast';

/** For an admin, while a settled move-in still holds someone's details. */
export function EraseResident({ moveIn }: { moveIn: MoveIn | undefined }): ReactElement | null {
  const { role } = useMember();
  const [asking, setAsking] = useState(false);
  const { run, busy, problem } = useAction();
  if (role !== 'admin' || !moveIn?.firstName) return null;

  const erase = async (): Promise<void> => {
    residentDrafts.delete(moveIn.jobId);
    await eraseResident(moveIn);
    setAsking(false);
    showToast('The resident’s details are erased');
  };
  return (
    <>
      <Button variant="link" label="Erase the resident’s details" onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          danger
          title={`Erase ${moveIn.firstName} ${moveIn.lastName}’s details?`}
          message="Their name, email and phone go from this app for good. The job keeps the move-in and its date. The platform keeps its own copy, and their access stays."
          confirmLabel="Erase details"
          busy={busy}
          problem={problem}
          onConfirm={() => run(erase)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
