import { FORMER_MEMBER } from '@smart-home/domain/rules/wording';
import type { Member } from '@smart-home/domain/schemas/account';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAction } from '@/hooks/useAction';
import { removeMember } from '@/queries/members';
import { showToast } from '@/stores/toast';

export function RemoveSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const { run, busy, problem } = useAction();
  const remove = async (): Promise<void> => {
    await removeMember(member.id);
    showToast(`${member.displayName} was removed`);
    onClose();
  };
  return (
    <ConfirmSheet
      danger
      title={`Remove ${member.displayName}?`}
      message="They lose access at once, and work that their phone has not sent yet will not arrive."
      confirmLabel="Remove member"
      busy={busy}
      problem={problem}
      onConfirm={() => run(remove)}
      onClose={onClose}
    >
      <AppText>
        Their future jobs are unassigned, and other unfinished ones are flagged for reassigning. Their history
        stays, under “{FORMER_MEMBER}”.
      </AppText>
    </ConfirmSheet>
  );
}
