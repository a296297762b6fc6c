import { randomUUID } from 'node:crypto';
import { findTask } from '@smart-home/domain/rules/jobs';
import { Refusal } from '@smart-home/domain/rules/refusal';
import { hasRole } from '@smart-home/domain/rules/roles';
import type { Context } from '../../context';
import { errors } from '../../http/errors';
import type { Handlers, MemberRequest } from '../../http/handler';
import { transact } from '../../http/transaction';
import { deviceKey, readLabel } from '../../labels/readLabel';
import { orFault, PlatformError } from '../../platform/platform';
import { linkedPlatform, offers } from '../integration/link';
import { waitBriefly } from '../integration/watch';
import { assertJobVisible, jobIdOfTask, lockJobFor } from '../jobs/access';
import { loadJob } from '../jobs/load';
import { saveJob } from '../jobs/save';
import { cancelAttempts } from '../jobs/taskPairings';
import { type Attempt, latestAttempt, readAttempt } from './attempts';
import { askPlatform, enforceDeadline } from './follow';
import { openRemoval, sendRemoval } from './removal';
import { openAttempt, type Opened, sendAttempt } from './start';

export const pairingHandlers = {
  'POST /pairings': async (request) => {
    const { context, db, caller, body } = request;
    const { taskId } = body;
    const jobId = await jobIdOfTask(db, caller, taskId);
    const task = findTask(await loadJob(db, jobId), taskId);
    if (task.type !== 'pairing') throw errors.invalid('This task takes no device');
    // The task's own category counts, whatever the phone had cached.
    const { deviceCategory } = task.config;
    const platform = await linkedPlatform(context, caller.orgId);
    const label = await readLabel(body.serial, deviceCategory, body.isSerial);
    if ('refusal' in label) throw errors.invalidField('serial', label.refusal);

    // The device may have joined late, here or for another task.
    await askPlatform(context, { orgId: caller.orgId, taskId, deviceKey: deviceKey(label) });
    const earlier = await latestAttempt(db, taskId);
    if (earlier) await enforceDeadline(context, earlier);

    // A hash of the body is stored with the idempotency key, and a short setup code could be guessed from it.
    const withoutCode = { ...request, body: { ...body, serial: label.serial } };
    let opened: Opened | undefined;
    const attempt = await transact(withoutCode, {
      async act({ tx }) {
        opened = await openAttempt(tx, caller, randomUUID(), { ...body, jobId, label, deviceCategory });
        return opened.id;
      },
      reply: ({ tx }, id) => readAttempt(tx.db, id),
    });
    if (opened?.request) await sendAttempt(context, platform, attempt, opened.request);
    return readAttempt(db, attempt.id);
  },

  'GET /pairings/:id': async (request) => {
    const { context, db, id } = request;
    const attempt = await visibleAttempt(request);
    await waitBriefly(context, askPlatform(context, attempt));
    await enforceDeadline(context, attempt);
    return readAttempt(db, id);
  },

  'DELETE /pairings/:id': async (request) => {
    const { context, db, caller, id } = request;
    const found = await visibleAttempt(request);
    await transact(request, {
      load: ({ tx }) => lockJobFor(tx, caller, found.jobId),
      async act({ tx }, job) {
        const { state, cause, awaited, taskId } = await readAttempt(tx.db, id);
        if (state === 'paired') throw errors.wrongState('The device has paired already');
        // A repeat must not cancel a later attempt.
        if (cause || !awaited) return;
        await cancelAttempts(tx, job, taskId);
        await saveJob(tx, job);
      },
      reply: () => undefined,
    });
    await waitBriefly(context, askPlatform(context, found));
    return loadJob(db, found.jobId);
  },

  'POST /pairings/:id/removal': async (request) => {
    const { context, db, caller, id, body } = request;
    const { jobId } = await visibleAttempt(request);
    if (!body.byHand) await assertCanRemove(context, caller.orgId);
    else if (!hasRole(caller.role, 'manager')) throw errors.notAllowed();
    await transact(request, {
      load: ({ tx }) => lockJobFor(tx, caller, jobId),
      act: ({ tx, actor }, job) => openRemoval(tx, job, id, actor, body.byHand),
      reply: () => undefined,
    });
    await waitBriefly(context, sendRemoval(context, id));
    return loadJob(db, jobId);
  },
} satisfies Handlers;

async function visibleAttempt({ db, caller, id }: MemberRequest & { id: string }): Promise<Attempt> {
  const attempt = await readAttempt(db, id);
  await assertJobVisible(db, caller, attempt.jobId);
  return attempt;
}

async function assertCanRemove(context: Context, orgId: string): Promise<void> {
  const can = await orFault(offers(await linkedPlatform(context, orgId), 'remove'));
  if (can instanceof PlatformError) throw errors.platformFailed(can.message);
  if (can) return;
  throw new Refusal(
    'not_supported',
    'This platform cannot remove a device for the app. A manager removes it there by hand, then says so here.',
  );
}
