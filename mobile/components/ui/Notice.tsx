import { type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { grounds, radius, space, tint, type Tone, tones } from '@/constants/theme';
import { AppText } from './AppText';
import { Ground } from './Ground';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  tone: Tone;
  title?: string;
  message?: string | null;
  /** More lines, or a button. */
  children?: ReactNode;
  role?: 'alert' | 'status';
}

/** Paper's Banner holds one run of text and is always an alert, so this is its Surface. */
export function Notice({ tone, title, message, children, role }: Props): ReactElement {
  const onLight = useContext(Ground) === 'light';
  const hue = onLight ? grounds.light[tone === 'failed' ? 'danger' : 'link'] : tones[tone];
  useAnnouncement(role === 'alert' && [title, message].filter(Boolean).join('. '));
  return (
    <Surface mode="flat" role={role} style={styles.surface}>
      <View style={[styles.notice, { borderLeftColor: hue, backgroundColor: tint(hue) }]}>
        {title ? (
          <AppText variant="strong" style={{ color: hue }}>
            {title}
          </AppText>
        ) : null}
        {message ? <AppText>{message}</AppText> : null}
        {children}
      </View>
    </Surface>
  );
}

/** A failure, announced to screen readers. Draws nothing without a message. */
export function Problem({ message }: { message: string | null | undefined }): ReactElement | null {
  return message ? <Notice role="alert" tone="failed" message={message} /> : null;
}

const styles = StyleSheet.create({
  // iOS draws a Surface as two layers, which would double a tint.
  surface: { backgroundColor: 'transparent' },
  notice: { gap: space.xs, padding: space.md, borderRadius: radius.control, borderLeftWidth: 3 },
});
