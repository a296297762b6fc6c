import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { findTask } from '@smart-home/domain/rules/jobs';
import { errors } from '../../http/errors';
import type { Handlers } from '../../http/handler';
import { transact } from '../../http/transaction';
import { linkedPlatform } from '../integration/link';
import { assertJobVisible, jobIdOfTask } from '../jobs/access';
import { loadJob } from '../jobs/load';
import { readLabel } from '../../labels/readLabel';
import { latestAttempt, readAttempt } from './attempts';
import { askPlatform, enforceDeadline } from './follow';
import { isSameDevice, openAttempt, sendAttempt } from './start';

/** Less than the phone's polling interval, so a platform that hangs delays neither a poll nor the deadline. */
const POLL_PATIENCE_MS = 2_000;

export const pairingHandlers = {
  'POST /pairings': async (request) => {
    const { context, db, caller, body } = request;
    const jobId = await jobIdOfTask(db, caller, body.taskId);
    const task = findTask(await loadJob(db, jobId), body.taskId);
    if (task.type !== 'pairing') throw errors.invalid('This task takes no device');
    // The task's own category counts, whatever the phone had cached.
    const { deviceCategory } = task.config;
    const platform = await linkedPlatform(context, caller.orgId);
    const label = await readLabel(body.serial, deviceCategory, body.isSerial);
    if ('refusal' in label) throw errors.invalidField('serial', label.refusal);

    const earlier = await latestAttempt(db, body.taskId);
    if (earlier?.state === 'failed' && isSameDevice(earlier, label)) await askPlatform(context, earlier);
    if (earlier) await enforceDeadline(context, earlier);

    // A hash of the body is stored with the idempotency key, and a short setup code could be guessed from it.
    const withoutCode = { ...request, body: { ...body, serial: label.serial } };
    const newId = randomUUID();
    const attempt = await transact(withoutCode, {
      act: ({ tx }) => openAttempt(tx, caller, newId, { ...body, jobId, label, deviceCategory }),
      reply: ({ tx }, id) => readAttempt(tx.db, id),
    });
    if (attempt.id === newId) await sendAttempt(context, platform, attempt, label.code);
    return readAttempt(db, attempt.id);
  },

  'GET /pairings/:id': async ({ context, db, caller, id }) => {
    const attempt = await readAttempt(db, id);
    await assertJobVisible(db, caller, attempt.jobId);
    const asking = askPlatform(context, attempt);
    context.background.spawn('Asking about a pairing', () => asking);
    await Promise.race([asking, delay(POLL_PATIENCE_MS, undefined, { ref: false })]);
    await enforceDeadline(context, attempt);
    return readAttempt(db, id);
  },
} satisfies Handlers;
