import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { color, radius, size, space } from '@/constants/theme';
import { AppText } from './AppText';
import { useGround } from './Ground';
import { Column } from './Layout';
import { Touch } from './Touch';

const DOUBLE_TAP_MS = 400;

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
  return (
    <Column gap="sm" grow={grow}>
      {disabledBecause === undefined ? null : (
        <AppText variant="caption" ink="muted" center>
          {disabledBecause}
        </AppText>
      )}
      <Touch
        aria-label={props.name}
        aria-busy={busy}
        disabled={off || busy === true || settling}
        onPress={() => onPress?.()}
        style={[styles.button, styles[variant], off && variant !== 'link' && styles.off]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={ink} />
        ) : (
          Icon && <Icon aria-hidden size={18} color={ink} />
        )}
        <AppText variant={variant === 'primary' ? 'title' : 'strong'} center style={{ color: ink }}>
          {label}
        </AppText>
      </Touch>
    </Column>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  primary: { minHeight: 52, backgroundColor: color.button },
  danger: { minHeight: 52, backgroundColor: color.dangerButton },
  secondary: { backgroundColor: color.raised, borderWidth: 1, borderColor: color.border },
  link: {},
  off: { backgroundColor: color.raised },
});
