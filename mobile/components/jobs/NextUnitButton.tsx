import { nextUnit } from '@smart-home/domain/rules/today';
import { unitName } from '@smart-home/domain/rules/wording';
import type { Job, JobDetail } from '@smart-home/domain/schemas/job';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useMyJobs, useToday } from '@/hooks/useSync';
import { openSection } from '@/services/navigation';
import { useMember } from '@/stores/session';

/** Where a member goes after a unit of their own. */
export function useNextUnit(after: Job): JobDetail | undefined {
  const next = nextUnit(useMyJobs(), useToday(), after.id);
  return useMember().id === after.assigneeId ? next : undefined;
}

export function NextUnitButton({ next }: { next: Job }): ReactElement {
  return (
    <Button
      guarded
      icon={ArrowRight}
      label={`Next: ${unitName(next.unitLabel)}`}
      onPress={() => openSection(`/jobs/${next.id}`)}
    />
  );
}
