import { zodResolver } from '@hookform/resolvers/zod';
import { RECOVERY_MINUTES } from '@smart-home/domain/rules/links';
import { passwordInput } from '@smart-home/domain/schemas/account';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormText } from '@/components/ui/FormText';
import { Loaded } from '@/components/ui/Loaded';
import { Problem } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useSubmit } from '@/hooks/useSubmit';
import { setPassword, usePasswordRule } from '@/queries/me';
import { showToast } from '@/stores/toast';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const rule = usePasswordRule();
  const form = useForm({
    resolver: zodResolver(passwordInput),
    defaultValues: { currentPassword: '', password: '' },
  });
  const { submit, busy, problem } = useSubmit(form, async (values) => {
    await setPassword(values);
    showToast('Password saved');
    onClose();
  });
  return (
    <Sheet
      title="Set a new password"
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        rule.data && (
          <>
            <Problem message={problem} />
            <Button label="Save password" busy={busy} onPress={submit} />
          </>
        )
      }
    >
      <AppText ink="muted">You stay signed in here, and are signed out everywhere else.</AppText>
      <Loaded from={rule}>
        {({ needsCurrent }) => (
          <>
            {needsCurrent && (
              <FormText
                control={form.control}
                name="currentPassword"
                label="Current password"
                secureTextEntry
                autoComplete="current-password"
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus('password')}
              />
            )}
            <NewPasswordField
              control={form.control}
              name="password"
              label="New password"
              onSubmitEditing={submit}
            />
            {needsCurrent && (
              <AppText variant="caption" ink="muted">
                Forgot your password? Sign out, choose “Send me a link instead”, and come back here within{' '}
                {RECOVERY_MINUTES} minutes of using the link.
              </AppText>
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
