import { syncNow } from '@/services/edits';
import { api } from '@/services/http';
import type { Body } from './client';

export async function linkPlatform(body: Body<'PUT /integration'>): Promise<void> {
  await api('PUT /integration', { body });
  await syncNow();
}

export const testConnection = (): Promise<unknown> => api('POST /integration/test', { body: {} });
