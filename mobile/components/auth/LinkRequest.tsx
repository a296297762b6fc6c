import { SIGN_IN_LINK_MINUTES } from '@smart-home/domain/rules/links';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Notice, Problem } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import { loadLaterCode } from '@/later/load';
import { requestLink, useHealth } from '@/queries/auth';

interface Props extends Pick<ButtonProps, 'label' | 'variant'> {
  /** The form whose address the link goes to. */
  form: {
    trigger: (name: 'email', options: { shouldFocus: boolean }) => Promise<boolean>;
    getValues: () => { email: string };
  };
}

/** The button that asks for a sign-in link, and what came of it. */
export function LinkRequest({ form, ...button }: Props): ReactElement {
  const noMail = useHealth()?.emailSetUp === false;
  const { run, busy, problem } = useAction();
  const [sentTo, setSentTo] = useState<string>();
  const request = async (): Promise<void> => {
    setSentTo(undefined);
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const { magicLinkInput } = await loadLaterCode();
    const { email } = magicLinkInput.parse(form.getValues());
    await requestLink(email);
    setSentTo(email);
  };
  const sent = noMail
    ? `If ${sentTo} has an account, a link is now in the server’s outbox. Ask whoever runs the server for it.`
    : `If ${sentTo} has an account, a link is on its way.`;
  return (
    <Column gap="sm">
      {sentTo ? (
        <Notice
          role="status"
          tone="done"
          message={`${sent} It works once, within ${SIGN_IN_LINK_MINUTES} minutes.`}
        />
      ) : null}
      <Problem message={problem} />
      <Button {...button} busy={busy} onPress={() => run(request)} />
      {noMail && (
        <AppText variant="caption" ink="muted" center>
          Email is not set up on this server, so links go to its operator.
        </AppText>
      )}
    </Column>
  );
}
