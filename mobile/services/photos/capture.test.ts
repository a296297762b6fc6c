import { aJob, aTask } from '@smart-home/domain/testing/builders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { signInWithFixedToken } from '@/testing/fixedSession';
import { changePicked, usePicked } from '@/stores/pickedPhotos';
import { useToast } from '@/stores/toast';
import { sync } from '../device';
import { currentJob, editTask, storeJob, memberSync } from '../edits';
import { addPhotos } from './capture';
import { refusedPhotos } from './intake';
import { recoverPhotos } from './recover';

const mockFiles = new Set<string>();
const mockUpload = jest.fn();
const mockResize = jest.fn();
const mockWritten = jest.fn();
// Black, transparent; half-transparent red, blue.
const mockPng = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAIAAAACCAYAAABytg0kAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAGElEQVQImWNgYGD4zwAC/xkYGhgY/v8HABt5BH1lBkgKAAAAAElFTkSuQmCC',
  'base64',
);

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
// A picked file's name is its size, such as 4032x3024. A resized file's name stands for its content.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate(uri: string) {
      const [width, height] = uri.endsWith('.bmp') ? [2, 2] : uri.split('x').map(Number);
      const saveAsync = async ({ format }) => (
        mockFiles.add(`cache/${uri}.${format}`),
        { uri: `cache/${uri}.${format}` }
      );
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
    get md5() {
      return this.uri;
    }
    create() {}
    bytes = async () => new Uint8Array(mockPng);
    write = (bytes: Uint8Array) => (mockFiles.add(this.uri), mockWritten(bytes));
    delete = () => mockFiles.delete(this.uri);
    move = async (to: Entry) => void (this.delete() && mockFiles.add(to.uri));
    upload = (url: string, options: object) => mockUpload(this.uri, url, options);
  }
  return { Paths: { document: 'documents', cache: 'cache' }, Directory: Entry, File: Entry };
});

const SERVER = { 'X-Server-Time': String(Date.now()) };
const picker = jest.mocked(ImagePicker);
function picked(...files: (string | { uri: string; mimeType?: string; exif?: object })[]) {
  const assets = files.map((file) => (typeof file === 'string' ? { uri: file } : file));
  for (const { uri } of assets) mockFiles.add(uri);
  return { canceled: false, assets } as never;
}
const refused = () => refusedPhotos(usePicked.getState().photo!.refusals);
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
  expect(await addPhotos('job', 'photo', 'library')).toBe('picked');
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
  for (const file of ['800x600', '600x800']) {
    picker.launchImageLibraryAsync.mockResolvedValue(picked(file));
    await addPhotos('job', 'photo', 'library');
  }
  await expect(addPhotos('job', 'photo', 'library')).rejects.toThrow('at most 2 photos');
  expect(picker.launchImageLibraryAsync.mock.calls.map(([options]) => options!.selectionLimit)).toEqual([
    2, 2, 1,
  ]);
});

test('a file that is no photo is named, and the others are kept', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(picked('broken', '800x600'));
  await addPhotos('job', 'photo', 'library');
  expect(refused()).toMatch('1 photo not added. The file could not be read');
  expect(photos()).toHaveLength(1);
});

test('the same picture is added once, and no full-size original or spare copy is left', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(
    picked('4032x3024', '4032x3024', 'broken', '80x60', '60x80'),
  );
  await addPhotos('job', 'photo', 'library');
  expect(refused()).toMatch(/same picture already.*could not be read.*at most 2 photos/);
  expect([...mockFiles]).toEqual(photos().map(({ id }) => `documents/unsent-photos/${id}.jpg`));
  expect(photos()).toHaveLength(2);
});

test('a library photo is dated by its Exif, and a camera’s by the clock', async () => {
  const exif = { DateTimeOriginal: '2020:06:12 10:30:00', OffsetTimeOriginal: '-05:00' };
  picker.launchImageLibraryAsync.mockResolvedValue(picked({ uri: '80x60', exif }));
  picker.launchCameraAsync.mockResolvedValue(picked({ uri: '60x80', exif }));
  await addPhotos('job', 'photo', 'library');
  await addPhotos('job', 'photo', 'camera');
  const now = new Date(sync.serverNow()).toISOString();
  expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ exif: true }));
  expect(photos()).toMatchObject([
    { source: 'library', takenAt: '2020-06-12T15:30:00.000Z', addedAt: now },
    { source: 'camera', takenAt: now, addedAt: now },
  ]);
});

test('a PNG is put on white before it becomes a JPEG', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(picked({ uri: '2x2', mimeType: 'image/png' }));
  await addPhotos('job', 'photo', 'library');
  const bottomRow = [127, 127, 255, 255, 0, 0, 0, 0];
  const topRow = [0, 0, 0, 255, 255, 255, 0, 0];
  expect([...mockWritten.mock.calls[0][0].subarray(54)]).toEqual([...bottomRow, ...topRow]);
  expect(photos()[0]!.digest).toMatch(/bmp\.jpeg$/);
  expect(mockFiles.size).toBe(1);
});

test.each([
  ['60x80', 'done', null],
  ['broken', 'todo', expect.stringMatching('“The photo task” is not done. 1 photo not added')],
])('a Done that waits for the file %s leaves the task %s', async (second, status, message) => {
  useToast.setState({ message: null });
  mockResize.mockImplementationOnce(() => changePicked(job.tasks[0]!, () => ({ doneWaits: true })));
  picker.launchImageLibraryAsync.mockResolvedValue(picked('4032x3024', second));
  await addPhotos('job', 'photo', 'library');
  expect(currentJob('job')!.tasks[0]!.status).toBe(status);
  expect(useToast.getState().message).toEqual(message);
});

test('a photo waits in the documents folder, not the cache, until the server has taken it', async () => {
  picker.launchCameraAsync.mockResolvedValue(picked('800x600'));
  await addPhotos('job', 'photo', 'camera');
  const { id } = photos()[0]!;
  const kept = `documents/unsent-photos/${id}.jpg`;
  mockUpload.mockResolvedValueOnce({
    status: 500,
    headers: SERVER,
    body: '{"code":"internal","message":"Failed"}',
  });
  await memberSync().sendAll();
  expect([...mockFiles]).toEqual([kept]);

  mockUpload.mockResolvedValueOnce({ status: 200, headers: SERVER, body: JSON.stringify({ job }) });
  await memberSync().sendAll();
  await jest.advanceTimersByTimeAsync(0);
  const headers = { 'Content-Type': 'image/jpeg', Authorization: `Bearer ${await sync.accessToken()}` };
  const options = expect.objectContaining({ httpMethod: 'PUT', headers });
  expect(mockUpload).toHaveBeenLastCalledWith(kept, `/api/photos/${id}/file`, options);
  expect([...mockFiles]).toEqual([`cache/uploaded-photos/${id}.jpg`]);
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
