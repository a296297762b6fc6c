import { canWork } from '@smart-home/domain/rules/jobs';
import { countPhotos } from '@smart-home/domain/rules/photos';
import { hasFile } from '@smart-home/domain/rules/tasks';
import { countOf } from '@smart-home/domain/rules/wording';
import { wrongPhotoIds } from '@smart-home/domain/rules/wrongPhotos';
import type { Photo } from '@smart-home/domain/schemas/photo';
import type { ReactElement } from 'react';
import { AddPhotos } from '@/components/photos/AddPhotos';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { KEEP_OPEN } from '@/components/sync/wording';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { Problem } from '@/components/ui/Notice';
import { useOnline } from '@/hooks/useSync';
import { removePhoto } from '@/services/edits';
import { refusedPhotos } from '@/services/photos/intake';
import { usePicked } from '@/stores/pickedPhotos';
import { DoneButton } from './DoneButton';
import type { TaskProps } from './runner';
import { TaskFrame } from './TaskFrame';

export function PhotoTask({ job, task }: TaskProps<'photo'>): ReactElement {
  const online = useOnline();
  const { saving = 0, doneWaits, refusals = [] } = usePicked((picked) => picked[task.id]) ?? {};
  const open = canWork(job, task) && !doneWaits;
  const { minPhotos: min, maxPhotos: max } = task.config;
  // Photos that are still being saved count already, so that Done need not hold the installer here.
  const photos = [...task.photos, ...Array.from({ length: saving }, (_, index) => standIn(task.id, index))];
  const count = countPhotos(photos);
  const unsent = photos.filter((photo) => hasFile(photo) && photo.uploadState !== 'uploaded').length;
  const caveat = {
    title: `${countOf(unsent, 'photo')} not uploaded yet`,
    message: `Photos stay on this phone, and upload while the app is open with a connection. QA gets the job after that. ${KEEP_OPEN}.`,
    confirmLabel: 'Finish and upload later',
  };
  const done = <DoneButton task={{ ...task, photos }} caveat={unsent > 0 && !online ? caveat : undefined} />;
  return (
    <TaskFrame job={job} task={task} footer={open ? done : undefined}>
      <Row spread wrap>
        <AppText variant="strong" tone={count >= min ? 'done' : undefined}>
          {countOf(count, 'photo')}
        </AppText>
        <AppText variant="caption" ink="muted">
          {min === max ? `Exactly ${min}` : `At least ${min}, at most ${max}`}
        </AppText>
      </Row>
      {open && <Problem message={refusedPhotos(refusals)} />}
      <PhotoGrid
        photos={task.photos}
        title={task.title}
        showState
        saving={saving}
        wrongIds={wrongPhotoIds(job, task)}
        onRemove={open ? ({ id }) => removePhoto(job.id, task.id, id) : undefined}
      />
      {open && <AddPhotos task={task} full={photos.length >= max} />}
    </TaskFrame>
  );
}

function standIn(taskId: string, index: number): Photo {
  const id = `picked ${index}`;
  return { id, taskId, storageKey: id, localUri: id, takenAt: '', uploadState: 'pending' };
}
