import { openTasks } from '@smart-home/domain/rules/jobs';
import { hasRole } from '@smart-home/domain/rules/roles';
import { sendBackRefusal } from '@smart-home/domain/rules/sendBack';
import { isMoveIn } from '@smart-home/domain/rules/taskTypes';
import { waiveRefusal } from '@smart-home/domain/rules/waive';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Task } from '@smart-home/domain/schemas/task';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { color, radius } from '@/constants/theme';
import { useMember } from '@/stores/session';
import type { Ruling } from './kinds';
import { RulingSheet } from './RulingSheet';

interface Props {
  job: JobDetail;
  task: Task;
  /** In a list, it joins the task's row above it, so that it is not taken for the next one's. */
  underRow?: boolean;
}

/** What a manager can do about one task of an open job. It draws nothing for an installer. */
export function Rulings({ job, task, underRow }: Props): ReactElement | null {
  const { role } = useMember();
  const [ruling, setRuling] = useState<Ruling>();
  if (!hasRole(role, 'manager')) return null;

  const offer = (label: string, kind: Ruling['kind']): ReactElement => (
    <Button
      key={kind}
      grow
      variant={underRow ? 'link' : 'secondary'}
      label={label}
      name={`${label}: ${task.title}`}
      onPress={() => {
        const isLastOpen = kind === 'waive' && openTasks(job).length === 1;
        setRuling({ kind, job, tasks: [task], isLastOpen });
      }}
    />
  );
  const offers = [
    !waiveRefusal(job, task) && offer('Waive', isMoveIn(task) ? 'waiveMoveIn' : 'waive'),
    !sendBackRefusal(job, task) && offer('Send back', isMoveIn(task) ? 'reopenMoveIn' : 'sendBack'),
    task.redoRequest && offer('Decline', 'decline'),
  ].filter(Boolean);
  return (
    <>
      {offers.length > 0 && <Row style={underRow && styles.tray}>{offers}</Row>}
      {ruling && <RulingSheet ruling={ruling} onClose={() => setRuling(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  tray: {
    zIndex: -1,
    marginTop: -radius.card,
    paddingTop: radius.card,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: color.raised,
  },
});
