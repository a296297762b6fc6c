import { LIMITS } from '@smart-home/domain/rules/limits';
import type { Project, Property } from '@smart-home/domain/schemas/project';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Loadable } from '@/components/ui/Loaded';
import { api } from '@/services/http';
import { markListsStale } from '@/services/staleLists';
import { hasStatus } from '@/services/sync/requestError';
import { type Body, invalidate, LIVE, queryClient } from './client';
import { type PagedList, usePagedList } from './paging';

export const PROJECTS = 'projects';
const PROPERTIES = 'properties';

export function useProperties(): UseQueryResult<Property[]> {
  return useQuery({
    queryKey: [PROPERTIES],
    queryFn: async () => (await api('GET /properties', { query: { size: LIMITS.pageSize } })).items,
  });
}

export async function createProperty(
  body: Body<'POST /properties'>,
  idempotencyKey: string,
): Promise<Property> {
  const property = await api('POST /properties', { body, idempotencyKey });
  void invalidate(PROPERTIES);
  return property;
}

export const readProperty = (id: string): Promise<Property> => api('GET /properties/:id', { id });

export function useProperty(id: string): UseQueryResult<Property> {
  return useQuery({ queryKey: [PROPERTIES, id], queryFn: () => readProperty(id) });
}

export async function updateProperty(id: string, body: Body<'PATCH /properties/:id'>): Promise<void> {
  queryClient.setQueryData([PROPERTIES, id], await api('PATCH /properties/:id', { id, body }));
  // Its name is in every list of jobs and projects.
  markListsStale('all');
}

export function useProjects(): PagedList<Project> {
  return usePagedList([PROJECTS], (query) => api('GET /projects', { query }), LIVE);
}

export const readProject = (id: string): Promise<Project> => api('GET /projects/:id', { id });

/** A project that a colleague has deleted is not shown from the cache. */
export function useProject(id: string): Loadable<Project> {
  const { data, error, refetch } = useQuery({
    queryKey: [PROJECTS, id],
    queryFn: () => readProject(id),
    meta: LIVE,
  });
  return { data: hasStatus(error, 404) ? undefined : data, error, refetch };
}

/** Lets Project Detail open at once with a project that is already loaded. */
export function rememberProject(project: Project): void {
  queryClient.setQueryData([PROJECTS, project.id], project);
}

function saved(project: Project): Project {
  rememberProject(project);
  void invalidate(PROJECTS);
  return project;
}

export const createProject = (body: Body<'POST /projects'>, idempotencyKey: string): Promise<Project> =>
  api('POST /projects', { body, idempotencyKey }).then(saved);

export const updateProject = (id: string, body: Body<'PATCH /projects/:id'>): Promise<Project> =>
  api('PATCH /projects/:id', { id, body }).then(saved);

export async function deleteProject(id: string, idempotencyKey: string): Promise<void> {
  await api('DELETE /projects/:id', { id, idempotencyKey });
  await queryClient.invalidateQueries({ queryKey: [PROJECTS], exact: true });
}
