import type { Member } from '@smart-home/domain/schemas/account';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { ROLE_NAME } from '@/constants/statuses';
import { useAction } from '@/hooks/useAction';
import { changeRole } from '@/queries/members';
import { showToast } from '@/stores/toast';
import { MemberLine } from './MemberLine';
import { RoleField } from './RoleField';

export function RoleSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const [role, setRole] = useState(member.role);
  const { run, busy, problem } = useAction();
  const save = async (): Promise<void> => {
    await changeRole(member.id, role);
    showToast(`${member.displayName}’s role is now ${ROLE_NAME[role]}`);
    onClose();
  };
  return (
    <Sheet
      title="Change role"
      onClose={onClose}
      footer={
        <>
          <Problem message={problem} />
          <Button
            label="Save role"
            busy={busy}
            disabledBecause={role === member.role ? 'Choose another role' : undefined}
            onPress={() => run(save)}
          />
        </>
      }
    >
      <MemberLine member={member} />
      <RoleField value={role} onChange={setRole} />
      <AppText ink="muted">
        It applies at once, and they keep their jobs.
        {member.role === 'admin' && ' Pending invites that they sent are cancelled.'}
      </AppText>
    </Sheet>
  );
}
