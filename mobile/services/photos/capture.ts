import AsyncStorage from '@react-native-async-storage/async-storage';
import { roomForPhotos } from '@smart-home/domain/edits/addPhoto';
import { findTask } from '@smart-home/domain/rules/jobs';
import { countOf } from '@smart-home/domain/rules/wording';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { sync } from '../device';
import { currentJob, memberSync } from '../edits';
import { resizePhoto } from './resize';

/** Where the open picker's photos belong, in case Android kills the app meanwhile. */
const TARGET_KEY = 'v1/pickerTarget';

interface Target {
  memberId: string | undefined;
  jobId: string;
  taskId: string;
}

const memberId = (): string | undefined => sync.session.getState().member?.id;

function roomLeft({ jobId, taskId }: Target): number {
  const job = currentJob(jobId);
  if (!job) throw new Error('This job is no longer on this phone');
  return roomForPhotos(job, findTask(job, taskId));
}

async function keepAll({ jobId, taskId }: Target, assets: ImagePicker.ImagePickerAsset[]): Promise<void> {
  const { addPhoto } = memberSync();
  let unreadable = 0;
  // One at a time: a decoded photo takes tens of megabytes.
  for (const asset of assets) {
    const uri = await resizePhoto(asset.uri).catch(() => null);
    if (uri) await addPhoto(jobId, taskId, uri);
    else unreadable += 1;
  }
  if (unreadable > 0) {
    throw new Error(`${countOf(unreadable, 'file')} could not be read as a photo. Use a JPEG or PNG.`);
  }
}

export async function addPhotos(
  jobId: string,
  taskId: string,
  source: 'camera' | 'library',
): Promise<'added' | 'cancelled' | 'denied'> {
  const target: Target = { memberId: memberId(), jobId, taskId };
  const room = roomLeft(target);
  // The system's library picker needs no permission.
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
  if (Platform.OS === 'android') {
    await Promise.allSettled([sync.flush(), AsyncStorage.setItem(TARGET_KEY, JSON.stringify(target))]);
  }
  const picking =
    source === 'camera'
      ? ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
      : ImagePicker.launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: room > 1,
          selectionLimit: room,
        });
  const result = await picking.catch((cause: unknown) => {
    const message = source === 'camera' ? 'The camera gave no photo' : 'That file is not a photo';
    throw new Error(`${message}. Choose one from the library.`, { cause });
  });
  if (result.canceled) return 'cancelled';
  await keepAll(target, result.assets);
  return 'added';
}

/** Adds the photo that was taken while Android had killed the app. */
export async function recoverPhotos(): Promise<void> {
  const [result, saved] = await Promise.all([
    ImagePicker.getPendingResultAsync(),
    AsyncStorage.getItem(TARGET_KEY),
  ]);
  if (!saved || !result || !('assets' in result) || !result.assets) return;
  const target = JSON.parse(saved) as Target;
  if (target.memberId === memberId()) await keepAll(target, result.assets);
}
