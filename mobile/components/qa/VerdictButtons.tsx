import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touch } from '@/components/ui/Touch';
import { grounds, radius, size, tint, tones } from '@/constants/theme';
import type { Mark } from '@/stores/marks';

const CHOICES = [
  { verdict: 'approved', label: 'Approve', Icon: Check, tone: 'done' },
  { verdict: 'rejected', label: 'Reject', Icon: X, tone: 'failed' },
] as const;

interface Props {
  title: string;
  value: Mark['verdict'] | undefined;
  onChange: (verdict: Mark['verdict']) => void;
}

/** Approve and Reject, narrow enough to share a line with the task's title. */
export function VerdictButtons({ title, value, onChange }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label={`Verdict on ${title}`} style={styles.pair}>
      {CHOICES.map(({ verdict, label, Icon, tone }) => {
        const chosen = verdict === value;
        return (
          <Touch
            key={verdict}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(verdict)}
            style={[
              styles.choice,
              chosen && { borderColor: tones[tone], backgroundColor: tint(tones[tone]) },
            ]}
          >
            <Icon aria-hidden size={18} color={chosen ? tones[tone] : grounds.dark.muted} />
            <AppText variant="badge" tone={chosen ? tone : undefined}>
              {label}
            </AppText>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
  choice: {
    minWidth: 60,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
});
