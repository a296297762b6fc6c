import { unitName } from '@smart-home/domain/rules/wording';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { GoneJob } from '@/hooks/useSync';
import { useSyncStore } from '@/stores/sync';
import { SyncSheet } from './SyncSheet';

/** Stands in for a job that was reassigned or deleted. */
export function JobGone({ jobId, unitLabel, cause }: GoneJob): ReactElement {
  const kept = useSyncStore(({ queue }) => queue.find((queued) => queued.jobId === jobId));
  const [showing, setShowing] = useState(false);
  const label = unitLabel ?? kept?.unitLabel;
  // A job that this phone never held was not taken from anyone.
  const title = label
    ? `${unitName(label)} was ${cause}`
    : { reassigned: 'Not allowed', deleted: 'This job does not exist' }[cause];
  const why = {
    reassigned: label
      ? 'It is no longer assigned to you. Ask a manager if you need it back.'
      : 'This job is not assigned to you.',
    deleted: label ? 'A manager removed it from its project.' : 'A manager may have deleted it.',
  }[cause];
  return (
    <EmptyState
      icon={DoorClosed}
      tone="pending"
      title={title}
      message={kept ? `${why} Your unsent work is kept on this phone.` : why}
    >
      {kept && <Button variant="secondary" label="See the kept work" onPress={() => setShowing(true)} />}
      {showing && <SyncSheet onClose={() => setShowing(false)} />}
    </EmptyState>
  );
}
