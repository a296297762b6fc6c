import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { space } from '@/constants/theme';
import { AppText } from './AppText';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 'md', grow, style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[styles[gap], grow && styles.grow, style]} />;
}

export function Row({
  spread,
  wrap,
  style,
  gap = 'sm',
  ...rest
}: Props & { spread?: boolean; wrap?: boolean }): ReactElement {
  return (
    <Column {...rest} gap={gap} style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]} />
  );
}

export function Hairline(): ReactElement {
  return <Divider bold />;
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" aria-level={2} variant="title" ink="muted" style={styles.section}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl },
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  section: { marginTop: space.sm },
});
