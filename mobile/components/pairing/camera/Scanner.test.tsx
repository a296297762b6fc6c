import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { startActivityAsync } from 'expo-intent-launcher';
import { AppState, Linking, Platform } from 'react-native';
import { Scanner } from './Scanner';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
  CameraView: () => null,
}));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { APPLICATION_DETAILS_SETTINGS: 'details' },
  startActivityAsync: jest.fn(),
}));

const answer = (call: unknown, granted: boolean) => (call as jest.Mock).mockResolvedValue({ granted });

test('with the camera denied it offers typing and the settings, and scans once it is allowed there', async () => {
  const listen = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: () => {} });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  answer(Camera.requestCameraPermissionsAsync, false);
  render(<Scanner caption="Point at the label" onSight={() => {}} />);

  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(screen.getByText(/Type the serial or code/)).toBeTruthy();
  expect(Platform.OS === 'android' ? startActivityAsync : openSettings).toHaveBeenCalledTimes(1);

  answer(Camera.getCameraPermissionsAsync, true);
  await act(async () => listen.mock.lastCall?.[1]('active'));
  expect(await screen.findByText('Point at the label')).toBeTruthy();
});

async function openScanner() {
  const onSight = jest.fn();
  answer(Camera.requestCameraPermissionsAsync, true);
  render(<Scanner caption="Point at the label" onSight={onSight} />);
  await screen.findByText('Point at the label');
  return { onSight, camera: () => screen.UNSAFE_getByType(CameraView) };
}

test('the torch switches on, and the zoom starts near 2× and goes round', async () => {
  const { camera } = await openScanner();
  fireEvent.press(screen.getByRole('button', { name: 'Turn torch on' }));
  expect(camera().props.enableTorch).toBe(true);

  // expo-camera's own sums, for a lens that reaches 150× on iOS and 10× on Android.
  const factor = ({ zoom }) => (Platform.OS === 'ios' ? 150 ** zoom : Math.max(1, zoom * 10));
  for (const step of [2, 4, 1]) {
    expect(Math.abs(factor(camera().props) / step - 1)).toBeLessThan(0.3);
    fireEvent.press(screen.getByRole('button', { name: `Zoom ${step}×` }));
  }
});

test('a read gives the raw text and its place in the picture, if the phone knows it', async () => {
  const { onSight, camera } = await openScanner();
  const bounds = (x, y, side) => ({ origin: { x, y }, size: { width: side, height: side } });
  fireEvent(camera(), 'layout', { nativeEvent: { layout: { width: 400, height: 200 } } });
  fireEvent(camera(), 'barcodeScanned', { data: 'LK-1', raw: '\u001d21LK-1', bounds: bounds(150, 50, 100) });
  fireEvent(camera(), 'barcodeScanned', { data: 'LK-2', bounds: bounds(50, -150, 100) });
  fireEvent(camera(), 'barcodeScanned', { data: 'LK-3', bounds: bounds(0, 0, 0) });
  fireEvent(camera(), 'barcodeScanned', { data: 'LK-4' });
  expect(onSight.mock.calls.flat()).toEqual([
    { code: '\u001d21LK-1', at: { x: 0.5, y: 0.5 } },
    { code: 'LK-2', at: { x: 0.25, y: -0.5 } },
    { code: 'LK-3' },
    { code: 'LK-4' },
  ]);
});
