import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Context } from './context';
import type { Disk } from './disk';
import { createEdits, type Edits } from './edits';
import { createRecords, type Records } from './records';
import { createPuller, type Puller } from './pull';
import { createQueue } from './queue';
import { createRecovery, type Recovery } from './recovery';
import { createSender, type Sender } from './sender';
import type { Account } from './state';

/** One member's jobs and unsent work, from sign-in to sign-out. */
export interface MemberSync
  extends
    Edits,
    Recovery,
    Puller,
    Pick<Sender, 'sendAll' | 'sendDue'>,
    Pick<Records, 'absorb' | 'forgetCache'> {
  storeJob: (job: JobDetail) => void;
  forgetReceipts: () => void;
  close: () => void;
}

type Options = Omit<Context, 'records' | 'unsent' | 'isOpen'> & {
  disk: Disk;
  onAccount: (account: Account) => void;
};

export function createMemberSync({ disk, onAccount, ...options }: Options): MemberSync {
  let open = true;
  const { member, store, ports, serverNow, today } = options;
  const records = createRecords({ member, store, disk, photoFiles: ports.photoFiles, serverNow, today });
  const context: Context = { ...options, records, unsent: new Set(), isOpen: () => open };
  const puller = createPuller(context, onAccount);
  const sender = createSender(context, puller);
  const queue = createQueue(context, sender);

  return {
    ...puller,
    ...createEdits(context, queue),
    ...createRecovery(context, queue, puller),
    sendAll: sender.sendAll,
    sendDue: sender.sendDue,
    absorb: records.absorb,
    forgetCache: records.forgetCache,
    forgetReceipts: () => records.setReceipts([]),
    storeJob: (job) => records.change({ jobs: [job] }),
    close() {
      open = false;
      sender.stop();
    },
  };
}
