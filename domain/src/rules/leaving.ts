import type { DeletionOutcome, Member } from '../schemas/account';
import type { Job } from '../schemas/job';
import { hasStarted } from './jobs';

type Teammate = Pick<Member, 'id' | 'role'>;

export function isLastAdmin(member: Teammate, team: Teammate[]): boolean {
  return member.role === 'admin' && !team.some(({ id, role }) => role === 'admin' && id !== member.id);
}

/** What a member's deletion request does, given the active members. */
export function deletionOutcome(member: Teammate, team: Teammate[]): DeletionOutcome {
  if (team.every(({ id }) => id === member.id)) return 'organization';
  return isLastAdmin(member, team) ? 'needs_another_admin' : 'account';
}

/** A leaver's job that is simply unassigned. One that is due or has work on it needs a manager's eye. */
export function isFutureJob(job: Pick<Job, 'status' | 'scheduledDate'>, today: string): boolean {
  return !hasStarted(job) && (job.scheduledDate === null || job.scheduledDate > today);
}
