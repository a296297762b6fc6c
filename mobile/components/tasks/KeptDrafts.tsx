import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/CheckRow';
import { useDrafts } from '@/stores/drafts';

/** What was half written about a job or a task that has gone. It is back in its form if the job returns. */
export function KeptDrafts({ jobId, taskId }: { jobId: string; taskId?: string }): ReactElement[] {
  const start = taskId ? `${jobId}/${taskId}/` : `${jobId}/`;
  return Object.entries(useDrafts()).flatMap(([key, draft]) =>
    draft && key.startsWith(start) ? (
      <Card key={key}>
        <AppText variant="title">{draft.heading}</AppText>
        <AppText variant="caption" ink="muted">
          Not sent. It is kept on this phone.
        </AppText>
        {draft.chosen.map((label) => (
          <CheckRow key={label} label={label} checked />
        ))}
        {draft.text !== '' && <AppText selectable>{draft.text}</AppText>}
      </Card>
    ) : (
      []
    ),
  );
}
