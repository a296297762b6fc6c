import { INVITE_DAYS } from '@smart-home/domain/rules/links';
import type { Invite } from '@smart-home/domain/schemas/account';
import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';

interface Props {
  invite: Invite;
  email: string;
  onClose: () => void;
}

export function InviteResult({ invite: { link, emailed }, email, onClose }: Props): ReactElement {
  const [copied, setCopied] = useState<boolean>();
  const copy = (): void => void setStringAsync(link).then(setCopied, () => setCopied(false));
  return (
    <Sheet
      dirty
      title={emailed ? 'Invite sent' : 'Invite ready'}
      onClose={onClose}
      footer={
        <>
          <Button icon={copied ? Check : Copy} label={copied ? 'Copied' : 'Copy link'} onPress={copy} />
          <Button guarded variant="secondary" label="Done" onPress={onClose} />
        </>
      }
    >
      {emailed ? (
        <Notice
          role="status"
          tone="done"
          message={`Emailed to ${email}. You can also pass the link on yourself.`}
        />
      ) : (
        <Notice
          role="status"
          tone="pending"
          title="No email was sent"
          message={`This server could not send it. Copy the link and give it to ${email} yourself.`}
        />
      )}
      <TextField
        label="Invite link"
        value={link}
        readOnly
        selectTextOnFocus
        hint={`Anyone with it can join, once, within ${INVITE_DAYS} days.`}
        error={copied === false ? 'Copying was refused. Select the link and copy it.' : undefined}
      />
    </Sheet>
  );
}
