import { hasRole } from '@smart-home/domain/rules/roles';
import { unitName } from '@smart-home/domain/rules/wording';
import type { Job } from '@smart-home/domain/schemas/job';
import type { DeviceAlert } from '@smart-home/domain/schemas/pairing';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Layout';
import { useAction } from '@/hooks/useAction';
import { useOnline } from '@/hooks/useSync';
import { removeDevice } from '@/queries/pairings';
import { useMember } from '@/stores/session';

interface Props {
  job: Job;
  /** Its pairing's id. */
  id: string;
  name: string;
  state: DeviceAlert['state'] | 'serving';
}

const WAYS = {
  remove: {
    label: 'Remove',
    confirmLabel: 'Remove device',
    message: (unit: string) => `It leaves ${unit} on the platform. Be ready to press its button.`,
  },
  byHand: {
    label: 'Removed by hand',
    confirmLabel: 'It is out of the unit',
    message: (unit: string) =>
      `Confirm only if you have seen on the platform that it is no longer in ${unit}. The app tells the platform nothing.`,
  },
  dismiss: {
    label: 'Dismiss',
    confirmLabel: 'Dismiss alert',
    message: (unit: string) =>
      `${unit} stays without this device. To have another paired, send its task back instead.`,
  },
};
type Way = keyof typeof WAYS;

function waysFor(state: Props['state'], isManager: boolean): Way[] {
  if (state === 'taken') return isManager ? ['dismiss'] : [];
  const byHand: Way[] = isManager ? ['byHand'] : [];
  return state === 'removing' ? byHand : ['remove', ...byHand];
}

/** The ways that this member has to take a device off a unit's record. */
export function RemoveDevice({ job, id, name, state }: Props): ReactElement | null {
  const ways = waysFor(state, hasRole(useMember().role, 'manager'));
  const online = useOnline();
  const [asking, setAsking] = useState<Way>();
  const { run, busy, problem, setProblem } = useAction();
  if (ways.length === 0) return null;

  const close = (): void => {
    setAsking(undefined);
    setProblem(undefined);
  };
  return (
    <Row>
      {ways.map((way) => (
        <Button
          key={way}
          grow
          variant="secondary"
          label={WAYS[way].label}
          name={`${WAYS[way].label}: ${name}`}
          disabledBecause={online ? undefined : 'Needs a connection'}
          onPress={() => setAsking(way)}
        />
      ))}
      {asking && (
        <ConfirmSheet
          danger
          title={name}
          message={WAYS[asking].message(unitName(job.unitLabel))}
          confirmLabel={WAYS[asking].confirmLabel}
          busy={busy}
          problem={problem}
          onConfirm={() => run(() => removeDevice(job.id, id, asking !== 'remove').then(close))}
          onClose={close}
        />
      )}
    </Row>
  );
}
