import { lacksInstaller } from '@smart-home/domain/rules/review';
import { unitName } from '@smart-home/domain/rules/wording';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { Touch } from '@/components/ui/Touch';
import { color, grounds, size, space } from '@/constants/theme';
import { useOpenJob } from '@/hooks/useSync';
import { outcomeOf } from './outcome';
import { UndoApproval } from './UndoApproval';

interface Props {
  jobId: string;
  onOpen: (jobId: string) => void;
}

/** The line that leads back to the unit that was decided last. */
export const LastUnit = memo(function LastUnit({ jobId, onOpen }: Props): ReactElement | null {
  const { job } = useOpenJob(jobId);
  if (!job) return null;
  const outcome = outcomeOf(job);
  const untaken = job.status === 'rejected' && lacksInstaller(job) ? ', with no installer' : '';
  return (
    <Row role="status" style={styles.line}>
      <Touch onPress={() => onOpen(job.id)} style={styles.back}>
        <ChevronLeft aria-hidden size={18} color={grounds.dark.muted} />
        <AppText variant="strong" tone={outcome?.tone}>
          {`${unitName(job.unitLabel)} ${outcome?.verb ?? 'is back for review'}${untaken}`}
        </AppText>
      </Touch>
      <UndoApproval job={job} label="Undo" />
    </Row>
  );
});

const styles = StyleSheet.create({
  line: { paddingRight: space.sm, backgroundColor: color.card },
  back: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
  },
});
