import AsyncStorage from '@react-native-async-storage/async-storage';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { usePicked } from '@/stores/pickedPhotos';
import { sync } from '../device';
import { roomLeft, takeIn, type Target } from './intake';

/** Where the open picker's photos belong, in case Android kills the app meanwhile. */
const TARGET_KEY = 'v1/pickerTarget';

/** 0.1.0 saved no source. */
type SavedTarget = Omit<Target, 'source'> & Partial<Target> & { memberId: string | undefined };

const memberId = (): string | undefined => sync.session.getState().member?.id;

/** What becomes of each picked photo is told in `usePicked`. */
export async function addPhotos(
  jobId: string,
  taskId: string,
  source: Target['source'],
): Promise<'picked' | 'cancelled' | 'denied'> {
  const target = { memberId: memberId(), jobId, taskId, source };
  // To the picker, a limit of 0 is no limit.
  const room = Math.max(1, roomLeft(target) - (usePicked.getState()[taskId]?.saving ?? 0));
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
          exif: true,
          allowsMultipleSelection: room > 1,
          selectionLimit: room,
        });
  const result = await picking.catch((cause: unknown) => {
    const message = source === 'camera' ? 'The camera gave no photo' : 'That file is not a photo';
    throw new Error(`${message}. Choose one from the library.`, { cause });
  });
  if (result.canceled) return 'cancelled';
  await takeIn(target, result.assets);
  return 'picked';
}

/** Adds the photo that was taken while Android had killed the app. */
export async function recoverPhotos(): Promise<void> {
  const [result, saved] = await Promise.all([
    ImagePicker.getPendingResultAsync(),
    AsyncStorage.getItem(TARGET_KEY),
  ]);
  if (!saved || !result || !('assets' in result) || !result.assets) return;
  const target = JSON.parse(saved) as SavedTarget;
  if (target.memberId === memberId()) await takeIn({ source: 'camera', ...target }, result.assets);
}
