import { unitName } from '@smart-home/domain/rules/wording';
import type { Job, JobDetail } from '@smart-home/domain/schemas/job';
import type { Resident } from '@smart-home/domain/schemas/moveIn';
import Calendar from 'lucide-react-native/icons/calendar';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { Facts } from '@/components/ui/Facts';
import { fullDate } from '@/services/format';

/** Who moves in where. Offline there is no resident to show, because the phone does not keep one. */
export function ResidentFacts({
  job,
  resident,
}: {
  job: Job & Partial<Pick<JobDetail, 'moveIn'>>;
  resident: Resident | undefined;
}): ReactElement {
  const date = resident?.moveInDate ?? job.moveIn?.moveInDate;
  const name = resident?.firstName ? `${resident.firstName} ${resident.lastName}` : 'Details erased';
  return (
    <Facts
      facts={[
        { icon: User, label: 'Resident', value: resident && name },
        { icon: DoorOpen, label: 'Unit', value: `${unitName(job.unitLabel)}, ${job.propertyName}` },
        { icon: Calendar, label: 'Moves in', value: date && fullDate(date) },
        { icon: Mail, label: 'Email', value: resident?.email },
        { icon: Phone, label: 'Phone', value: resident?.phone },
      ]}
    />
  );
}
