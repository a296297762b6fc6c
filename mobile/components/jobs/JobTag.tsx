import { isSentBack, type ListedJob } from '@smart-home/domain/rules/today';
import type { Job } from '@smart-home/domain/schemas/job';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import { JOB_STATUS, ON_HOLD, SENT_BACK, TASK_STATUS, WAITING_TO_SEND } from '@/constants/statuses';
import { useSubmitUnsent } from '@/hooks/useSync';

/** A job's status. It does not claim "Submitted" until the server has the submission. */
export function JobTag({ job }: { job: Job }): ReactElement {
  return <Tag {...(useSubmitUnsent(job.id) ? WAITING_TO_SEND : JOB_STATUS[job.status])} />;
}

/** The status, after whatever stands in the job's way. */
export function JobTags({ job }: { job: ListedJob }): ReactElement {
  return (
    <Row wrap gap="xs" style={styles.tags}>
      {job.status !== 'rejected' && isSentBack(job) && <Tag {...SENT_BACK} />}
      {job.hold && <Tag {...ON_HOLD} />}
      {job.tasksBlocked > 0 && <Tag {...TASK_STATUS.blocked} />}
      <JobTag job={job} />
    </Row>
  );
}

const styles = StyleSheet.create({ tags: { flexShrink: 1, justifyContent: 'flex-end' } });
