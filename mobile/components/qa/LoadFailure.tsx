import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import type { Gap } from './useEvidence';

const PARTS: Record<Gap['part'], string> = {
  photos: 'Some photos did not load.',
  before: 'The evidence from before the rework did not load.',
};

interface Props {
  gaps: (Gap | undefined)[];
  onRetry: () => void;
}

export function LoadFailure({ gaps, onRetry }: Props): ReactElement | null {
  const parts = new Set(gaps.flatMap((gap) => (gap?.failed ? PARTS[gap.part] : [])));
  if (parts.size === 0) return null;
  return (
    <Notice role="alert" tone="failed">
      <Row>
        <Column grow>
          <AppText>{[...parts].join(' ')}</AppText>
        </Column>
        <Button variant="secondary" label="Retry" onPress={onRetry} />
      </Row>
    </Notice>
  );
}
