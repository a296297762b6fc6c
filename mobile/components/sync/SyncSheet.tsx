import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice, Problem } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useSaveState } from '@/hooks/useSync';
import { type QueuedEdit, isWaiting } from '@/services/sync/state';
import { syncNow, memberSync } from '@/services/edits';
import { useSyncStore } from '@/stores/sync';
import { SetAsideCard } from './SetAsideCard';
import type { Discarding } from './SetAsideTask';
import { WaitingCard } from './WaitingCard';
import { distinct, KEEP_OPEN, STORAGE_FULL } from './wording';

function byJob(queue: QueuedEdit[]): { first: QueuedEdit; all: QueuedEdit[] }[] {
  return distinct(queue.map(({ jobId }) => jobId)).flatMap((jobId) => {
    const all = queue.filter((queued) => queued.jobId === jobId);
    return all[0] ? { first: all[0], all } : [];
  });
}

/** What is only on this phone, and why. */
export function SyncSheet({ onClose }: { onClose: () => void }): ReactElement {
  const queue = useSyncStore((state) => state.queue);
  const unsaved = useSaveState() === 'failed';
  const [discarding, setDiscarding] = useState<Discarding>();
  const [syncing, setSyncing] = useState(false);

  if (discarding) {
    return (
      <ConfirmSheet
        danger
        title={`Discard the work on ${discarding.name}?`}
        message="The ticks, text and photos that were set aside are deleted from this phone. The server has no copy of them."
        confirmLabel="Discard for good"
        cancelLabel="Keep it"
        onClose={() => setDiscarding(undefined)}
        onConfirm={() => {
          memberSync().discard(discarding.jobId, discarding.part);
          setDiscarding(undefined);
        }}
      />
    );
  }

  const sync = (): void => {
    setSyncing(true);
    void memberSync().sendAll();
    void syncNow().then(() => setSyncing(false));
  };
  const footer = <Button variant="secondary" label="Sync now" busy={syncing} onPress={sync} />;
  return (
    <Sheet title="Sync" onClose={onClose} footer={footer}>
      <Problem message={unsaved ? STORAGE_FULL : undefined} />
      {byJob(queue.filter(({ setAside }) => setAside)).map(({ first, all }) => (
        <SetAsideCard key={first.jobId} first={first} edits={all} onDiscard={setDiscarding} />
      ))}
      {queue.some(isWaiting) && (
        <Notice tone="pending" title={KEEP_OPEN} message="A phone stops sending soon after it is locked." />
      )}
      {byJob(queue.filter(isWaiting)).map(({ first, all }) => (
        <WaitingCard key={first.jobId} first={first} edits={all} />
      ))}
      {queue.length === 0 && (
        <EmptyState icon={CloudCheck} tone="done" title="Synced" message="The server has all your work." />
      )}
    </Sheet>
  );
}
