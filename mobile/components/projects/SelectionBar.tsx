import { LIMITS } from '@smart-home/domain/rules/limits';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { useOnline } from '@/hooks/useSync';

interface Props {
  count: number;
  onApply: () => void;
  onAssign: () => void;
  onClear: () => void;
}

export function SelectionBar({ count, onApply, onAssign, onClear }: Props): ReactElement {
  const tooMany =
    count > LIMITS.selectedJobs ? `Select at most ${LIMITS.selectedJobs} jobs at once` : undefined;
  const obstacle = useOnline() ? tooMany : 'Planning needs a connection';
  return (
    <Column gap="xs">
      <Row spread>
        <AppText role="status" variant="strong">
          {count} selected
        </AppText>
        <Button variant="link" label="Clear" name="Clear selection" onPress={onClear} />
      </Row>
      {obstacle ? (
        <AppText ink="muted">{obstacle}</AppText>
      ) : (
        <Row>
          <Button grow variant="secondary" label="Apply template" onPress={onApply} />
          <Button grow variant="secondary" label="Assign" onPress={onAssign} />
        </Row>
      )}
    </Column>
  );
}
