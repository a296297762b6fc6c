import { unitName } from '@smart-home/domain/rules/wording';
import type { JobDetail } from '@smart-home/domain/schemas/job';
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
  job: JobDetail;
  resident: Resident | undefined;
}): ReactElement {
  const date = resident?.moveInDate ?? job.moveIn?.moveInDate;
  return (
    <Facts
      facts={[
        { icon: User, label: 'Resident', value: resident && `${resident.firstName} ${resident.lastName}` },
        { icon: DoorOpen, label: 'Unit', value: `${unitName(job.unitLabel)}, ${job.propertyName}` },
        { icon: Mail, label: 'Email', value: resident?.email },
        { icon: Phone, label: 'Phone', value: resident?.phone },
        { icon: Calendar, label: 'Moves in', value: date && fullDate(date) },
      ]}
    />
  );
}
