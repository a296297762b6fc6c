import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, radius, space } from '@/constants/theme';
import { useWide } from '@/hooks/useWide';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Overlay } from './Overlay';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons that stay in view while the rest scrolls. */
  footer?: ReactNode;
  /** Holds typed text, so a stray tap outside does not close it. */
  dirty?: boolean;
}

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet({ title, onClose, children, footer, dirty = false }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const wide = useWide();
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, wide && styles.centered]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={dirty}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.sheet,
            wide && styles.floating,
            { marginTop: insets.top + space.xl, paddingBottom: insets.bottom },
          ]}
        >
          <Row spread style={styles.bar}>
            <AppText role="heading" aria-level={2} variant="header">
              {title}
            </AppText>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </Row>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: color.scrim },
  centered: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: color.canvas,
  },
  floating: { marginBottom: space.xl, borderRadius: radius.sheet, borderWidth: 1, borderColor: color.border },
  bar: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: color.border,
    backgroundColor: color.card,
  },
  body: { gap: space.md, padding: space.lg },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
});
