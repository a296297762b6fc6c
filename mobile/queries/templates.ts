import type { Template, TemplateInput } from '@smart-home/domain/schemas/template';
import { useQuery } from '@tanstack/react-query';
import type { Loadable } from '@/components/ui/Loaded';
import { useTemplates } from '@/hooks/useSync';
import { syncNow } from '@/services/edits';
import { api } from '@/services/http';
import type { Body } from './client';

// The list of templates lives in the sync cache, so each write ends with a sync.

export const readTemplate = (id: string): Promise<Template> => api('GET /templates/:id', { id });

/** The editor starts from the server's copy, or offline from the phone's. */
export function useTemplateToEdit(id: string): Loadable<Template> {
  const cached = useTemplates().find((template) => template.id === id);
  const { data, error, refetch, isFetched } = useQuery({
    queryKey: ['template', id],
    queryFn: () => readTemplate(id),
    staleTime: Infinity,
    gcTime: 0,
  });
  return { data: data ?? (isFetched ? cached : undefined), error, refetch };
}

export const createTemplate = (body: TemplateInput, idempotencyKey: string): Promise<void> =>
  api('POST /templates', { body, idempotencyKey }).then(syncNow);

export const updateTemplate = (id: string, body: Body<'PATCH /templates/:id'>): Promise<void> =>
  api('PATCH /templates/:id', { id, body }).then(syncNow);

export const deleteTemplate = (id: string, idempotencyKey: string): Promise<void> =>
  api('DELETE /templates/:id', { id, idempotencyKey }).then(syncNow);
