import { createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';

export const Locked = createContext(false);

/** Dims a form and keeps taps from it, without drawing each of its controls again. Text fields read `Locked`. */
export function Lock({ locked, children }: { locked: boolean; children: ReactNode }): ReactElement {
  return (
    <Locked value={locked}>
      <View aria-disabled={locked} style={[styles.form, locked && styles.locked]}>
        {children}
        {locked && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      </View>
    </Locked>
  );
}

const styles = StyleSheet.create({ form: { gap: space.md }, locked: { opacity: 0.6 } });
