import type { Role } from '../schemas/account';

export const ROLES = ['installer', 'manager', 'admin'] as const;

/** Each role can do everything that the roles before it can. */
export function hasRole(role: Role, needed: Role): boolean {
  return ROLES.indexOf(role) >= ROLES.indexOf(needed);
}

export function canSeeJob(member: { id: string; role: Role }, job: { assigneeId: string | null }): boolean {
  return hasRole(member.role, 'manager') || job.assigneeId === member.id;
}
