import { zodResolver } from '@hookform/resolvers/zod';
import { ROLES } from '@smart-home/domain/rules/roles';
import { type Invite, inviteInput, type Role } from '@smart-home/domain/schemas/account';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { FormText } from '@/components/ui/FormText';
import { Problem } from '@/components/ui/Notice';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { EMAIL_KEYS } from '@/components/ui/TextField';
import { ROLE_NAME } from '@/constants/statuses';
import { useSubmit } from '@/hooks/useSubmit';
import { inviteMember } from '@/queries/members';
import { InviteResult } from './InviteResult';

const OPTIONS = ROLES.map((value) => ({ value, label: ROLE_NAME[value] }));
const DUTIES: Record<Role, string> = {
  installer: 'Sees and works only their own jobs.',
  manager: 'Plans, assigns and reviews every job.',
  admin: 'A manager who also runs the team and the platform link.',
};

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [made, setMade] = useState<{ invite: Invite; email: string }>();
  const form = useForm({
    resolver: zodResolver(inviteInput),
    defaultValues: { email: '', role: 'installer' as const },
  });
  const { field: role } = useController({ control: form.control, name: 'role' });
  const { submit, busy, problem } = useSubmit(form, async (values) => {
    setMade({ invite: await inviteMember(values), email: values.email });
  });
  const dirty = form.formState.isDirty;
  if (made) return <InviteResult {...made} onClose={onClose} />;
  return (
    <Sheet
      title="Invite a member"
      dirty={dirty}
      onClose={onClose}
      footer={
        <>
          <Problem message={problem} />
          <Button label="Send invite" busy={busy} onPress={submit} />
        </>
      }
    >
      <FormText control={form.control} name="email" label="Email" {...EMAIL_KEYS} autoComplete="off" />
      <Field label="Role" hint={DUTIES[role.value]}>
        <Segments label="Role" options={OPTIONS} value={role.value} onChange={role.onChange} />
      </Field>
    </Sheet>
  );
}
