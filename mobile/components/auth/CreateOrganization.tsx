import { zodResolver } from '@hookform/resolvers/zod';
import { registerInput } from '@smart-home/domain/schemas/account';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { TimeZoneField } from '@/components/timeZone/TimeZoneField';
import { phoneZone } from '@/components/timeZone/zones';
import { Button } from '@/components/ui/Button';
import { FormText } from '@/components/ui/FormText';
import { Notice, Problem } from '@/components/ui/Notice';
import { EMAIL_KEYS } from '@/components/ui/TextField';
import { useSubmit } from '@/hooks/useSubmit';
import { register, useHealth } from '@/queries/auth';
import { goBack } from '@/services/navigation';
import { AuthCard } from './AuthCard';
import { NewPasswordField } from './NewPasswordField';
import { SetupNotice } from './SetupNotice';

export function CreateOrganization(): ReactElement {
  const token = String(useLocalSearchParams().token ?? '') || undefined;
  const health = useHealth();
  const form = useForm({
    resolver: zodResolver(registerInput.omit({ token: true })),
    defaultValues: {
      organizationName: '',
      timeZone: phoneZone(),
      displayName: '',
      email: '',
      password: '',
    },
  });
  const { control } = form;
  const { submit, busy, problem } = useSubmit(form, (values) => register({ ...values, token }));
  const back = <Button variant="link" label="Back to sign-in" onPress={() => goBack('/sign-in')} />;

  // Said before the form is filled in.
  if (health && !health.signupOpen && !(health.needsSetupLink && token)) {
    return (
      <AuthCard title="New organization" below={back}>
        {health.needsSetupLink ? (
          <SetupNotice />
        ) : (
          <Notice
            tone="pending"
            message="This server already has its organization. Sign in, or ask its admin for an invite."
          />
        )}
      </AuthCard>
    );
  }
  return (
    <AuthCard
      title="New organization"
      subtitle="You become its admin, and can invite your crew next."
      below={back}
    >
      <FormText
        control={control}
        name="organizationName"
        label="Organization name"
        autoComplete="organization"
      />
      <TimeZoneField control={control} name="timeZone" />
      <FormText control={control} name="displayName" label="Your name" autoComplete="name" />
      <FormText control={control} name="email" label="Email" {...EMAIL_KEYS} />
      <NewPasswordField control={control} name="password" label="Password" onSubmitEditing={submit} />
      <Problem message={problem} />
      <Button label="Create organization" busy={busy} onPress={submit} />
    </AuthCard>
  );
}
