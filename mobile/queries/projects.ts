import { LIMITS } from '@smart-home/domain/rules/limits';
import type { Project, Property } from '@smart-home/domain/schemas/project';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/http';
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

export function useProjects(): PagedList<Project> {
  return usePagedList([PROJECTS], (query) => api('GET /projects', { query }), LIVE);
}

export function useProject(id: string): UseQueryResult<Project> {
  return useQuery({ queryKey: [PROJECTS, id], queryFn: () => api('GET /projects/:id', { id }), meta: LIVE });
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
