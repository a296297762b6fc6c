import { FORMER_MEMBER } from '@smart-home/domain/rules/wording';
import type { Member } from '@smart-home/domain/schemas/account';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { api } from '@/services/http';
import { queryClient } from '@/services/queryClient';
import { showToast } from '@/stores/toast';

export function RemoveSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const removal = useMutation({
    mutationFn: () => api.delete(`/members/${member.id}`),
    onSuccess: async () => {
      // Their name is in job lists and reviews too.
      await queryClient.invalidateQueries();
      showToast(`${member.displayName} was removed`);
      onClose();
    },
  });
  return (
    <ConfirmSheet
      danger
      title={`Remove ${member.displayName}?`}
      message="They lose access at once, and work that their phone has not sent yet will not arrive."
      confirmLabel="Remove member"
      busy={removal.isPending}
      problem={removal.error?.message}
      onConfirm={removal.mutate}
      onClose={onClose}
    >
      <AppText>
        Their future jobs are unassigned, and other unfinished ones are flagged for reassigning. Their history
        stays, under “{FORMER_MEMBER}”.
      </AppText>
    </ConfirmSheet>
  );
}
