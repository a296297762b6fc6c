import { hasStarted } from '@smart-home/domain/rules/jobs';
import { countOf } from '@smart-home/domain/rules/wording';
import type { Job } from '@smart-home/domain/schemas/job';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { ApplyTemplateSheet } from './ApplyTemplateSheet';
import { AssignSheet } from './AssignSheet';
import { CloseUnitsSheet } from './CloseUnitsSheet';
import type { BulkSheetProps } from './OutcomeLine';
import { ChangeDateSheet } from './ChangeDateSheet';
import { TAKE_BACKS, type TakeBack, TakeBackSheet } from './TakeBackSheet';

export type SelectionStep = 'more' | 'apply' | 'assign' | 'date' | 'close' | TakeBack;

interface Props extends BulkSheetProps {
  step: SelectionStep;
  jobs: Job[];
  onStep: (step: SelectionStep) => void;
}

/** The sheet of one action on the selected jobs, or the list of those that the bar has no room for. */
export function SelectionSheet({ step, onStep, ...sheet }: Props): ReactElement {
  switch (step) {
    case 'more':
      return <MoreActions {...sheet} onStep={onStep} />;
    case 'apply':
      return <ApplyTemplateSheet {...sheet} />;
    case 'assign':
      return <AssignSheet {...sheet} />;
    case 'date':
      return <ChangeDateSheet {...sheet} />;
    case 'close':
      return <CloseUnitsSheet {...sheet} />;
    default:
      return <TakeBackSheet action={step} {...sheet} />;
  }
}

function MoreActions({ jobs, onStep, onClose }: Omit<Props, 'step'>): ReactElement {
  const approved = jobs.filter(({ status }) => status === 'approved').length;
  const allCompleted = jobs.every(({ status }) => status === 'completed');
  const allStarted = jobs.every(hasStarted);
  const action = (step: SelectionStep, label: string, why?: string | false): ReactElement => (
    <Button
      key={step}
      guarded
      variant="secondary"
      label={label}
      disabledBecause={why || undefined}
      onPress={() => onStep(step)}
    />
  );
  return (
    <Sheet title={`${countOf(jobs.length, 'job')} selected`} onClose={onClose}>
      {approved === jobs.length
        ? action('assign', 'Assign')
        : approved > 0 && action('close', 'Close without move-in')}
      {action('date', 'Change date', allCompleted && 'Completed jobs keep their date')}
      {allStarted
        ? action(
            'delete',
            'Unassign, clear tasks or delete',
            'A job that has started is changed by opening it',
          )
        : (Object.keys(TAKE_BACKS) as TakeBack[]).map((each) => action(each, TAKE_BACKS[each].label))}
    </Sheet>
  );
}
