import { wasSentBackWith } from '@smart-home/domain/rules/decided';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { type Mark, type PlacedMark, setMark, useMarks } from '@/stores/marks';
import { useMember } from '@/stores/session';

export interface Draft {
  /** This round's marks, by task. */
  marks: Partial<Record<string, Mark>>;
  /** Rejections from earlier rounds that never reached the installer. */
  unsent: PlacedMark[];
}

export function hasComment({ mark }: PlacedMark): boolean {
  return mark.verdict === 'rejected' && mark.comment.trim() !== '';
}

function marksOn(all: Record<string, PlacedMark>, memberId: string, jobId: string): PlacedMark[] {
  return Object.values(all).filter((placed) => placed.memberId === memberId && placed.jobId === jobId);
}

function isUnsent(job: JobDetail, placed: PlacedMark): boolean {
  const { round, taskId, mark } = placed;
  return round < job.reviewRound && hasComment(placed) && !wasSentBackWith(job, taskId, mark.comment, round);
}

/** Forgets the marks of past rounds, except typed words that the installer never got. */
export function dropSpentMarks(memberId: string, job: JobDetail): void {
  for (const placed of marksOn(useMarks.getState().marks, memberId, job.id)) {
    if (placed.round < job.reviewRound && !isUnsent(job, placed)) setMark(placed);
  }
}

export function useDraft(job: JobDetail): Draft {
  const { id: memberId } = useMember();
  const all = useMarks(useShallow(({ marks }) => marksOn(marks, memberId, job.id)));
  useEffect(() => dropSpentMarks(memberId, job), [memberId, job, all]);
  return useMemo(
    () => ({
      marks: Object.fromEntries(
        all.filter(({ round }) => round === job.reviewRound).map(({ taskId, mark }) => [taskId, mark]),
      ),
      unsent: all.filter((placed) => isUnsent(job, placed)),
    }),
    [all, job],
  );
}
