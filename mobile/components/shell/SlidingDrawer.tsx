import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Overlay } from '@/components/ui/Overlay';
import { color, size } from '@/constants/theme';
import { useDrawerOpen } from '@/stores/drawer';
import { DrawerMenu } from './DrawerMenu';

const close = (): void => useDrawerOpen.setState(false);

// The router's own drawer would load the gesture and animation engines before Today can show.
export function SlidingDrawer(): ReactElement {
  const [translateX] = useState(() => new Animated.Value(-size.drawer));
  useEffect(() => {
    Animated.timing(translateX, {
      toValue: 0,
      duration: 160,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [translateX]);
  return (
    <Overlay label="Menu" onClose={close}>
      <View style={styles.scrim}>
        <Animated.View style={{ transform: [{ translateX }] }}>
          <DrawerMenu onClose={close} />
        </Animated.View>
        <Pressable aria-hidden tabIndex={-1} onPress={close} style={styles.outside} />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, flexDirection: 'row', backgroundColor: color.scrim },
  outside: { flex: 1 },
});
