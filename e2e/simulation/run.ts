import { type Day, startDay } from './day';
import { endDay } from './evening';
import { installerAct } from './installer';
import { actOnline } from './manager';
import { answerSetAside } from './syncSheet';
import type { Happening, Tally } from './tally';
import { IMPOSTORS } from './wire';
import { takeBackup, type World } from './world';

const STEPS = 110;
const MINUTE_MS = 60_000;
/** Longer timers are the calls' timeouts and the later retries. */
const SHORT_TIMER_MS = 10_000;

/** Plays one seed's day, and throws if anything was lost, doubled or wrongly overwritten. */
export async function simulate(world: World, seed: number, tally: Tally): Promise<void> {
  const day = await startDay(world, seed, tally);
  const { server, random, referee, wire, trouble } = day;
  // Some days have a good signal and some hardly any.
  const signal = random.pick([10, 40, 80]);
  const backupStep = trouble === 'restore' ? random.pick([0, 20, 40]) : -1;
  const restoreStep = trouble === 'restore' ? random.pick([60, 90]) : -1;
  let restore = async () => {};
  for (let step = 0; step < STEPS; step += 1) {
    if (step === backupStep) {
      const [putBack, tell] = [await takeBackup(server), referee.seeBackup()];
      restore = async () => {
        await putBack();
        tell();
        wire.cut();
      };
    }
    if (step === restoreStep) await restore().then(day.settle);
    server.clock.advance(
      random.weighted([
        [60, 1_000],
        [10, MINUTE_MS],
        [1, 20 * MINUTE_MS],
      ]),
    );
    await playStep(day, signal, `Step ${step}.`).catch((error: Error) => {
      // The app says no to a tap that its rules forbid.
      if (error.name !== 'Refusal') throw error;
    });
    await day.settle();
  }
  await endDay(day);
}

async function playStep(day: Day, signal: number, words: string): Promise<unknown> {
  const { random, referee, wire } = day;
  const phone = random.pick(day.phones);
  const jobId = random.pick(day.jobIds);
  const { jobs, queue, undoable } = phone.state;
  const [onPhone, onServer] = [jobs[jobId], referee.latest(jobId)];
  const setAside = queue.filter((queued) => queued.jobId === jobId && queued.setAside);
  const awaitsManager = onServer?.status === 'submitted' || onServer?.tasks.some((task) => task.redoRequest);
  const flying = Math.min(wire.flights.length, 1);
  const { inBackground } = phone.sync.device.getState();
  const counted = (name: Happening, act: () => unknown) => () => (day.count(name), act());

  function tap() {
    phone.jpeg = day.jpegs.next();
    return onPhone && installerAct(phone, onPhone, random, words)();
  }

  const undo = () => referee.seeWithdrawal(phone, 'undone', () => phone.member.undo(random.pick(undoable)));

  async function killWhileSaving() {
    phone.dying = true;
    await wire.advance(random.pick(wire.flights));
    await day.settle();
    await phone.restart();
  }

  async function signOutAndIn() {
    await phone.sync.signOut();
    await phone.restart();
    await day.signIn(phone);
    void phone.sync.run();
  }

  return random.weighted<() => unknown>([
    [22, tap],
    [undoable.length && 3, counted('undo', undo)],
    [setAside.length && 9, () => answerSetAside(day, phone, setAside)],
    [awaitsManager ? 15 : 6, () => onServer && actOnline(day, onServer, words)],
    [signal * flying, () => wire.advance(random.pick(wire.flights))],
    [4 * flying, () => wire.drop(random.pick(wire.flights))],
    [2 * flying, () => wire.answerInstead(random.pick(wire.flights), random.pick(IMPOSTORS))],
    [wire.strays.length && 4, () => wire.toServer(random.pick(wire.strays))],
    [10, () => phone.fireTimers((delayMs) => delayMs < SHORT_TIMER_MS)],
    [1, () => phone.fireTimers(() => true)],
    [4, () => void phone.sync.run()],
    [inBackground ? 10 : 0, () => phone.sync.setInBackground(false)],
    [0.5, counted('pocket', () => phone.sync.setInBackground(true))],
    [1, counted('restart', () => phone.restart())],
    [0.5 * flying, counted('kill', killWhileSaving)],
    // Signing out gives up the receipts, by which a phone notices a restore.
    [day.trouble === 'restore' ? 0 : 0.1, counted('sign out', signOutAndIn)],
    [1, () => (phone.skewMs = random.pick([-60, -1, 0, 1, 60, 1440]) * MINUTE_MS)],
  ])();
}
