import isEqual from 'fast-deep-equal';
import type { JobDetail } from '../schemas/job';
import type { Photo } from '../schemas/photo';
import type { EvidenceLog } from '../schemas/qa';
import type { ReviewInput, VerdictInput } from '../schemas/review';
import type { Task } from '../schemas/task';
import { todayIn, type Zone } from './dates';
import { installTasks } from './jobs';
import { Refusal } from './refusal';
import { beforeRework } from './rework';
import { devicesOf, pairedDevice } from './tasks';
import { unitName } from './wording';
import { wrongPhotoIds } from './wrongPhotos';

/** Something about a task that a careful reviewer would want to know. */
export interface Flag {
  /** What a verdict names in `flagsSeen`. */
  id: string;
  label: string;
  detail: string;
  /** The photos that it is about. */
  photoIds?: string[];
}

interface Subject {
  job: JobDetail;
  task: Task;
  before: Task | undefined;
  zone: Zone;
}

type Check = (subject: Subject) => Flag | null;

const waived: Check = ({ task: { waiver, completedByName } }) =>
  waiver === null ? null : { id: 'waived', label: 'Waived', detail: `${completedByName}: ${waiver}` };

const redoAsked: Check = ({ task: { redoRequest } }) =>
  redoRequest && { id: `redo ${redoRequest.at}`, label: 'Redo asked', detail: redoRequest.reason };

const unresolved: Check = ({ task }) =>
  task.troubleshootLogs.at(-1)?.outcome === 'unresolved'
    ? { id: 'unresolved', label: 'Unresolved', detail: 'Troubleshooting ended without a fix.' }
    : null;

const otherDevice: Check = ({ task }) => {
  if (task.type !== 'pairing' || task.waiver !== null) return null;
  const device = pairedDevice(task);
  if (!device) return { id: 'no_device', label: 'No device', detail: 'Its device is no longer paired here.' };
  const serials = devicesOf(task)
    .filter(({ platformDeviceId: id, serial }) =>
      id ? id !== device.platformDeviceId : serial !== device.serial,
    )
    .map(({ serial }) => serial);
  if (serials.length === 0) return null;
  const detail = `${device.serial} took the place of ${[...new Set(serials)].join(', ')}.`;
  return { id: 'replaced', label: 'Device replaced', detail };
};

const unchanged: Check = ({ job, task, before }) => {
  if (task.verdict !== 'rejected' || task.waiver !== null) return null;
  if (before && isEqual(evidenceOf(before), evidenceOf(task))) {
    return { id: 'unchanged', label: 'Nothing changed', detail: 'It is the same as when it was sent back.' };
  }
  const wrong = wrongPhotoIds(job, task);
  return aboutPhotos(task, ({ id }) => wrong.includes(id), {
    id: 'wrong_photo',
    label: 'Not replaced',
    detail: 'A photo that was marked wrong is still here.',
  });
};

const oldPhoto: Check = ({ job, task, zone }) => {
  if (task.photos.length === 0) return null;
  const start = startDay(job, zone);
  return aboutPhotos(task, ({ takenAt }) => start !== undefined && dayOf(takenAt, zone) < start, {
    id: 'old_photo',
    label: 'Old photo',
    detail: 'Taken before the day that this job started.',
  });
};

const reusedPhoto: Check = ({ task }) => {
  const places = task.photos.flatMap(({ alsoIn }) =>
    alsoIn ? `“${alsoIn.title}” in ${unitName(alsoIn.unitLabel)}` : [],
  );
  return aboutPhotos(task, ({ alsoIn }) => alsoIn !== undefined, {
    id: 'reused_photo',
    label: 'Reused photo',
    detail: `Also used for ${[...new Set(places)].join(', ')}.`,
  });
};

const CHECKS = [redoAsked, waived, unresolved, otherDevice, unchanged, oldPhoto, reusedPhoto];

/** `before` is a reworked task as it was sent back. */
export function flagsOf(job: JobDetail, task: Task, before: Task | undefined, zone: Zone): Flag[] {
  // An approval stands in later rounds, unless the installer has doubts.
  const checks = task.verdict === 'approved' ? [redoAsked] : CHECKS;
  return checks.flatMap((check) => check({ job, task, before, zone }) ?? []);
}

/** A flagged task needs a verdict of its own. An approval does not cover a flag that came after it. */
export function answersFlags(
  given: Pick<VerdictInput, 'verdict' | 'flagsSeen'> | undefined,
  flags: Flag[],
): boolean {
  if (!given) return flags.length === 0;
  return given.verdict === 'rejected' || flags.every(({ id }) => given.flagsSeen?.includes(id) ?? true);
}

export function verdictNeeded({ title }: Pick<Task, 'title'>): string {
  return `“${title}” is flagged. Approve or reject it.`;
}

export function assertFlagsAnswered(job: JobDetail, input: ReviewInput, log: EvidenceLog, zone: Zone): void {
  for (const task of installTasks(job)) {
    const given = input.verdicts.find(({ taskId }) => taskId === task.id);
    const flags = flagsOf(job, task, beforeRework(task, log), zone);
    if (!answersFlags(given, flags)) throw new Refusal('verdict_needed', verdictNeeded(task));
  }
}

function aboutPhotos(task: Task, isMeant: (photo: Photo) => boolean, flag: Flag): Flag | null {
  const photoIds = task.photos.filter(isMeant).map(({ id }) => id);
  return photoIds.length > 0 ? { ...flag, photoIds } : null;
}

function evidenceOf(task: Task): unknown {
  return {
    ticks: task.result?.checked ?? [],
    text: task.result?.text?.trim() ?? '',
    photos: task.photos.map(({ id }) => id).sort(),
    pairing: pairedDevice(task)?.id,
  };
}

function dayOf(stamp: string, zone: Zone): string {
  return todayIn(zone, Date.parse(stamp));
}

/** The job's date, or the day of its first work where that is earlier, as after a new date. */
function startDay({ scheduledDate, tasks, history }: JobDetail, zone: Zone): string | undefined {
  const [firstWork] = [
    ...history.map(({ at }) => at),
    ...tasks.flatMap(({ completedAt, photos, pairings }) => [
      ...(completedAt ? [completedAt] : []),
      // 0.1.0 gave a photo no `addedAt`, and dated it when it was added.
      ...photos.map(({ addedAt, takenAt }) => addedAt ?? takenAt),
      ...pairings.map(({ requestedAt }) => requestedAt),
    ]),
  ].sort();
  return [scheduledDate, firstWork && dayOf(firstWork, zone)].flatMap((day) => day ?? []).sort()[0];
}
