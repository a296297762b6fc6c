import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from 'react-native-paper';
import { create } from 'zustand';
import { color, size, type } from '@/constants/theme';

const SEEN = 'installHintSeen';

const WHY =
  'Add this app to your home screen, or the browser may clear unsent work after a week without use.';
// Only Safari has `standalone`. It keeps a home screen app's storage apart from the page's.
const onApple = 'standalone' in navigator && navigator.maxTouchPoints > 0;
const HOW = onApple
  ? 'Let this page sync, tap Share, then Add to Home Screen, and sign in there.'
  : 'Open the browser’s menu, then Add to Home screen.';

const onPhone = onApple || /Android/.test(navigator.userAgent);
const installed = matchMedia('(display-mode: standalone)').matches;
const useDue = create(() => false);

// This runs with the first signed-in screen, which is when there is work to keep. Plain HTTP has no `storage`.
void navigator.storage?.persist();
if (onPhone && !installed) void AsyncStorage.getItem(SEEN).then((seen) => useDue.setState(seen === null));

function dismiss(): void {
  useDue.setState(false);
  // With storage full, the hint only comes back.
  AsyncStorage.setItem(SEEN, 'yes').catch(() => undefined);
}

/** Shown in a phone's browser until it has been read once. */
export function InstallHint(): ReactElement | null {
  if (!useDue()) return null;
  return (
    <Banner
      visible
      elevation={0}
      style={styles.banner}
      actions={[{ label: 'Got it', onPress: dismiss, contentStyle: styles.button, labelStyle: type.strong }]}
    >
      {`${WHY} ${HOW}`}
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: color.raised },
  button: { minHeight: size.touch, minWidth: 2 * size.touch },
});
