import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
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
  const message = [...parts].join(' ');
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Notice role="alert" tone="failed">
      <Row>
        <Column grow>
          <AppText>{message}</AppText>
        </Column>
        <Button variant="secondary" label="Retry" onPress={onRetry} />
      </Row>
    </Notice>
  );
}
