import type { PendingInvite } from '@smart-home/domain/schemas/account';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row, SectionTitle } from '@/components/ui/Layout';
import { Problem } from '@/components/ui/Notice';
import { usePendingInvites } from '@/queries/members';
import { dateTime } from '@/services/format';
import { useOrganization } from '@/stores/session';
import { CancelInviteSheet } from './CancelInviteSheet';
import { RoleTag } from './RoleTag';

/** For admins. It draws nothing while there are none. */
export function PendingInvites(): ReactElement {
  const organization = useOrganization();
  const { data: invites = [], error } = usePendingInvites();
  const [cancelling, setCancelling] = useState<PendingInvite>();
  return (
    <>
      <Problem message={error && `Could not load the pending invites. ${error.message}`} />
      {invites.length > 0 && <SectionTitle>Pending invites</SectionTitle>}
      {invites.map((invite) => (
        <Card key={invite.id}>
          <Row gap="md">
            <Column gap="xs" grow>
              <Row wrap>
                <AppText variant="strong" selectable>
                  {invite.email}
                </AppText>
                <RoleTag of={invite.role} />
              </Row>
              <AppText variant="caption" ink="muted">
                Works until {dateTime(invite.expiresAt, organization)}
              </AppText>
            </Column>
            <Button
              variant="link"
              label="Cancel"
              name={`Cancel the invite to ${invite.email}`}
              onPress={() => setCancelling(invite)}
            />
          </Row>
        </Card>
      ))}
      {cancelling && <CancelInviteSheet invite={cancelling} onClose={() => setCancelling(undefined)} />}
    </>
  );
}
