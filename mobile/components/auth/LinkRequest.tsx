import { SIGN_IN_LINK_MINUTES } from '@smart-home/domain/rules/links';
import { magicLinkInput } from '@smart-home/domain/schemas/account';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Notice, Problem } from '@/components/ui/Notice';
import { useHealth } from '@/hooks/useHealth';
import { api } from '@/services/http';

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
  const request = useMutation({
    mutationFn: async () => {
      if (!(await form.trigger('email', { shouldFocus: true }))) return null;
      const { email } = magicLinkInput.parse(form.getValues());
      await api.post('/auth/magic-link', { email });
      return email;
    },
  });
  const sent = noMail
    ? `If ${request.data} has an account, a link is now in the server’s outbox. Ask whoever runs the server for it.`
    : `If ${request.data} has an account, a link is on its way.`;
  return (
    <Column gap="sm">
      {request.data ? (
        <Notice
          role="status"
          tone="done"
          message={`${sent} It works once, within ${SIGN_IN_LINK_MINUTES} minutes.`}
        />
      ) : null}
      <Problem message={request.error?.message} />
      <Button {...button} busy={request.isPending} onPress={request.mutate} />
      {noMail && (
        <AppText variant="caption" ink="muted" center>
          Email is not set up on this server, so links go to its operator.
        </AppText>
      )}
    </Column>
  );
}
