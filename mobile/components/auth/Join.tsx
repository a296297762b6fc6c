import { zodResolver } from '@hookform/resolvers/zod';
import { acceptInviteInput } from '@smart-home/domain/schemas/account';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormText } from '@/components/ui/FormText';
import { Loaded } from '@/components/ui/Loaded';
import { Problem } from '@/components/ui/Notice';
import { ROLE_NAME } from '@/constants/statuses';
import { useSubmit } from '@/hooks/useSubmit';
import { acceptInvite, useInvitePreview } from '@/queries/auth';
import { LinkPage } from './LinkPage';
import { NewLinkForm } from './NewLinkForm';
import { NewPasswordField } from './NewPasswordField';
import { isSpent, useLink } from './useLink';

export function Join(): ReactElement {
  const { token, spent, spend } = useLink();
  const form = useForm({
    resolver: zodResolver(acceptInviteInput.omit({ token: true })),
    defaultValues: { displayName: '', password: '' },
  });
  const { submit, busy, problem } = useSubmit(form, (values) => spend(acceptInvite({ ...values, token })));
  // Joining clears the query cache, which must not lead to reading the spent invite again.
  const preview = useInvitePreview(token, !spent && !busy && !form.formState.isSubmitSuccessful);

  if (spent || isSpent(preview.error)) {
    return (
      <LinkPage
        title="This invite no longer works"
        subtitle="It was already used, was cancelled or has expired. Ask your admin for a new one. If you have joined already, get a sign-in link:"
      >
        <NewLinkForm />
      </LinkPage>
    );
  }
  const invite = preview.data;
  return (
    <LinkPage
      title={invite ? `Join ${invite.organizationName}` : 'Your invite'}
      subtitle={invite && `Your role is ${ROLE_NAME[invite.role]}, and you will sign in as ${invite.email}.`}
      unspent={`join?token=${encodeURIComponent(token)}`}
    >
      <Loaded from={preview}>
        {() => (
          <>
            <FormText
              control={form.control}
              name="displayName"
              label="Your name"
              autoComplete="name"
              enterKeyHint="next"
              onSubmitEditing={() => form.setFocus('password')}
            />
            <NewPasswordField
              control={form.control}
              name="password"
              label="Password"
              onSubmitEditing={submit}
            />
            <Problem message={problem} />
            <Button label="Join" busy={busy} onPress={submit} />
          </>
        )}
      </Loaded>
    </LinkPage>
  );
}
