import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

/** What a bulk action did, and what it left alone. */
export interface Outcome {
  done: string;
  skipped?: number;
}

export interface BulkSheetProps {
  onDone: (outcome: Outcome) => void;
  onClose: () => void;
}

export function OutcomeLine({ done, skipped }: Outcome): ReactElement {
  const skips = skipped ? `${skipped} jobs skipped` : '';
  useAnnouncement(`${done}. ${skips}`);
  return (
    <Row role="alert" spread wrap>
      <AppText variant="label" tone="done">
        {done}
      </AppText>
      {skips ? (
        <AppText variant="label" tone="pending">
          {skips}
        </AppText>
      ) : null}
    </Row>
  );
}
