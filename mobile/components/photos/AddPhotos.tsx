import type { Task } from '@smart-home/domain/schemas/task';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CameraDenied } from '@/components/ui/CameraDenied';
import { Problem } from '@/components/ui/Notice';
import { Touch } from '@/components/ui/Touch';
import { color, radius, space, tones } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { addPhotos } from '@/services/photos/capture';

export function AddPhotos({ task, full }: { task: Task; full: boolean }): ReactElement {
  const [denied, setDenied] = useState(false);
  // The next photo can be taken while the last is still being saved.
  const { run, problem } = useAction({ allowOverlap: true });
  const add = (source: 'camera' | 'library'): Promise<void> =>
    run(async () => setDenied((await addPhotos(task.jobId, task.id, source)) === 'denied'));
  return (
    <>
      <Problem message={problem} />
      {denied && <CameraDenied instead="Choose a photo from the library" />}
      {full ? (
        <AppText ink="muted" center>
          That is the most this task takes. Remove a photo to replace it.
        </AppText>
      ) : (
        <>
          <Touch onPress={() => add('camera')} style={styles.camera}>
            <Camera aria-hidden size={32} color={tones.progress} />
            <AppText variant="title" ink="link">
              Take photo
            </AppText>
          </Touch>
          <Button
            variant="secondary"
            icon={Images}
            label="Choose from library"
            onPress={() => add('library')}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  camera: {
    alignItems: 'center',
    gap: space.sm,
    padding: space.xl,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: tones.progress,
    borderRadius: radius.card,
    backgroundColor: color.card,
  },
});
