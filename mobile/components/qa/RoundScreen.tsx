import type { JobDetail } from '@smart-home/domain/schemas/job';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OpenJob } from '@/components/jobs/OpenJob';
import { Loaded } from '@/components/ui/Loaded';
import { Pane } from '@/components/ui/Screen';
import { useJudgedReviews } from '@/queries/qa';
import { Evidence } from './Evidence';

export function RoundScreen(): ReactElement {
  const { jobId, round } = useLocalSearchParams<{ jobId: string; round: string }>();
  return (
    <OpenJob jobId={jobId} back={`/jobs/${jobId}`}>
      {(job) => <Round job={job} number={Number(round)} />}
    </OpenJob>
  );
}

function Round({ job, number }: { job: JobDetail; number: number }): ReactElement {
  return (
    <Pane>
      <Loaded from={useJudgedReviews(job)}>
        {(reviews) =>
          reviews
            .find(({ round }) => round === number)
            ?.evidence.map((task) => <Evidence key={task.id} task={task} />)
        }
      </Loaded>
    </Pane>
  );
}
