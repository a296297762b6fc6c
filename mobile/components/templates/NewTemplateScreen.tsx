import type { ReactElement } from 'react';
import { Frame } from '@/components/ui/Screen';
import { TemplateForm } from './TemplateForm';

export function NewTemplateScreen(): ReactElement {
  return (
    <Frame title="New template" back="/templates">
      <TemplateForm />
    </Frame>
  );
}
