import { zodResolver } from '@hookform/resolvers/zod';
import { type Invite, inviteInput } from '@smart-home/domain/schemas/account';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormText } from '@/components/ui/FormText';
import { Problem } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { EMAIL_KEYS } from '@/components/ui/TextField';
import { useSubmit } from '@/hooks/useSubmit';
import { inviteMember } from '@/queries/members';
import { InviteResult } from './InviteResult';
import { RoleField } from './RoleField';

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
      <RoleField value={role.value} onChange={role.onChange} />
    </Sheet>
  );
}
