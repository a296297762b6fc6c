import type { ProjectStatus } from '../schemas/project';

interface JobCounts {
  jobsTotal: number;
  jobsCompleted: number;
}

export function percentComplete({ jobsTotal, jobsCompleted }: JobCounts): number {
  return jobsTotal === 0 ? 0 : Math.floor((jobsCompleted * 100) / jobsTotal);
}

export function projectStatus(current: ProjectStatus, counts: JobCounts): ProjectStatus {
  if (current === 'archived') return current;
  return counts.jobsTotal > 0 && counts.jobsCompleted === counts.jobsTotal ? 'completed' : 'active';
}

export function isOverdue(project: { status: ProjectStatus; deadline: string }, today: string): boolean {
  return project.status === 'active' && today > project.deadline;
}

export function deadlineProblem(deadline: string, today: string): string | null {
  return deadline < today ? 'The deadline cannot be in the past' : null;
}
