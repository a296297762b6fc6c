import { LIMITS } from '@smart-home/domain/rules/limits';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';
import { changeDraft, clearDraft, useDraft } from '@/stores/drafts';
import { shieldTap } from '@/stores/tapShield';
import type { ReasonForm } from './reasons';

interface Props {
  form: ReasonForm;
  onClose: () => void;
  /** After the sheet has closed on a saved reason. */
  onSaved?: () => void;
}

/** Asks the installer why: a usual reason, their own words, or both. Closing it keeps what they entered. */
export function ReasonSheet({ form, onClose, onSaved }: Props): ReactElement {
  const { place } = form;
  const { chosen, text } = useDraft(place);
  const reason = [...chosen, text.trim()].filter(Boolean).join(': ');
  const [refused, setRefused] = useState<string>();
  const { run, problem } = useAction();

  const save = (): Promise<void> =>
    run(() => {
      setRefused(reason);
      if (reason === '') throw new Error(form.missing);
      const over = reason.length - LIMITS.comment;
      if (over > 0) throw new Error(`Shorten this by ${over} characters`);
      form.save(reason);
      clearDraft(place);
      shieldTap();
      onClose();
      onSaved?.();
    });

  return (
    <Sheet
      title={form.title}
      onClose={onClose}
      footer={<Button guarded label={form.action} onPress={save} />}
    >
      <Row wrap role="radiogroup" aria-label="Usual reasons" style={{ rowGap: 0 }}>
        {form.usual.map((usual) => (
          <Chip
            key={usual}
            label={usual}
            selected={chosen.includes(usual)}
            onPress={() => changeDraft(place, { chosen: chosen.includes(usual) ? [] : [usual] })}
          />
        ))}
      </Row>
      <TextField
        label={form.field}
        hint={form.hint}
        error={reason === refused ? problem : undefined}
        multiline
        maxLength={LIMITS.comment}
        value={text}
        onChangeText={(typed) => changeDraft(place, { text: typed })}
      />
    </Sheet>
  );
}
