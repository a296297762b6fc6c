import { unitName } from '@smart-home/domain/rules/wording';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Hairline, Row } from '@/components/ui/Layout';
import { ProgressLine } from '@/components/ui/ProgressLine';
import { Tag } from '@/components/ui/Tag';
import { useOnline } from '@/hooks/useSync';
import { photoIdOf, type QueuedEdit } from '@/services/sync/state';
import { useSyncStore } from '@/stores/sync';
import { workLines } from './wording';
import { WorkSummary } from './WorkContent';

/** One job's edits that are still to be sent. */
export function WaitingCard({ first, edits }: { first: QueuedEdit; edits: QueuedEdit[] }): ReactElement {
  const online = useOnline();
  const stalled = useSyncStore((state) => state.stalled[first.jobId]);
  const upload = useSyncStore((state) => state.upload);
  const percent = upload && upload.photoId === photoIdOf(first) ? upload.percent : undefined;

  function progress(): string {
    if (percent === 100) return 'Waiting for the server to confirm a photo…';
    if (percent !== undefined) return `Sending a photo: ${percent}%`;
    if (!online) return 'Waiting for a connection';
    if (upload && photoIdOf(first)) return 'Next in line: photos go one at a time';
    return stalled ? `Will try again shortly. ${stalled}` : 'Sending…';
  }

  return (
    <Card>
      <Row spread>
        <AppText variant="title">{unitName(first.unitLabel)}</AppText>
        <Tag tone="pending" label={`${edits.length} waiting`} />
      </Row>
      <AppText ink="muted">{progress()}</AppText>
      {percent !== undefined && <ProgressLine done={percent} total={100} />}
      <Hairline />
      {workLines(edits).map((line) => (
        <WorkSummary key={line.part} line={line} />
      ))}
    </Card>
  );
}
