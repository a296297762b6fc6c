import { LIMITS } from '@smart-home/domain/rules/limits';
import type { Job } from '@smart-home/domain/schemas/job';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { useOnline } from '@/hooks/useSync';
import type { SelectionStep } from './SelectionSheet';

interface Props {
  jobs: Job[];
  /** How many of them the search leaves out. */
  hidden: number;
  onStep: (step: SelectionStep) => void;
  onClear: () => void;
}

export function SelectionBar({ jobs, hidden, onStep, onClear }: Props): ReactElement {
  const tooMany =
    jobs.length > LIMITS.selectedJobs ? `Select at most ${LIMITS.selectedJobs} jobs at once` : undefined;
  const obstacle = useOnline() ? tooMany : 'Planning needs a connection';
  return (
    <Column gap="xs">
      <Row spread>
        <AppText role="status" variant="strong">
          {`${jobs.length} selected${hidden > 0 ? `, ${hidden} not shown` : ''}`}
        </AppText>
        <Button variant="link" label="Clear" name="Clear selection" onPress={onClear} />
      </Row>
      {obstacle ? (
        <AppText ink="muted">{obstacle}</AppText>
      ) : (
        <Row>
          {jobs.every(({ status }) => status === 'approved') ? (
            <Button grow variant="secondary" label="Close without move-in" onPress={() => onStep('close')} />
          ) : (
            <>
              <Button grow variant="secondary" label="Apply template" onPress={() => onStep('apply')} />
              <Button grow variant="secondary" label="Assign" onPress={() => onStep('assign')} />
            </>
          )}
          <IconButton icon={Ellipsis} label="More actions" onPress={() => onStep('more')} />
        </Row>
      )}
    </Column>
  );
}
