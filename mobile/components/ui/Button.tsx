import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator, Button as PaperButton } from 'react-native-paper';
import { color, radius, size, space } from '@/constants/theme';
import { AppText } from './AppText';
import { useGround } from './Ground';
import { Column, Row } from './Layout';

const DOUBLE_TAP_MS = 400;
const MODES = { primary: 'contained', danger: 'contained', secondary: 'outlined', link: 'text' } as const;

export interface ButtonProps {
  label: string;
  onPress?: () => void;
  variant?: 'primary' | 'secondary' | 'danger' | 'link';
  icon?: LucideIcon;
  busy?: boolean;
  /** Disables the button, and is shown above it. */
  disabledBecause?: string;
  /** Only where the label itself says why. */
  disabled?: boolean;
  /** For a button that appears where another was just tapped: it ignores the second half of a double tap. */
  guarded?: boolean;
  /** Shares a Row equally with its siblings. */
  grow?: boolean;
  /** A fuller name for screen readers, where the label repeats on the screen. */
  name?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const {
    label,
    onPress,
    variant = 'primary',
    icon: Icon,
    busy,
    disabledBecause,
    guarded = false,
    grow,
  } = props;
  const ground = useGround();
  const [settling, setSettling] = useState(guarded);
  useEffect(() => {
    if (!settling) return;
    const timer = setTimeout(() => setSettling(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [settling]);

  const off = props.disabled === true || disabledBecause !== undefined;
  const inks = { primary: color.white, danger: color.white, secondary: ground.text, link: ground.link };
  const ink = off ? ground.muted : inks[variant];
  // Paper cuts its own label to one line. Ours must wrap under large text, so it goes in the icon's place.
  const face = (): ReactElement => (
    <Row>
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={ink} />
      ) : (
        Icon && <Icon aria-hidden size={18} color={ink} />
      )}
      <AppText variant={variant === 'primary' ? 'title' : 'strong'} center style={{ color: ink }}>
        {label}
      </AppText>
    </Row>
  );
  return (
    <Column gap="sm" grow={grow}>
      {disabledBecause === undefined ? null : (
        <AppText variant="caption" ink="muted" center>
          {disabledBecause}
        </AppText>
      )}
      <PaperButton
        compact
        mode={MODES[variant]}
        icon={face}
        textColor={ink}
        accessibilityLabel={props.name}
        aria-busy={busy}
        disabled={off || busy === true || settling}
        onPress={() => onPress?.()}
        style={[styles.button, styles[variant], off && variant !== 'link' && styles.off]}
        contentStyle={[styles.content, MODES[variant] === 'contained' && styles.tall]}
        labelStyle={styles.unused}
      >
        {null}
      </PaperButton>
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.control },
  // Paper puts 8 px before the icon.
  content: { flexDirection: 'column', minHeight: size.touch, padding: space.sm, paddingLeft: 0 },
  tall: { minHeight: 52 },
  unused: { display: 'none' },
  primary: { backgroundColor: color.button },
  danger: { backgroundColor: color.dangerButton },
  secondary: { backgroundColor: color.raised, borderColor: color.border },
  link: {},
  off: { backgroundColor: color.raised },
});
