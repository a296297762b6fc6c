import { isMoveIn } from '@smart-home/domain/rules/taskTypes';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import Calendar from 'lucide-react-native/icons/calendar';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { Facts } from '@/components/ui/Facts';
import { useToday } from '@/hooks/useSync';
import { fullDate, nearDate } from '@/services/format';
import { useMember } from '@/stores/session';

export function JobFacts({ job }: { job: JobDetail }): ReactElement {
  const today = useToday();
  const mine = useMember().id === job.assigneeId;
  return (
    <Facts
      facts={[
        { icon: MapPin, label: 'Address', value: `${job.addressLine}, ${job.city}` },
        {
          icon: Calendar,
          label: 'Scheduled',
          value: job.scheduledDate ? nearDate(job.scheduledDate, today) : 'Not yet',
        },
        { icon: UserRound, label: 'Installer', value: mine ? null : (job.assigneeName ?? 'Nobody yet') },
        { icon: KeyRound, label: 'Move-in', value: moveInStatus(job) },
      ]}
    />
  );
}

function moveInStatus({ moveIn, status, tasks }: JobDetail): string {
  const moveIns = tasks.filter(isMoveIn);
  if (moveIns.length > 0 && moveIns.every(({ waiver }) => waiver)) return 'Waived';
  if (moveIn?.change || moveIn?.state === 'pending') return 'Waiting for the platform';
  if (moveIn?.state === 'done') return `Moved in, ${fullDate(moveIn.moveInDate)}`;
  if (moveIn) return moveIn.withdrawn ? 'Withdrawn' : 'Refused by the platform';
  if (moveIns.length === 0) return 'Not part of this job';
  return status === 'approved' ? 'Ready' : 'After QA approval';
}
