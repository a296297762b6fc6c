import { countOf } from '@smart-home/domain/rules/wording';
import type { Member } from '@smart-home/domain/schemas/account';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { Column, Row, SectionTitle } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { useOnline } from '@/hooks/useSync';
import { useMembers } from '@/queries/members';
import { useMember } from '@/stores/session';
import { InviteSheet } from './InviteSheet';
import { MemberLine } from './MemberLine';
import { PendingInvites } from './PendingInvites';
import { RemoveSheet } from './RemoveSheet';
import { RoleSheet } from './RoleSheet';
import { RoleTag } from './RoleTag';

export function TeamScreen(): ReactElement {
  const me = useMember();
  const online = useOnline();
  const team = useMembers();
  const [inviting, setInviting] = useState(false);
  const [leaver, setLeaver] = useState<Member>();
  const [changing, setChanging] = useState<Member>();
  const isAdmin = me.role === 'admin';

  const card = ({ item }: { item: Member }): ReactElement => (
    <Card>
      <MemberLine
        member={item}
        tags={
          <>
            <RoleTag of={item.role} />
            {item.id === me.id && <Tag label="You" tone="waiting" />}
          </>
        }
      />
      {isAdmin && item.id !== me.id && (
        <Row>
          <Button
            grow
            variant="secondary"
            icon={UserCog}
            label="Change role"
            name={`Change role of ${item.displayName}`}
            onPress={() => setChanging(item)}
          />
          <Button
            grow
            variant="secondary"
            icon={UserMinus}
            label="Remove"
            name={`Remove ${item.displayName}`}
            onPress={() => setLeaver(item)}
          />
        </Row>
      )}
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
              <Column>
                {isAdmin && <PendingInvites />}
                <SectionTitle>{countOf(team.total ?? members.length, 'member')}</SectionTitle>
                {!isAdmin && (
                  <AppText ink="muted">Admins invite and remove them, and change their roles.</AppText>
                )}
              </Column>
            }
          />
        )}
      </Loaded>
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
      {changing && <RoleSheet member={changing} onClose={() => setChanging(undefined)} />}
      {leaver && <RemoveSheet member={leaver} onClose={() => setLeaver(undefined)} />}
    </Screen>
  );
}
