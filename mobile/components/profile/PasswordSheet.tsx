import { zodResolver } from '@hookform/resolvers/zod';
import { passwordInput } from '@smart-home/domain/schemas/account';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useSubmit } from '@/hooks/useSubmit';
import { setPassword } from '@/queries/me';
import { showToast } from '@/stores/toast';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useForm({ resolver: zodResolver(passwordInput), defaultValues: { password: '' } });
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
        <>
          <Problem message={problem} />
          <Button label="Save password" busy={busy} onPress={submit} />
        </>
      }
    >
      <AppText ink="muted">You stay signed in here, and are signed out everywhere else.</AppText>
      <NewPasswordField
        control={form.control}
        name="password"
        label="New password"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
