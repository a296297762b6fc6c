import { LIMITS } from '@smart-home/domain/rules/limits';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import type { PairingControls } from './usePairing';
import type { Scanning } from './useScanning';

interface Props {
  pairing: PairingControls;
  scanning: Scanning;
  obstacle: string | undefined;
}

/** A typed code, or a scanned serial. It sits in the footer, so the keyboard never hides it. */
export function CodeEntry({ pairing, scanning, obstacle }: Props): ReactElement {
  const [sentEmpty, setSentEmpty] = useState(false);
  const empty = scanning.text.trim() === '';
  if (sentEmpty && !empty) setSentEmpty(false);
  const send = (): void => {
    setSentEmpty(empty);
    if (!empty && !obstacle) scanning.sendText();
  };
  return (
    <>
      <TextField
        label="Serial or code"
        placeholder="Or type it from the label"
        error={sentEmpty ? 'Scan the label, or type its serial or code' : pairing.problem}
        value={scanning.text}
        onChangeText={scanning.onType}
        onFocus={() => scanning.setFocused(true)}
        onBlur={() => scanning.setFocused(false)}
        onClear={() => {
          Keyboard.dismiss();
          scanning.clear();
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
