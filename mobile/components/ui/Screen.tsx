import type { Href } from 'expo-router';
import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InstallHint } from '@/components/shell/InstallHint';
import { TopBar } from '@/components/shell/TopBar';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { color, size, space } from '@/constants/theme';

interface PaneProps {
  children: ReactNode;
  /** Pinned within thumb reach, above the keyboard. */
  footer?: ReactNode;
  /** False when the child scrolls by itself, as a CardList does. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
}

interface ScreenProps {
  title: string;
  /** Shows Back in place of the menu. This is where it leads when the screen was opened by a link. */
  back?: Href;
  children: ReactNode;
}

/** The header and the offline banner, above one or more Panes. */
export function Frame({ title, back, children }: ScreenProps): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <TopBar title={title} back={back} />
      <OfflineBanner />
      {!back && <InstallHint />}
      <View role="main" style={styles.fill}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Content at a readable width, with its pinned footer. */
export function Pane({ children, footer, scroll = true, scrollRef }: PaneProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.fill}>
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.readable,
            styles.content,
            !footer && { paddingBottom: space.lg + bottom },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.readable, styles.fill]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottom }]}>
          <View style={[styles.readable, styles.buttons]}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

/** A Frame with one Pane: what most screens are. */
export function Screen({ title, back, ...pane }: ScreenProps & PaneProps): ReactElement {
  return (
    <Frame title={title} back={back}>
      <Pane {...pane} />
    </Frame>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: color.canvas },
  fill: { flex: 1 },
  readable: { width: '100%', maxWidth: size.content, alignSelf: 'center' },
  content: { gap: space.md, padding: space.lg },
  footer: { borderTopWidth: 1, borderTopColor: color.border, backgroundColor: color.card },
  buttons: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
