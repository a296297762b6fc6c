import { installTasks } from '@smart-home/domain/rules/jobs';
import { type ReviewItem, reviewItems } from '@smart-home/domain/rules/reviewOrder';
import { isReworked } from '@smart-home/domain/rules/rework';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import { useMemo } from 'react';
import { type PhotoLoads, usePhotoLoads } from '@/components/photos/usePhotoLoads';
import { useEvidenceLog } from '@/queries/qa';
import { useOrganization } from '@/stores/session';
import { photosAt, tileName } from './PhotoTiles';

export interface Gap {
  /** `before` is what the task's flags are worked out from. */
  part: 'before' | 'photos';
  failed: boolean;
}

export interface ReviewEvidence {
  items: ReviewItem[];
  loads: PhotoLoads;
  /** What of a task is not on screen. */
  gapIn: (item: ReviewItem) => Gap | undefined;
  retry: () => void;
}

export function photoGap(item: ReviewItem, loads: PhotoLoads): Gap | undefined {
  const states = (['before', 'now'] as const).flatMap((stage) =>
    photosAt(item, stage).map((photo) => loads.of(tileName(photo, stage)).state),
  );
  if (states.every((state) => state === 'loaded')) return undefined;
  return { part: 'photos', failed: states.includes('failed') };
}

/** A submitted job's tasks in the order of review, and how much of their evidence has loaded. */
export function useEvidence(job: JobDetail): ReviewEvidence {
  const organization = useOrganization();
  const {
    data: log,
    isError,
    errorUpdateCount,
    refetch,
  } = useEvidenceLog(job, installTasks(job).some(isReworked));
  const loads = usePhotoLoads();
  return {
    items: useMemo(() => reviewItems(job, log, organization), [job, log, organization]),
    loads,
    gapIn: (item) =>
      isReworked(item.task) && !log
        ? { part: 'before', failed: errorUpdateCount > 0 }
        : photoGap(item, loads),
    retry() {
      loads.retry();
      if (isError) void refetch();
    },
  };
}
