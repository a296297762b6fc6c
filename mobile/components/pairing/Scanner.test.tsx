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
  render(<Scanner caption="Point at the label" onRead={() => {}} />);

  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(screen.getByText(/Type the serial or code/)).toBeTruthy();
  expect(Platform.OS === 'android' ? startActivityAsync : openSettings).toHaveBeenCalledTimes(1);

  answer(Camera.getCameraPermissionsAsync, true);
  await act(async () => listen.mock.lastCall?.[1]('active'));
  expect(await screen.findByText('Point at the label')).toBeTruthy();
});

test('the torch switches on, and a read gives the label’s raw text', async () => {
  const onRead = jest.fn();
  answer(Camera.requestCameraPermissionsAsync, true);
  render(<Scanner caption="Point at the label" onRead={onRead} />);
  await screen.findByText('Point at the label');

  fireEvent.press(screen.getByRole('button', { name: 'Turn torch on' }));
  const camera = screen.UNSAFE_getByType(CameraView);
  expect(camera.props.enableTorch).toBe(true);
  fireEvent(camera, 'barcodeScanned', { data: 'LK-1', raw: '\u001d21LK-1' });
  expect(onRead).toHaveBeenCalledWith('\u001d21LK-1');
});
