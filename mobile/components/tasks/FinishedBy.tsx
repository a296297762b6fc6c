import type { Task } from '@smart-home/domain/schemas/task';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { dateTime } from '@/services/format';
import { useOrganization } from '@/stores/session';

export function FinishedBy({ task }: { task: Task }): ReactElement | null {
  const organization = useOrganization();
  if (task.completedAt === null) return null;
  return (
    <AppText variant="caption" ink="muted">
      {task.waiver ? 'Waived' : 'Finished'} by {task.completedByName} ·{' '}
      {dateTime(task.completedAt, organization)}
    </AppText>
  );
}
