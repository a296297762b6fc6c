import { Refusal } from '@smart-home/domain/rules/refusal';
import { useCallback, useRef, useState } from 'react';
import { messageOf } from '@/services/format';
import { buzz } from '@/services/haptics';

export interface Action {
  /** Never rejects. A tap while the last one is under way is ignored. */
  run: (action: () => Promise<unknown> | void) => Promise<void>;
  busy: boolean;
  /** Why the last run failed, until the next one. */
  problem: string | undefined;
  setProblem: (problem: string | undefined) => void;
}

/** The pending and error state of whatever a tap starts: an edit on the phone or a call to the server. */
export function useAction({ allowOverlap = false } = {}): Action {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  // A ref, because a second tap can come before the next render.
  const running = useRef(false);
  const run = useCallback<Action['run']>(
    async (action) => {
      if (running.current && !allowOverlap) return;
      setProblem(undefined);
      try {
        const pending = action();
        // An edit on the phone is already done, and is never shown as busy.
        if (!pending) return;
        running.current = true;
        setBusy(true);
        await pending;
      } catch (error) {
        if (error instanceof Refusal) buzz('error');
        setProblem(messageOf(error));
      }
      running.current = false;
      setBusy(false);
    },
    [allowOverlap],
  );
  return { run, busy, problem, setProblem };
}
