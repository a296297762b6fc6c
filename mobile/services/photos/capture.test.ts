import { aJob, aTask } from '@smart-home/domain/testing/builders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { signInWithFixedToken } from '@/testing/fixedSession';
import { sync } from '../device';
import { currentJob, editTask, storeJob, memberSync } from '../edits';
import { addPhotos } from './capture';
import { recoverPhotos } from './recover';

const mockFiles = new Set<string>();
const mockUpload = jest.fn();
const mockResize = jest.fn();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => 'token',
  setItemAsync: async () => undefined,
  deleteItemAsync: async () => undefined,
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
// A picked file's name is its size, such as 4032x3024.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri: string) {
      const [width, height] = uri.split('x').map(Number);
      const saveAsync = async () => (mockFiles.add('cache/resized.jpg'), { uri: 'cache/resized.jpg' });
      const context = {
        release() {},
        resize: (size: object) => (mockResize(size), context),
        renderAsync: async () =>
          width ? { width, height, saveAsync, release() {} } : Promise.reject(new Error()),
      };
      return context;
    },
  },
}));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    create() {}
    delete = () => mockFiles.delete(this.uri);
    move = async (to: Entry) => void (this.delete() && mockFiles.add(to.uri));
    upload = (url: string, options: object) => mockUpload(this.uri, url, options);
  }
  return { Paths: { document: 'documents' }, Directory: Entry, File: Entry };
});

const picker = jest.mocked(ImagePicker);
const picked = (...names: string[]) => ({ canceled: false, assets: names.map((uri) => ({ uri })) }) as never;
const job = aJob([aTask('photo'), aTask('note')]);
const photos = () => currentJob('job')!.tasks[0]!.photos;

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockFiles.clear();
  await AsyncStorage.clear();
  await signInWithFixedToken({ job });
  storeJob(job);
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true } as never);
});
afterEach(() => sync.signOut().then(sync.flush));

test('a denied camera is reported, and the library still works without asking', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false } as never);
  expect(await addPhotos('job', 'photo', 'camera')).toBe('denied');
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();

  picker.launchImageLibraryAsync.mockResolvedValue(picked('800x600'));
  expect(await addPhotos('job', 'photo', 'library')).toBe('added');
  expect(picker.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['4032x3024', [[{ width: 2048 }]]],
  ['3024x4032', [[{ height: 2048 }]]],
  ['2048x100', []],
])('a %s photo is shrunk by its long edge, and never enlarged', async (size, resizes) => {
  picker.launchCameraAsync.mockResolvedValue(picked(size));
  await addPhotos('job', 'photo', 'camera');
  expect(mockResize.mock.calls).toEqual(resizes);
  expect(photos()).toMatchObject([{ uploadState: 'pending' }]);
});

test('the picker is limited to the room left, and a cancelled one adds nothing', async () => {
  picker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await addPhotos('job', 'photo', 'library')).toBe('cancelled');
  picker.launchImageLibraryAsync.mockResolvedValue(picked('800x600'));
  await addPhotos('job', 'photo', 'library');
  await addPhotos('job', 'photo', 'library');
  await expect(addPhotos('job', 'photo', 'library')).rejects.toThrow('at most 2 photos');
  expect(picker.launchImageLibraryAsync.mock.calls.map(([options]) => options!.selectionLimit)).toEqual([
    2, 2, 1,
  ]);
});

test('a file that is no photo is named, and the others are kept', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(picked('broken', '800x600'));
  await expect(addPhotos('job', 'photo', 'library')).rejects.toThrow('1 file could not be read');
  expect(photos()).toHaveLength(1);
});

test('a photo waits in the documents folder, not the cache, until the server has taken it', async () => {
  picker.launchCameraAsync.mockResolvedValue(picked('800x600'));
  await addPhotos('job', 'photo', 'camera');
  const { id } = photos()[0]!;
  const kept = `documents/unsent-photos/${id}.jpg`;
  mockUpload.mockResolvedValueOnce({ status: 500, body: '{"code":"internal","message":"Failed"}' });
  await memberSync().sendAll();
  expect([...mockFiles]).toEqual([kept]);

  mockUpload.mockResolvedValueOnce({ status: 200, body: JSON.stringify({ job }) });
  await memberSync().sendAll();
  await jest.advanceTimersByTimeAsync(0);
  const headers = { 'Content-Type': 'image/jpeg', Authorization: `Bearer ${await sync.accessToken()}` };
  const options = expect.objectContaining({ httpMethod: 'PUT', headers });
  expect(mockUpload).toHaveBeenLastCalledWith(kept, `/api/photos/${id}/file`, options);
  expect([...mockFiles]).toEqual([]);
});

test('killed with the camera open, the app keeps the note, and on Android gives the photo to its task', async () => {
  editTask('job', 'note', { result: { text: 'Half writ' } });
  picker.launchCameraAsync.mockReturnValue(new Promise(() => undefined));
  void addPhotos('job', 'photo', 'camera');
  await jest.advanceTimersByTimeAsync(0);

  picker.getPendingResultAsync.mockResolvedValue(picked('800x600'));
  await sync.restore();
  await recoverPhotos();
  expect(currentJob('job')!.tasks[1]!.result).toEqual({ text: 'Half writ' });
  expect(photos()).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});
