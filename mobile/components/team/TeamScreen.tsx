import { countOf } from '@smart-home/domain/rules/wording';
import type { Member, Role } from '@smart-home/domain/schemas/account';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { IconButton } from '@/components/ui/IconButton';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { ROLE_NAME } from '@/constants/statuses';
import type { Tone } from '@/constants/theme';
import { useOnline } from '@/hooks/useSync';
import { useMembers } from '@/queries/members';
import { useMember } from '@/stores/session';
import { InviteSheet } from './InviteSheet';
import { MemberLine } from './MemberLine';
import { RemoveSheet } from './RemoveSheet';

const ROLE_TONE: Record<Role, Tone> = { installer: 'progress', manager: 'submitted', admin: 'approved' };

export function TeamScreen(): ReactElement {
  const me = useMember();
  const online = useOnline();
  const team = useMembers();
  const [inviting, setInviting] = useState(false);
  const [leaver, setLeaver] = useState<Member>();
  const isAdmin = me.role === 'admin';

  const card = ({ item }: { item: Member }): ReactElement => (
    <Card>
      <MemberLine
        member={item}
        tags={
          <>
            <Tag label={ROLE_NAME[item.role]} tone={ROLE_TONE[item.role]} />
            {item.id === me.id && <Tag label="You" tone="waiting" />}
          </>
        }
        action={
          isAdmin &&
          item.id !== me.id && (
            <IconButton
              icon={UserMinus}
              ink="danger"
              label={`Remove ${item.displayName}`}
              onPress={() => setLeaver(item)}
            />
          )
        }
      />
    </Card>
  );

  const inviteButton = (
    <Button
      icon={UserPlus}
      label="Invite a member"
      disabledBecause={online ? undefined : 'Connect to invite'}
      onPress={() => setInviting(true)}
    />
  );
  return (
    <Screen title="Team" scroll={false} footer={isAdmin && inviteButton}>
      <Loaded from={team}>
        {(members) => (
          <CardList
            tabIndex={0}
            data={members}
            keyExtractor={({ id }) => id}
            renderItem={card}
            onEndReached={team.loadMore}
            ListHeaderComponent={
              <AppText ink="muted">
                {countOf(team.total ?? members.length, 'member')}.{' '}
                {isAdmin ? 'Invitees show once they join.' : 'Admins invite and remove them.'}
              </AppText>
            }
          />
        )}
      </Loaded>
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
      {leaver && <RemoveSheet member={leaver} onClose={() => setLeaver(undefined)} />}
    </Screen>
  );
}
