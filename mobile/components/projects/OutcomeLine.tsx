import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';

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
  return (
    <Row role="alert" spread wrap>
      <AppText variant="label" tone="done">
        {done}
      </AppText>
      {skipped ? <AppText variant="label" tone="pending">{`${skipped} jobs skipped`}</AppText> : null}
    </Row>
  );
}
