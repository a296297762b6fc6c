import { setTimeout as delay } from 'node:timers/promises';
import { findTask } from '@smart-home/domain/rules/jobs';
import { pairingInput, pairingSchema } from '@smart-home/domain/schemas/pairing';
import type { Context } from '../../context';
import { write } from '../../db/write';
import { type Api, idParams } from '../../http/api';
import { errors } from '../../http/errors';
import { once } from '../../http/idempotency';
import { linkedPlatform } from '../integration/link';
import { assertJobVisible, jobIdOfTask } from '../jobs/access';
import { loadJob } from '../jobs/load';
import { readLabel } from '../labels/readLabel';
import { type Attempt, findAttempt, latestAttempt } from './attempts';
import { askPlatform, enforceDeadline, watchPairings } from './follow';
import { isSameDevice, openAttempt, sendAttempt } from './start';

const access = 'installer';
const response = { 200: pairingSchema };
/** Less than the phone's polling interval, so a platform that hangs delays neither a poll nor the deadline. */
const POLL_PATIENCE_MS = 2_000;

export function pairingRoutes(api: Api, context: Context): void {
  const { db } = context;
  watchPairings(context);

  async function readAttempt(id: string): Promise<Attempt> {
    const attempt = await findAttempt(db, id);
    if (!attempt) throw errors.notFound('pairing');
    return attempt;
  }

  api.post(
    '/pairings',
    { schema: { summary: 'Pair a scanned or typed device', access, body: pairingInput, response } },
    async (request) => {
      const { caller, body } = request;
      const jobId = await jobIdOfTask(db, caller, body.taskId);
      // The task's own category counts, whatever the phone had cached.
      const { deviceCategory } = findTask(await loadJob(db, jobId), body.taskId).config;
      if (!deviceCategory) throw errors.invalid('This task takes no device');
      const platform = await linkedPlatform(context, caller.orgId);
      const label = await readLabel(body.serial, deviceCategory);
      if ('refusal' in label) throw errors.invalidField('serial', label.refusal);
      // `once` stores a hash of the body, and a short setup code could be guessed back from that.
      body.serial = label.serial;

      const earlier = await latestAttempt(db, body.taskId);
      if (earlier?.state === 'failed' && isSameDevice(earlier, label)) await askPlatform(context, earlier);
      if (earlier) await enforceDeadline(context, earlier);

      const { id, isNew } = await write(context, async (tx) => {
        let opened: { id: string; isNew: boolean } | undefined;
        const id = await once(context, tx, request, async () => {
          opened = await openAttempt(tx, caller, { ...body, jobId, label, deviceCategory });
          return opened.id;
        });
        return opened ?? { id, isNew: false };
      });
      if (isNew) await sendAttempt(context, platform, await readAttempt(id), label.code);
      return readAttempt(id);
    },
  );

  api.get(
    '/pairings/:id',
    {
      schema: {
        summary: 'Read a pairing, after asking the platform about one that is pending or timed out',
        access,
        params: idParams,
        response,
      },
    },
    async ({ caller, params }) => {
      const attempt = await readAttempt(params.id);
      await assertJobVisible(db, caller, attempt.jobId);
      const asking = askPlatform(context, attempt);
      context.background.spawn('Asking about a pairing', () => asking);
      await Promise.race([asking, delay(POLL_PATIENCE_MS, undefined, { ref: false })]);
      await enforceDeadline(context, attempt);
      return readAttempt(params.id);
    },
  );
}
