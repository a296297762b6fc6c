import type { Template } from '@smart-home/domain/schemas/template';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Loaded } from '@/components/ui/Loaded';
import { Frame } from '@/components/ui/Screen';
import { useTemplates } from '@/hooks/useSync';
import { api } from '@/services/http';
import { TemplateForm } from './TemplateForm';

export function EditTemplateScreen(): ReactElement {
  const { templateId } = useLocalSearchParams<{ templateId: string }>();
  const cached = useTemplates().find(({ id }) => id === templateId);
  // Saving replaces the whole template, so the form starts from the server's copy when there is one to be had.
  const { data, error, refetch, isFetched } = useQuery({
    queryKey: ['template', templateId],
    queryFn: () => api.get<Template>(`/templates/${templateId}`),
    gcTime: 0,
  });
  return (
    <Frame title="Edit template" back="/templates">
      <Loaded from={{ data: data ?? (isFetched ? cached : undefined), error, refetch }}>
        {(template) => <TemplateForm template={template} />}
      </Loaded>
    </Frame>
  );
}
