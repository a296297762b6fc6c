import { canWork, taskIn } from '@smart-home/domain/rules/jobs';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { ReactElement } from 'react';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Hairline, Row } from '@/components/ui/Layout';
import { Problem } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import { memberSync } from '@/services/edits';
import { workReplacedBy } from '@/services/sync/recovery';
import { WHOLE_JOB } from '@/services/sync/state';
import { useRetry } from './useRetry';
import { distinct, type WorkLine } from './wording';
import { WorkContent, WorkSummary } from './WorkContent';

/** A job's set-aside work, or one task's, and how the confirmation names it. */
export interface Discarding {
  jobId: string;
  part?: string;
  name: string;
}

interface Props {
  jobId: string;
  /** Absent when the job has left the phone. */
  job: JobDetail | undefined;
  line: WorkLine;
  showReasons: boolean;
  isOneOfMany: boolean;
  onDiscard: () => void;
}

export function SetAsideTask({ jobId, job, line, showReasons, isOneOfMany, onDiscard }: Props): ReactElement {
  const { part, title, texts, items, photos } = line;
  const { retry, busy, problem } = useRetry(jobId);
  const moving = useAction();
  const task = job && taskIn(job, part);
  const current = job && workReplacedBy(job, line.edits);
  const canReplace = job && task && current && canWork(job, task);
  const homes =
    job && !task && photos.length > 0
      ? job.tasks.filter((other) => other.type === 'photo' && canWork(job, other))
      : [];
  const reasons = showReasons ? distinct(line.edits.map(({ setAside }) => setAside?.message)) : [];

  return (
    <Column gap="sm">
      <Hairline />
      <WorkSummary line={line} />
      {reasons.map((reason) => (
        <AppText key={reason}>{reason}</AppText>
      ))}
      <WorkContent texts={texts} items={items} heading={current && 'Yours, set aside'} />
      {current && <WorkContent {...current} heading="On the task now" />}
      <PhotoGrid photos={photos} title={title} />
      <Problem message={problem ?? moving.problem} />
      {canReplace && (
        <Button
          variant="secondary"
          label="Replace it with yours"
          name={`Replace it with yours: ${title}`}
          guarded
          busy={busy}
          onPress={() => retry({ part, replacing: current })}
        />
      )}
      {homes.map((home) => (
        <Button
          key={home.id}
          variant="secondary"
          label={`Move to “${home.title}”`}
          busy={moving.busy}
          onPress={() => void moving.run(() => memberSync().movePhotos(jobId, part, home.id))}
        />
      ))}
      {isOneOfMany && job && (
        <Row>
          <Button
            variant="link"
            label={current ? 'Discard yours' : 'Discard'}
            name={current ? `Discard yours: ${title}` : `Discard ${title}`}
            onPress={onDiscard}
          />
          {!current && (task || part === WHOLE_JOB) && (
            <Button
              variant="link"
              label="Retry"
              name={`Retry ${title}`}
              busy={busy}
              onPress={() => retry({ part })}
            />
          )}
        </Row>
      )}
    </Column>
  );
}
