import { pairedDevice, ticks } from '@smart-home/domain/rules/tasks';
import type { Pairing } from '@smart-home/domain/schemas/pairing';
import type { Task, TaskOf } from '@smart-home/domain/schemas/task';
import type { TroubleshootLog } from '@smart-home/domain/schemas/troubleshoot';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { tones } from '@/constants/theme';
import { dateTime } from '@/services/format';
import { useOrganization } from '@/stores/session';

/** What the installer did on a task. `photos` are its tiles. */
export function Evidence({ task, photos }: { task: Task; photos: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      {evidenceOfType(task, photos)}
      {task.result?.text ? <AppText selectable>{task.result.text}</AppText> : null}
    </Column>
  );
}

function evidenceOfType(task: Task, photos: ReactNode): ReactElement | null {
  switch (task.type) {
    case 'checklist':
      return <Ticks task={task} />;
    case 'photo':
      return <>{photos}</>;
    case 'pairing':
      return <Pairings task={task} />;
    case 'note':
    case 'move_in':
      return null;
  }
}

function Ticks({ task }: { task: TaskOf<'checklist'> }): ReactElement[] {
  return ticks(task).map((ticked, index) => (
    <Row key={index}>
      {ticked ? (
        <Check role="img" aria-label="Ticked" size={18} color={tones.done} />
      ) : (
        <Minus role="img" aria-label="Not ticked" size={18} color={tones.waiting} />
      )}
      <AppText>{task.config.items[index]}</AppText>
    </Row>
  ));
}

function Pairings({ task }: { task: Task }): ReactElement {
  const organization = useOrganization();
  const device = pairedDevice(task);
  const others = task.pairings.filter((pairing) => pairing !== device);
  const outcome = ({ state, message }: Pairing): string =>
    message ?? (state === 'paired' ? 'Paired, then replaced' : 'No answer yet');
  return (
    <>
      {device && (
        <Notice tone="done" title={`Paired: ${device.deviceName ?? device.deviceCategory}`}>
          <AppText selectable>Serial {device.serial}</AppText>
          <AppText selectable>Device id {device.platformDeviceId}</AppText>
          {organization.platformDemo && <AppText variant="caption">Demo platform</AppText>}
        </Notice>
      )}
      {others.length > 0 && (
        <AppText variant="label" ink="muted">
          Earlier attempts
        </AppText>
      )}
      {others.map((pairing) => (
        <Column key={pairing.id} gap="xs">
          <AppText variant="caption" ink="muted">
            {pairing.serial} · {dateTime(pairing.requestedAt, organization)}
          </AppText>
          <AppText variant="caption">{outcome(pairing)}</AppText>
        </Column>
      ))}
    </>
  );
}

export function TroubleshootLogs({ logs }: { logs: TroubleshootLog[] }): ReactElement[] {
  return logs.map(({ id, outcome, stepsTried, note }) => (
    <Column key={id} gap="xs">
      <Row spread>
        <AppText variant="label" ink="muted">
          Troubleshooting
        </AppText>
        {outcome === 'resolved' ? (
          <Tag label="Resolved" tone="done" />
        ) : (
          <Tag label="Unresolved" tone="pending" />
        )}
      </Row>
      {stepsTried.map((step, index) => (
        <AppText key={index} variant="caption">
          • {step}
        </AppText>
      ))}
      {note !== '' && <AppText selectable>{note}</AppText>}
    </Column>
  ));
}
