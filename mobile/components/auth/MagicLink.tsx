import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Notice';
import { LinkPage } from './LinkPage';
import { NewLinkForm } from './NewLinkForm';
import { useLink } from './useLink';

export function MagicLink(): ReactElement {
  const { token, spent, spend } = useLink('/auth/magic-link/verify');
  const signIn = useMutation({ mutationFn: () => spend() });
  if (spent) {
    return (
      <LinkPage
        title="This link no longer works"
        subtitle="It was already used or has expired. Ask for a new one."
      >
        <NewLinkForm />
      </LinkPage>
    );
  }
  return (
    <LinkPage
      title="Your sign-in link"
      subtitle="It works once, so use it where you want to work."
      unspent={`magic-link?token=${encodeURIComponent(token)}`}
    >
      <Problem message={signIn.error?.message} />
      <Button label="Sign in" busy={signIn.isPending} onPress={signIn.mutate} />
    </LinkPage>
  );
}
