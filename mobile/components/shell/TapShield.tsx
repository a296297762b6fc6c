import { type ReactElement, type ReactNode, useEffect } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { size } from '@/constants/theme';
import { noteTap, useTapShield } from '@/stores/tapShield';

const DOUBLE_TAP_MS = 350;

function watchTap({ nativeEvent }: GestureResponderEvent): boolean {
  noteTap({ x: nativeEvent.pageX, y: nativeEvent.pageY });
  return false;
}

/** Surrounds the app. After `shieldTap`, it covers the spot under the finger for a moment. */
export function TapShield({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.app} onStartShouldSetResponderCapture={watchTap}>
      {children}
      <Cover />
    </View>
  );
}

function Cover(): ReactElement | null {
  const { spot } = useTapShield();
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => useTapShield.setState({ spot: null }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);
  // Phones drop a view that draws nothing, unless it says otherwise.
  return spot && <View collapsable={false} style={[styles.cover, { left: spot.x, top: spot.y }]} />;
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: 'hidden' },
  cover: { position: 'absolute', width: size.touch, height: size.touch, margin: -size.touch / 2 },
});
