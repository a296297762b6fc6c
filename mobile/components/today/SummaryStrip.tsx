import { openTasks } from '@smart-home/domain/rules/jobs';
import { isSentBack, type TodayJobs } from '@smart-home/domain/rules/today';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Ground } from '@/components/ui/Ground';
import { color, radius, space } from '@/constants/theme';

export function SummaryStrip({ today, attention }: TodayJobs): ReactElement {
  const figures = {
    Jobs: today.length,
    'Tasks left': today.reduce((sum, job) => sum + openTasks(job).length, 0),
    'Sent back': [...today, ...attention].filter(isSentBack).length,
  };
  return (
    <Ground value="blue">
      <View style={styles.strip}>
        {Object.entries(figures).map(([label, figure], index) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${figure}`}
            style={[styles.figure, index > 0 && styles.divided]}
          >
            <AppText variant="page">{figure}</AppText>
            <AppText variant="caption" ink="muted" center>
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Ground>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    paddingVertical: space.md,
    borderRadius: radius.sheet,
    backgroundColor: color.blue,
  },
  figure: { flex: 1, alignItems: 'center' },
  divided: { borderLeftWidth: 1, borderLeftColor: color.glass },
});
