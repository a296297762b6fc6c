import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Loaded } from '@/components/ui/Loaded';
import { Frame } from '@/components/ui/Screen';
import { useTemplateToEdit } from '@/queries/templates';
import { TemplateForm } from './TemplateForm';

export function EditTemplateScreen(): ReactElement {
  const { templateId } = useLocalSearchParams<{ templateId: string }>();
  return (
    <Frame title="Edit template" back="/templates">
      <Loaded from={useTemplateToEdit(templateId)}>
        {(template) => <TemplateForm template={template} />}
      </Loaded>
    </Frame>
  );
}
