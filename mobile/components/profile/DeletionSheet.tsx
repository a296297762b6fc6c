import { countOf, FORMER_MEMBER } from '@smart-home/domain/rules/wording';
import type { DeletionOutcome } from '@smart-home/domain/schemas/account';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { NotLoaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useUnsentCount } from '@/hooks/useSync';
import { api } from '@/services/http';
import { openSection } from '@/services/navigation';
import { signOut, useOrganization } from '@/stores/session';
import { showToast } from '@/stores/toast';

/** Asks the server what a deletion would do, and names that before the member confirms. */
export function DeletionSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { name } = useOrganization();
  const unsent = useUnsentCount();
  const preview = useQuery({
    queryKey: ['deletionOutcome'],
    queryFn: () => api.get<{ outcome: DeletionOutcome }>('/me/deletion-outcome'),
    gcTime: 0,
  });
  const deletion = useMutation({
    mutationFn: (outcome: DeletionOutcome) => api.post('/me/deletion-requests', { outcome }),
    onError: () => void preview.refetch(),
    onSuccess: async (_reply, outcome) => {
      await signOut();
      showToast(`Your ${outcome} is closed, and its data is being deleted`);
    },
  });

  const outcome = preview.data?.outcome;
  if (!outcome) {
    return (
      <Sheet title="Request data deletion" onClose={onClose}>
        <NotLoaded error={preview.error} refetch={preview.refetch} />
      </Sheet>
    );
  }

  if (outcome === 'needs_another_admin') {
    const openTeam = (): void => {
      onClose();
      openSection('/team');
    };
    return (
      <Sheet
        title="Invite another admin first"
        onClose={onClose}
        footer={<Button guarded label="Go to Team" onPress={openTeam} />}
      >
        <AppText>
          You are the only admin of {name}, and others still work in it. Once another admin has joined, you
          can delete your account.
        </AppText>
      </Sheet>
    );
  }

  const wording = {
    account: {
      title: 'Delete your account?',
      message: `Your name, email and password are deleted, and your future jobs are unassigned. The work you did stays with ${name}, under “${FORMER_MEMBER}”.`,
      confirmLabel: 'Delete my account',
    },
    organization: {
      title: 'Delete the whole organization?',
      message: `You are the only member, so ${name} is deleted with your account: every project, job, template, photo and resident’s details.`,
      confirmLabel: 'Delete the organization',
    },
  }[outcome];
  return (
    <ConfirmSheet
      danger
      {...wording}
      busy={deletion.isPending}
      problem={deletion.error?.message}
      onConfirm={() => deletion.mutate(outcome)}
      onClose={onClose}
    >
      <AppText variant="strong">You are signed out at once. This cannot be undone.</AppText>
      {unsent > 0 && (
        <Notice
          tone="pending"
          message={`This phone holds ${countOf(unsent, 'change')} that will never be sent.`}
        />
      )}
    </ConfirmSheet>
  );
}
