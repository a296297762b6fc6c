import type { PendingInvite } from '@smart-home/domain/schemas/account';
import type { ReactElement } from 'react';
import { useRequestKey } from '@/components/editing/useRequestKey';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAction } from '@/hooks/useAction';
import { cancelInvite } from '@/queries/members';
import { showToast } from '@/stores/toast';

interface Props {
  invite: PendingInvite;
  onClose: () => void;
}

export function CancelInviteSheet({ invite, onClose }: Props): ReactElement {
  const key = useRequestKey();
  const { run, busy, problem } = useAction();
  const cancel = async (): Promise<void> => {
    await cancelInvite(invite.id, key);
    showToast('Invite cancelled');
    onClose();
  };
  return (
    <ConfirmSheet
      danger
      title="Cancel this invite?"
      message={`The link for ${invite.email} stops working at once.`}
      confirmLabel="Cancel invite"
      cancelLabel={problem ? 'Back to Team' : 'Keep invite'}
      busy={busy}
      problem={problem}
      onConfirm={() => run(cancel)}
      onClose={onClose}
    />
  );
}
