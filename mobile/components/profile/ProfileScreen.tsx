import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Building from 'lucide-react-native/icons/building';
import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { SignOut } from '@/components/shell/SignOut';
import { MemberLine } from '@/components/team/MemberLine';
import { TimeZoneSheet } from '@/components/timeZone/TimeZoneSheet';
import { findZone } from '@/components/timeZone/zones';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { SectionTitle } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { ROLE_NAME } from '@/constants/statuses';
import { useOnline } from '@/hooks/useSync';
import { useMember, useOrganization } from '@/stores/session';
import { DeletionSheet } from './DeletionSheet';
import { PasswordSheet } from './PasswordSheet';

export function ProfileScreen(): ReactElement {
  const member = useMember();
  const { name, timeZone } = useOrganization();
  const online = useOnline();
  const [sheet, setSheet] = useState<'timeZone' | 'password' | 'deletion'>();
  const close = (): void => setSheet(undefined);
  return (
    <Screen title="Profile">
      <Card>
        <MemberLine member={member} />
      </Card>
      <Facts
        facts={[
          { icon: BadgeCheck, label: 'Role', value: ROLE_NAME[member.role] },
          { icon: Building, label: 'Organization', value: name },
          { icon: Globe, label: 'Time zone', value: findZone(timeZone)?.label ?? timeZone },
        ]}
      />
      {member.role === 'admin' && (
        <Button
          variant="secondary"
          icon={Globe}
          label="Change the time zone"
          disabledBecause={online ? undefined : 'Connect to change the time zone'}
          onPress={() => setSheet('timeZone')}
        />
      )}
      <Button
        variant="secondary"
        icon={KeyRound}
        label="Set a new password"
        disabledBecause={online ? undefined : 'Connect to set a password'}
        onPress={() => setSheet('password')}
      />
      <SignOut>
        {(ask) => <Button variant="secondary" icon={LogOut} label="Sign out" onPress={ask} />}
      </SignOut>
      <SectionTitle>Your data</SectionTitle>
      <Card>
        <AppText ink="muted">
          You can have your name, email and password deleted. You see what will go before you confirm.
        </AppText>
        <Button
          variant="secondary"
          label="Request data deletion"
          disabledBecause={online ? undefined : 'Connect to request deletion'}
          onPress={() => setSheet('deletion')}
        />
      </Card>
      {sheet === 'timeZone' && <TimeZoneSheet onClose={close} />}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
      {sheet === 'deletion' && <DeletionSheet onClose={close} />}
    </Screen>
  );
}
