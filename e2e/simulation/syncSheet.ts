import assert from 'node:assert/strict';
import { taskIn } from '@smart-home/domain/rules/jobs';
import { workReplacedBy } from '../../mobile/services/sync/recovery';
import { partOf, photoIdOf, type QueuedEdit } from '../../mobile/services/sync/state';
import type { Day } from './day';
import type { Phone } from './phone';

/** One tap on a job's set-aside work, of those that the sync sheet offers. */
export function answerSetAside({ random, referee, count }: Day, phone: Phone, setAside: QueuedEdit[]) {
  const { member } = phone;
  const photos = setAside.filter(photoIdOf);
  const chosen = random.pick(photos.length > 0 && random.chance(0.5) ? photos : setAside);
  const [jobId, part] = [chosen.jobId, partOf(chosen)];
  const edits = setAside.filter((queued) => partOf(queued) === part);
  const job = phone.state.jobs[jobId];
  const shown = job && workReplacedBy(job, edits);
  const isHomeless = job && !taskIn(job, part) && edits.some(photoIdOf);
  const home = isHomeless && job.tasks.find(({ type }) => type === 'photo');

  // Retry first fetches the job, over a wire that moves only in later steps.
  const retry = (name: 'retry' | 'replace', only?: Parameters<typeof member.retry>[1]) =>
    void member.retry(jobId, only).then(
      (sent) => sent > 0 && count(name),
      () => undefined,
    );

  function replace() {
    for (const text of shown?.texts ?? []) referee.replaced.add(text);
    retry('replace', { part, replacing: shown });
  }

  // The other task may be full or done.
  const move = () =>
    member.movePhotos(jobId, part, home.id).then(
      () => count('move photos'),
      (error: Error) => assert.equal(error.name, 'Refusal', error),
    );

  function discard() {
    referee.seeWithdrawal(phone, 'discarded', () => member.discard(jobId, random.pick([part, undefined])));
    count('discard');
  }

  return random.weighted<() => unknown>([
    [5, () => retry('retry')],
    [2, () => retry('retry', { part })],
    [shown ? 8 : 0, replace],
    [home ? 20 : 0, move],
    [1, discard],
  ])();
}
