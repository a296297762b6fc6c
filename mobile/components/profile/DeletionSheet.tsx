import { countOf, FORMER_MEMBER } from '@smart-home/domain/rules/wording';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { NotLoaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { useUnsentCount } from '@/hooks/useSync';
import { requestDeletion, useDeletionOutcome } from '@/queries/me';
import { openSection } from '@/services/navigation';
import { eraseAccount, useMember, useOrganization } from '@/stores/session';
import { showToast } from '@/stores/toast';

/** Asks the server what a deletion would do, and names that before the member confirms. */
export function DeletionSheet({ onClose }: { onClose: () => void }): ReactElement {
  const member = useMember();
  const { name } = useOrganization();
  const unsent = useUnsentCount();
  const preview = useDeletionOutcome();
  const { run, busy, problem } = useAction();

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
        title="Make another admin first"
        onClose={onClose}
        footer={<Button guarded label="Go to Team" onPress={openTeam} />}
      >
        <AppText>
          You are the only admin of {name}, and others still work in it. Give one of them the Admin role, and
          you can delete your account.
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
  const confirm = async (): Promise<void> => {
    await requestDeletion(outcome);
    await eraseAccount(member.id);
    showToast(`Your ${outcome} is closed, and its data is being deleted`);
  };
  return (
    <ConfirmSheet
      danger
      {...wording}
      busy={busy}
      problem={problem}
      onConfirm={() => run(confirm)}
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
