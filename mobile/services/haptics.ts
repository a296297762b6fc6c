import * as Haptics from 'expo-haptics';

// A phone with no motor rejects, and that must not fail the tap.
const ignore = (): void => undefined;

export function buzz(kind: 'tap' | 'success' | 'error'): void {
  if (kind === 'tap') Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore);
  else {
    const { Success, Error } = Haptics.NotificationFeedbackType;
    Haptics.notificationAsync(kind === 'success' ? Success : Error).catch(ignore);
  }
}
