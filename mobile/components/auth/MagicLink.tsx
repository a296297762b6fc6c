import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import { signInByLink } from '@/queries/auth';
import { LinkPage } from './LinkPage';
import { NewLinkForm } from './NewLinkForm';
import { useLink } from './useLink';

export function MagicLink(): ReactElement {
  const { token, spent, spend } = useLink();
  const { run, busy, problem } = useAction();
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
      <Problem message={problem} />
      <Button label="Sign in" busy={busy} onPress={() => run(() => spend(signInByLink(token)))} />
    </LinkPage>
  );
}
