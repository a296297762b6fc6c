import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { type Resolver, useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormText } from '@/components/ui/FormText';
import { Notice, Problem } from '@/components/ui/Notice';
import { EMAIL_KEYS } from '@/components/ui/TextField';
import { useSubmit } from '@/hooks/useSubmit';
import { loadLaterCode } from '@/later/load';
import { signIn, useHealth } from '@/queries/auth';
import { useSession } from '@/stores/session';
import { AuthCard } from './AuthCard';
import { LinkRequest } from './LinkRequest';
import { SetupNotice } from './SetupNotice';

const resolver: Resolver<{ email: string; password: string }> = async (...typed) => {
  const { zodResolver, loginInput } = await loadLaterCode();
  return zodResolver(loginInput)(...typed);
};

export function SignIn(): ReactElement {
  const health = useHealth();
  const removal = useSession(({ reason }) => reason);
  const form = useForm({ resolver, defaultValues: { email: '', password: '' } });
  const { submit, busy, problem } = useSubmit(form, signIn);
  return (
    <AuthCard
      title="Welcome"
      subtitle="Your units for today are inside."
      below={
        health?.signupOpen && (
          <Button
            variant="link"
            label="Create an organization"
            onPress={() => router.push('/create-organization')}
          />
        )
      }
    >
      {removal ? <Notice role="alert" tone="pending" title="You were signed out" message={removal} /> : null}
      {health?.needsSetupLink && <SetupNotice />}
      <FormText
        control={form.control}
        name="email"
        label="Email"
        {...EMAIL_KEYS}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormText
        control={form.control}
        name="password"
        label="Password"
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Problem message={problem} />
      <Button label="Sign in" busy={busy} onPress={submit} />
      <LinkRequest form={form} variant="link" label="Send me a link instead" />
    </AuthCard>
  );
}
