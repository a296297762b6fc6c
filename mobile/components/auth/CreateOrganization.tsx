import { zodResolver } from '@hookform/resolvers/zod';
import { registerInput } from '@smart-home/domain/schemas/account';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormText } from '@/components/ui/FormText';
import { Problem } from '@/components/ui/Notice';
import { EMAIL_KEYS } from '@/components/ui/TextField';
import { useSubmit } from '@/hooks/useSubmit';
import { register } from '@/queries/auth';
import { goBack } from '@/services/navigation';
import { AuthCard } from './AuthCard';
import { NewPasswordField } from './NewPasswordField';

export function CreateOrganization(): ReactElement {
  const form = useForm({
    resolver: zodResolver(registerInput),
    defaultValues: {
      organizationName: '',
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      displayName: '',
      email: '',
      password: '',
    },
  });
  const { control } = form;
  const { submit, busy, problem } = useSubmit(form, register);
  return (
    <AuthCard
      title="New organization"
      subtitle="You become its admin, and can invite your crew next."
      below={<Button variant="link" label="Back to sign-in" onPress={() => goBack('/sign-in')} />}
    >
      <FormText
        control={control}
        name="organizationName"
        label="Organization name"
        autoComplete="organization"
      />
      <FormText
        control={control}
        name="timeZone"
        label="Time zone"
        hint="Decides when the crew’s day begins."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormText control={control} name="displayName" label="Your name" autoComplete="name" />
      <FormText control={control} name="email" label="Email" {...EMAIL_KEYS} />
      <NewPasswordField control={control} name="password" label="Password" onSubmitEditing={submit} />
      <Problem message={problem} />
      <Button label="Create organization" busy={busy} onPress={submit} />
    </AuthCard>
  );
}
