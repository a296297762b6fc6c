import type { Job } from '@smart-home/domain/schemas/job';
import type { MoveIn } from '@smart-home/domain/schemas/moveIn';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { reportChecked } from '@/queries/moveIns';
import { ResidentFacts } from './ResidentFacts';

const WORDS = {
  correction: { question: 'Does the platform have this resident, as shown here?', yes: 'Yes, it has them' },
  withdrawal: { question: 'Is this resident out of the unit on the platform?', yes: 'Yes, they are out' },
};

interface Props {
  job: Job;
  moveIn: MoveIn;
  change: keyof typeof WORDS;
  onClose: () => void;
}

/** Takes a manager's word on a change that the platform cannot make, or has not answered. */
export function CheckedSheet({ job, moveIn, change, onClose }: Props): ReactElement {
  const { run, busy, problem } = useAction();
  const report = (made: boolean) => () => run(() => reportChecked(moveIn, { change, made }).then(onClose));
  const footer = (
    <>
      <Problem message={problem} />
      <Button guarded label={WORDS[change].yes} busy={busy} onPress={report(true)} />
      <Button
        guarded
        variant="secondary"
        label={`No, drop the ${change}`}
        disabled={busy}
        onPress={report(false)}
      />
    </>
  );
  return (
    <Sheet title="Checked by hand" footer={footer} onClose={onClose}>
      <AppText>{WORDS[change].question} Look there first: the app takes your word for it.</AppText>
      <ResidentFacts job={job} resident={change === 'correction' ? (moveIn.correction ?? moveIn) : moveIn} />
    </Sheet>
  );
}
