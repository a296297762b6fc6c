import { type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { grounds, radius, space, tint, type Tone, tones } from '@/constants/theme';
import { AppText } from './AppText';
import { Ground } from './Ground';

interface Props {
  tone: Tone;
  title?: string;
  message?: string | null;
  /** More lines, or a button. */
  children?: ReactNode;
  role?: 'alert' | 'status';
}

export function Notice({ tone, title, message, children, role }: Props): ReactElement {
  const onLight = useContext(Ground) === 'light';
  const hue = onLight ? grounds.light[tone === 'failed' ? 'danger' : 'link'] : tones[tone];
  return (
    <View role={role} style={[styles.notice, { borderLeftColor: hue, backgroundColor: tint(hue) }]}>
      {title ? (
        <AppText variant="strong" style={{ color: hue }}>
          {title}
        </AppText>
      ) : null}
      {message ? <AppText>{message}</AppText> : null}
      {children}
    </View>
  );
}

/** A failure, announced to screen readers. Draws nothing without a message. */
export function Problem({ message }: { message: string | null | undefined }): ReactElement | null {
  return message ? <Notice role="alert" tone="failed" message={message} /> : null;
}

const styles = StyleSheet.create({
  notice: { gap: space.xs, padding: space.md, borderRadius: radius.control, borderLeftWidth: 3 },
});
