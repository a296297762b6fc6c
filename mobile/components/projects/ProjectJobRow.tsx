import { needsInstaller } from '@smart-home/domain/rules/assigning';
import { unitName } from '@smart-home/domain/rules/wording';
import type { Job } from '@smart-home/domain/schemas/job';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { taskCount } from '@/components/jobs/JobCard';
import { AppText } from '@/components/ui/AppText';
import { CheckMark } from '@/components/ui/CheckRow';
import { Column, Row } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import { Touch } from '@/components/ui/Touch';
import type { StatusLook } from '@/constants/statuses';
import { color, grounds, radius, space } from '@/constants/theme';
import { nearDate } from '@/services/format';

interface Props {
  job: Job;
  today: string;
  selected: boolean;
  onSelect: (jobs: Job[], on: boolean) => void;
}

function tagsOf(job: Job): StatusLook[] {
  // Its group already says so of an unassigned job.
  const lacksInstaller = job.status !== 'unassigned' && needsInstaller(job);
  return [
    job.hold && 'On hold',
    job.tasksBlocked > 0 && 'Blocked',
    job.needsReassigning ? 'Needs reassigning' : lacksInstaller && 'Needs an installer',
  ].flatMap((label) => (label ? { label, tone: 'pending' } : []));
}

export const ProjectJobRow = memo(function ProjectJobRow({
  job,
  today,
  selected,
  onSelect,
}: Props): ReactElement {
  const unit = unitName(job.unitLabel);
  const when = job.scheduledDate ? nearDate(job.scheduledDate, today) : job.assigneeName && 'No date';
  const plan = [job.assigneeName, when].filter(Boolean);
  const tags = tagsOf(job);
  return (
    <View style={[styles.row, selected && styles.selected]}>
      <Touch
        role="checkbox"
        aria-label={`Select ${unit}`}
        aria-checked={selected}
        onPress={() => onSelect([job], !selected)}
        style={styles.box}
      >
        <CheckMark checked={selected} />
      </Touch>
      <Touch onPress={() => router.navigate(`/projects/${job.projectId}/jobs/${job.id}`)} style={styles.open}>
        <Column grow gap="xs">
          <Row spread wrap style={styles.line}>
            <AppText variant="strong">{unit}</AppText>
            <AppText variant="caption" ink="muted">
              {taskCount(job)}
            </AppText>
          </Row>
          {(plan.length > 0 || tags.length > 0) && (
            <Row wrap style={styles.line}>
              <AppText variant="caption" ink="muted" style={styles.plan}>
                {plan.join(' · ')}
              </AppText>
              {tags.map((tag) => (
                <Tag key={tag.label} {...tag} />
              ))}
            </Row>
          )}
        </Column>
        <ChevronRight aria-hidden size={18} color={grounds.dark.muted} />
      </Touch>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: color.border,
    borderRadius: radius.card,
    backgroundColor: color.card,
  },
  selected: { borderColor: color.button, backgroundColor: color.raised },
  box: { justifyContent: 'center', paddingLeft: space.md - 1, paddingRight: space.md },
  open: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    paddingRight: space.sm,
  },
  plan: { flexGrow: 1 },
  line: { rowGap: space.xs },
});
