import { useCallback, useState } from 'react';
import { messageOf } from '@/services/format';
import { buzz } from '@/services/haptics';

interface Attempt {
  /** Why the last attempt was refused, until the next one. */
  problem: string | undefined;
  attempt: (action: () => void) => void;
}

/** Runs local edits, which either show at once or are refused by a rule. */
export function useAttempt(): Attempt {
  const [problem, setProblem] = useState<string>();
  const attempt = useCallback((action: () => void) => {
    try {
      action();
      setProblem(undefined);
    } catch (error) {
      buzz('error');
      setProblem(messageOf(error));
    }
  }, []);
  return { problem, attempt };
}
