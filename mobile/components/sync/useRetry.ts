import { useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { memberSync } from '@/services/edits';
import type { Recovery } from '@/services/sync/recovery';

interface Retry {
  retry: (only?: Parameters<Recovery['retry']>[1]) => void;
  busy: boolean;
  problem: string | undefined;
  /** Seen only if some work is still set aside, since the card goes with the last of it. */
  note: string | undefined;
}

export function useRetry(jobId: string): Retry {
  const { run, busy, problem } = useAction();
  const [note, setNote] = useState<string>();
  const retry: Retry['retry'] = (only) =>
    void run(async () => {
      setNote(undefined);
      const sent = await memberSync().retry(jobId, only);
      if (sent === 0) throw new Error('This work was not sent, for the reasons above');
      setNote('The rest is on its way. What is left here was not sent.');
    });
  return { retry, busy, problem, note };
}
