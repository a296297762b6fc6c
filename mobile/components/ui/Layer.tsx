import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useId } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import type { OverlayProps } from './Overlay';

/** The open layers, with the top one last. Screen readers are kept to that one. */
const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

export function Layer({ label, onClose, children }: OverlayProps): ReactElement {
  const id = useId();
  const covered = useLayers(({ ids }) => ids.includes(id) && ids.at(-1) !== id);
  const close = useEffectEvent(onClose);
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    // Android asks the newest listener first, so Back closes the top layer alone.
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => {
      back.remove();
      useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
    };
  }, [id]);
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
  const covered = useLayers(({ ids }) => ids.length > 0);
  return (
    <View aria-hidden={covered} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
