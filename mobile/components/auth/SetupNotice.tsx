import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';

export function SetupNotice(): ReactElement {
  return (
    <Notice
      tone="pending"
      title="This server has no organization yet"
      message="To create it, open the one-time link that the server printed when it started."
    />
  );
}
