import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { Ground } from '@/components/ui/Ground';
import { Column } from '@/components/ui/Layout';
import { color, radius, space } from '@/constants/theme';

interface Props {
  title: string;
  subtitle?: string;
  children: ReactNode;
  /** Links under the card. */
  below?: ReactNode;
}

/** The white card on blue that every signed-out screen uses. */
export function AuthCard({ title, subtitle, children, below }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen}>
      <View style={[styles.circle, styles.upper]} />
      <View style={[styles.circle, styles.lower]} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingTop: top + space.xl, paddingBottom: bottom + space.xl },
        ]}
      >
        <Ground value="blue">
          <Column style={styles.brand}>
            <LinearGradient colors={[color.glass, color.faintGlass]} style={styles.tile}>
              <Image accessibilityLabel="" source={require('@/assets/mark.png')} style={styles.mark} />
            </LinearGradient>
            <AppText variant="page" center>
              Smart Home Installation
            </AppText>
          </Column>
          <Ground value="light">
            <Column gap="lg" style={styles.card}>
              <Column gap="xs">
                <AppText role="heading" aria-level={1} variant="page">
                  {title}
                </AppText>
                {subtitle ? <AppText ink="muted">{subtitle}</AppText> : null}
              </Column>
              {children}
            </Column>
          </Ground>
          {below}
        </Ground>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: color.blue },
  circle: { position: 'absolute', borderRadius: radius.pill, backgroundColor: color.faintGlass },
  upper: { top: -80, right: -80, width: 240, height: 240 },
  lower: { bottom: -40, left: -40, width: 160, height: 160 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
  },
  brand: { alignItems: 'center', marginBottom: space.sm },
  tile: { borderWidth: 1, borderColor: color.glass, borderRadius: space.xl },
  mark: { width: 80, height: 80 },
  card: { padding: space.xl, borderRadius: radius.signIn, backgroundColor: color.white },
});
