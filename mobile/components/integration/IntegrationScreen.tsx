import { zodResolver } from '@hookform/resolvers/zod';
import { integrationInput } from '@smart-home/domain/schemas/integration';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormText } from '@/components/ui/FormText';
import { Problem } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useSubmit } from '@/hooks/useSubmit';
import { useOnline } from '@/hooks/useSync';
import { linkPlatform } from '@/queries/integration';
import { useOrganization } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { LinkStatus } from './LinkStatus';

export function IntegrationScreen(): ReactElement {
  const { platformLinked } = useOrganization();
  const online = useOnline();
  const form = useForm({ resolver: zodResolver(integrationInput), defaultValues: { apiKey: '' } });
  const { submit, busy, problem } = useSubmit(form, async (values) => {
    await linkPlatform(values);
    form.reset();
    // A first link shows in the card, which a toast would cover.
    if (platformLinked) showToast('The key was replaced');
  });
  return (
    <Screen
      title="Integration"
      footer={
        <Button
          label={platformLinked ? 'Replace key' : 'Link platform'}
          busy={busy}
          disabledBecause={online ? undefined : 'Connect to change or test the link'}
          onPress={submit}
        />
      }
    >
      {/* Remounted on each save, so that an old key's test result goes. */}
      <LinkStatus key={String(busy)} />
      <FormText
        control={form.control}
        name="apiKey"
        label={platformLinked ? 'New API key' : 'API key'}
        hint="From your account on the platform. It is tested first, stored encrypted and never shown again."
        secureTextEntry
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Problem message={problem} />
    </Screen>
  );
}
