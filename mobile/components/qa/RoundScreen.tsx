import { asJudged, type ReviewItem, reviewItems } from '@smart-home/domain/rules/reviewOrder';
import { wrongPhotoIds } from '@smart-home/domain/rules/wrongPhotos';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { EvidenceLog } from '@smart-home/domain/schemas/qa';
import type { Verdict } from '@smart-home/domain/schemas/review';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { OpenJob } from '@/components/jobs/OpenJob';
import { usePhotoLoads } from '@/components/photos/usePhotoLoads';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Pane } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { JOB_STATUS } from '@/constants/statuses';
import { useEvidenceLog } from '@/queries/qa';
import { useOrganization } from '@/stores/session';
import { Exceptions } from './Exceptions';
import { LoadFailure } from './LoadFailure';
import { Tiles } from './PhotoTiles';
import { RoundTitle } from './RoundCard';
import { TaskCard, TaskGrid } from './TaskCard';
import { UnitGallery } from './UnitGallery';
import { photoGap } from './useEvidence';

/** A past review, read-only, on the evidence that it judged. */
export function RoundScreen(): ReactElement {
  const { jobId, round } = useLocalSearchParams<{ jobId: string; round: string }>();
  return (
    <OpenJob jobId={jobId} back={`/jobs/${jobId}`}>
      {(job) => <RoundPane job={job} round={Number(round)} />}
    </OpenJob>
  );
}

function RoundPane({ job, round }: { job: JobDetail; round: number }): ReactElement {
  return (
    <Pane>
      <Loaded from={useEvidenceLog(job)}>{(log) => <Round job={job} log={log} round={round} />}</Loaded>
    </Pane>
  );
}

function Round({ job, log, round }: { job: JobDetail; log: EvidenceLog; round: number }): ReactElement {
  const organization = useOrganization();
  const loads = usePhotoLoads();
  const [viewing, setViewing] = useState<string>();
  const review = log.items.find((each) => each.round === round);
  if (!review) return <EmptyState icon={SearchX} title="This job has no such round" />;

  const judged = asJudged(job, review);
  const verdictOn = ({ task }: ReviewItem): Verdict | undefined =>
    review.verdicts.find(({ taskId }) => taskId === task.id);
  const items = reviewItems(judged, log, organization);

  function card(item: ReviewItem): ReactElement {
    const { verdict = 'approved', comment, photoIds } = verdictOn(item) ?? {};
    return (
      <TaskCard
        key={item.task.id}
        item={item}
        verdict={<Tag {...JOB_STATUS[verdict]} />}
        rejected={verdict === 'rejected'}
        wrongIds={photoIds}
        earlierWrongIds={wrongPhotoIds(judged, item.task)}
      >
        {comment && <Notice tone={JOB_STATUS[verdict].tone} message={comment} />}
      </TaskCard>
    );
  }

  return (
    <Tiles value={{ loads, onView: setViewing }}>
      <Row>
        <RoundTitle job={job} review={review} />
      </Row>
      <LoadFailure gaps={items.map((item) => photoGap(item, loads))} onRetry={loads.retry} />
      <Exceptions job={judged} />
      <TaskGrid items={items} card={card} />
      {viewing && (
        <UnitGallery
          unitLabel={job.unitLabel}
          items={items}
          firstId={viewing}
          onClose={() => setViewing(undefined)}
        >
          {({ photo, item }) =>
            verdictOn(item)?.photoIds?.includes(photo.id) && (
              <Notice tone="failed" title="Marked wrong" message={verdictOn(item)?.comment} />
            )
          }
        </UnitGallery>
      )}
    </Tiles>
  );
}
