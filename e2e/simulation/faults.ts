export interface Fault {
  /** Each `from` must occur in its file exactly once. */
  changes: [file: string, from: string, to: string][];
  /** What the referee must say. Any other failure does not count as catching it. */
  verdict: RegExp;
}

const PHONE = 'mobile/services/sync';
const TASK_EDIT = 'domain/src/edits/task.ts';

/** Faults that the simulation must catch. */
export const FAULTS: Record<string, Fault> = {
  'The cache does not give way to edits': {
    changes: [[`${PHONE}/disk.ts`, 'if (!(await cache?.giveWay())) throw error;', 'throw error;']],
    verdict: /^Lost/,
  },
  'A proxy’s 200 acknowledges an edit': {
    changes: [
      [`${PHONE}/transport.ts`, 'const isOurs = Number(serverTime) > 0;', 'const isOurs = true;'],
      [`${PHONE}/sender.ts`, 'if (job === null) return', 'if (!job?.id) return'],
    ],
    verdict: /^Lost/,
  },
  'A pairing supersedes typed text': {
    changes: [[TASK_EDIT, 'return isPaired && textsOf', 'return isPaired || false && textsOf']],
    verdict: /^Lost/,
  },
  'Retry replaces newer work unseen': {
    changes: [[`${PHONE}/recovery.ts`, 'return replaced && !isEqual', 'return false && !isEqual']],
    verdict: /^Retry replaced/,
  },
  'A new block reason does not move the stamp': {
    changes: [[TASK_EDIT, '!sameResult || !sameReason ||', '!sameResult ||']],
    verdict: /overwrote a later write$/,
  },
  'A phone ignores a restored server’s lower versions': {
    changes: [[`${PHONE}/records.ts`, '(held !== heldBefore || isEqual(job, held))', 'true']],
    verdict: /^A phone differs from the server|^Lost/,
  },
  'Work that a restore lost is not set aside': {
    changes: [[`${PHONE}/restore.ts`, 'if (wasRestored)', 'if (false)']],
    verdict: /^Lost/,
  },
  'The server ignores idempotency keys': {
    changes: [['server/src/http/idempotency.ts', 'if (!key) return act();', 'return act();']],
    verdict: /^A repeat of|was applied twice$/,
  },
  'The server ignores review rounds': {
    changes: [['domain/src/rules/rounds.ts', 'if (seen === job.reviewRound) return null;', 'return null;']],
    verdict: /overrode a manager$/,
  },
};
