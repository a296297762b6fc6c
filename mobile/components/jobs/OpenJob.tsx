import { unitName } from '@smart-home/domain/rules/wording';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { JobGone } from '@/components/sync/JobGone';
import { KeptDrafts } from '@/components/tasks/KeptDrafts';
import { Loaded } from '@/components/ui/Loaded';
import { Frame, Pane } from '@/components/ui/Screen';
import { useOpenJob } from '@/hooks/useSync';

interface Props {
  jobId: string;
  back: Href;
  children: (job: JobDetail) => ReactNode;
}

/** A screen about one job, titled with its unit. It draws from the phone's store, so it never waits for a cached job. */
export function OpenJob({ jobId, back, children }: Props): ReactElement {
  const { job, error, gone, retry } = useOpenJob(jobId);
  const label = (job ?? gone)?.unitLabel;
  return (
    <Frame title={label ? unitName(label) : 'Job'} back={back}>
      {gone ? (
        <Pane>
          <JobGone {...gone} />
          <KeptDrafts jobId={jobId} />
        </Pane>
      ) : (
        <Loaded from={{ data: job, error, refetch: retry }}>{children}</Loaded>
      )}
    </Frame>
  );
}
