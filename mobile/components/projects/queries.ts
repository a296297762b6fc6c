import { LIMITS } from '@smart-home/domain/rules/limits';
import type { Member } from '@smart-home/domain/schemas/account';
import type { List } from '@smart-home/domain/schemas/fields';
import type { Job } from '@smart-home/domain/schemas/job';
import type { Project } from '@smart-home/domain/schemas/project';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Option } from '@/components/ui/Chips';
import { api } from '@/services/http';
import { queryClient } from '@/services/queryClient';

async function everyPage<Item extends { id: string }>(path: string, query = {}): Promise<Item[]> {
  const size = LIMITS.pageSize;
  const read = (page: number): Promise<List<Item>> => api.get(path, { ...query, size, page });
  const first = await read(1);
  const more = Math.max(0, Math.ceil(first.total / size) - 1);
  const rest = await Promise.all(Array.from({ length: more }, (_, index) => read(index + 2)));
  // An item added between two reads pushes another onto the next page as well.
  const items = [first, ...rest].flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

const projectKey = (projectId: string): string[] => ['projects', projectId];

export function useProject(projectId: string): UseQueryResult<Project> {
  return useQuery({
    queryKey: projectKey(projectId),
    queryFn: () => api.get<Project>(`/projects/${projectId}`),
  });
}

/** Spares Project Detail the wait for a project that is already at hand. */
export function rememberProject(project: Project): void {
  queryClient.setQueryData(projectKey(project.id), project);
}

/** All of them, in the order units are counted: grouping, "select all" and the preview need every one. */
export function useProjectJobs(projectId: string): UseQueryResult<Job[]> {
  return useQuery({
    queryKey: ['jobs', 'project', projectId],
    queryFn: () => everyPage<Job>('/jobs', { projectId }),
  });
}

export function useAssignees(): UseQueryResult<Option<string>[]> {
  return useQuery({
    queryKey: ['assignees'],
    queryFn: async () => {
      const members = await everyPage<Member>('/members');
      const isShared = (name: string): boolean =>
        members.filter(({ displayName }) => displayName === name).length > 1;
      return members.map(({ id, displayName, email }) => ({
        value: id,
        label: isShared(displayName) ? `${displayName} (${email})` : displayName,
      }));
    },
  });
}

/** Resolves once the lists on screen show a change that was just saved. */
export async function refreshPlans(): Promise<void> {
  await Promise.all(['projects', 'jobs'].map((key) => queryClient.invalidateQueries({ queryKey: [key] })));
}
