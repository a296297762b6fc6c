import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useAnyLayer, useCovered } from './layers';
import type { OverlayProps } from './Overlay';

export function Layer({ label, onClose, children }: OverlayProps): ReactElement {
  const covered = useCovered();
  const close = useEffectEvent(onClose);
  useEffect(() => {
    // Android asks the newest listener first, so Back closes the top layer alone.
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, []);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      aria-hidden={covered}
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

export function UnderLayers({ children }: { children: ReactNode }): ReactElement {
  const covered = useAnyLayer();
  return (
    <View aria-hidden={covered} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
