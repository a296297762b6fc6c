import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Context } from './context';
import type { Disk } from './disk';
import { createEdits, type Edits } from './edits';
import { createLedger, type Ledger } from './ledger';
import { createPuller, type Puller } from './pull';
import { createQueue } from './queue';
import { createRecovery, type Recovery } from './recovery';
import { createSender, type Sender } from './sender';
import type { Account } from './state';

/** One member's jobs and unsent work, from sign-in to sign-out. */
export interface Workspace
  extends Edits, Recovery, Puller, Pick<Sender, 'sendAll'>, Pick<Ledger, 'absorb' | 'forgetCache'> {
  storeJob: (job: JobDetail) => void;
  close: () => void;
}

type Options = Omit<Context, 'ledger' | 'unsent' | 'isOpen'> & {
  disk: Disk;
  onAccount: (account: Account) => void;
};

export function createWorkspace({ disk, onAccount, ...options }: Options): Workspace {
  let open = true;
  const { member, store, ports, serverNow } = options;
  const ledger = createLedger({ member, store, disk, photoFiles: ports.photoFiles, serverNow });
  const context: Context = { ...options, ledger, unsent: new Set(), isOpen: () => open };
  const puller = createPuller(context, onAccount);
  const sender = createSender(context, puller);
  const queue = createQueue(context, sender);

  return {
    ...puller,
    ...createEdits(context, queue),
    ...createRecovery(context, queue, puller),
    sendAll: sender.sendAll,
    absorb: ledger.absorb,
    forgetCache: ledger.forgetCache,
    storeJob: (job) => ledger.change({ jobs: [job] }),
    close() {
      open = false;
      sender.stop();
    },
  };
}
