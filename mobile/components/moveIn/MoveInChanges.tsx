import { hasRole } from '@smart-home/domain/rules/roles';
import type { Job } from '@smart-home/domain/schemas/job';
import type { MoveIn, MoveInStatus } from '@smart-home/domain/schemas/moveIn';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import { useOnline } from '@/hooks/useSync';
import { useMoveIn, withdrawMoveIn } from '@/queries/moveIns';
import { useMember } from '@/stores/session';
import { CheckedSheet } from './CheckedSheet';
import { CorrectionSheet } from './CorrectionSheet';
import { ResidentFacts } from './ResidentFacts';

type Asking = 'correct' | 'withdraw' | NonNullable<MoveIn['change']>;

/** For a move-in that is waiting or done: what the platform last said, and the ways to change it. */
export function MoveInChanges({ job, status }: { job: Job; status: MoveInStatus }): ReactElement {
  const moveIn = useMoveIn(job, status);
  const isManager = hasRole(useMember().role, 'manager');
  const online = useOnline();
  const [asking, setAsking] = useState<Asking>();
  const close = (): void => setAsking(undefined);
  const { change } = status;

  const offer = (label: string, what: Asking): ReactElement => (
    <Button grow guarded variant="secondary" label={label} onPress={() => setAsking(what)} />
  );
  const mayChange = online && moveIn !== undefined && (isManager || moveIn.unsent);
  return (
    <>
      <PlatformWord status={status} refusal={moveIn?.message} />
      {mayChange ? (
        <Row>
          {change ? offer('I checked by hand', change) : offer('Correct', 'correct')}
          {change !== 'withdrawal' && offer('Withdraw', 'withdraw')}
        </Row>
      ) : (
        !change && (
          <AppText variant="caption" ink="muted" center>
            {online ? 'If a detail is wrong, a manager can correct or withdraw it.' : 'Connect to change it.'}
          </AppText>
        )
      )}
      {moveIn && asking === 'correct' && <CorrectionSheet moveIn={moveIn} onClose={close} />}
      {moveIn && asking === 'withdraw' && <WithdrawSheet job={job} moveIn={moveIn} onClose={close} />}
      {moveIn && change && asking === change && <CheckedSheet {...{ job, moveIn, change }} onClose={close} />}
    </>
  );
}

function PlatformWord({
  status,
  refusal,
}: {
  status: MoveInStatus;
  refusal?: string | null;
}): ReactElement | null {
  const { state, change, message } = status;
  if (change)
    return <Notice role="status" tone="pending" title={`The ${change} is not made yet`} message={message} />;
  if (!message) return null;
  if (state === 'pending') return <Notice tone="pending" title="Last try" message={message} />;
  return <Notice role="alert" tone="failed" title={message} message={refusal === message ? null : refusal} />;
}

function WithdrawSheet({
  job,
  moveIn,
  onClose,
}: {
  job: Job;
  moveIn: MoveIn;
  onClose: () => void;
}): ReactElement {
  const { run, busy, problem } = useAction();
  return (
    <ConfirmSheet
      danger
      title="Withdraw this move-in?"
      message={
        moveIn.unsent
          ? 'It has not reached the platform, and will not be sent.'
          : 'The resident loses control of the unit’s devices, and the unit waits for a move-in again.'
      }
      confirmLabel="Withdraw move-in"
      busy={busy}
      problem={problem}
      onConfirm={() => run(() => withdrawMoveIn(moveIn).then(onClose))}
      onClose={onClose}
    >
      <ResidentFacts job={job} resident={moveIn} />
    </ConfirmSheet>
  );
}
