import { canWork } from '@smart-home/domain/rules/jobs';
import { hasFile } from '@smart-home/domain/rules/tasks';
import { countOf } from '@smart-home/domain/rules/wording';
import type { ReactElement } from 'react';
import { AddPhotos } from '@/components/photos/AddPhotos';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { useOnline } from '@/hooks/useSync';
import { removePhoto } from '@/services/edits';
import { DoneButton } from './DoneButton';
import type { TaskProps } from './runner';
import { TaskFrame } from './TaskFrame';

export function PhotoTask({ job, task }: TaskProps<'photo'>): ReactElement {
  const online = useOnline();
  const open = canWork(job, task);
  const { minPhotos: min, maxPhotos: max } = task.config;
  const held = task.photos.filter(hasFile);
  const unsent = held.filter(({ uploadState }) => uploadState !== 'uploaded');
  const queued = unsent.length > 0 && !online;
  const caveat = {
    title: `${countOf(unsent.length, 'photo')} not uploaded yet`,
    message: 'Photos stay on this phone and upload when there is a connection. QA gets the job after that.',
    confirmLabel: 'Finish and upload later',
  };
  return (
    <TaskFrame
      job={job}
      task={task}
      footer={open ? <DoneButton task={task} caveat={queued ? caveat : undefined} /> : undefined}
    >
      <Row spread wrap>
        <AppText variant="strong" tone={held.length >= min ? 'done' : undefined}>
          {countOf(held.length, 'photo')}
        </AppText>
        <AppText variant="caption" ink="muted">
          {min === max ? `Exactly ${min}` : `At least ${min}, at most ${max}`}
        </AppText>
      </Row>
      <PhotoGrid
        photos={task.photos}
        title={task.title}
        showState
        onRemove={open ? ({ id }) => removePhoto(job.id, task.id, id) : undefined}
      />
      {open && <AddPhotos task={task} full={task.photos.length >= max} />}
    </TaskFrame>
  );
}
