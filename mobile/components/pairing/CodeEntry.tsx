import { LIMITS } from '@smart-home/domain/rules/limits';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import type { PairingControls } from './usePairing';

interface Props {
  pairing: PairingControls;
  obstacle: string | undefined;
}

/** Typing, for when scanning fails. It sits in the footer, so the keyboard never hides it. */
export function CodeEntry({ pairing, obstacle }: Props): ReactElement {
  const [serial, setSerial] = useState('');
  const [empty, setEmpty] = useState(false);
  const send = (): void => {
    setEmpty(serial.trim() === '');
    if (serial.trim() !== '' && !obstacle) pairing.send({ serial });
  };
  return (
    <>
      <TextField
        label="Serial or code"
        placeholder="Or type it from the label"
        error={empty ? 'Scan the label, or type its serial or code' : pairing.problem}
        value={serial}
        onChangeText={(text) => {
          setEmpty(false);
          setSerial(text);
        }}
        onSubmitEditing={send}
        maxLength={LIMITS.setupCode}
        // No suggestions, or the keyboard would learn setup codes.
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="go"
      />
      <Button label="Pair device" busy={pairing.busy} disabledBecause={obstacle} onPress={send} guarded />
    </>
  );
}
