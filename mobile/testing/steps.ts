import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { BackHandler } from 'react-native';

export const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const see = async (text: string | RegExp) =>
  expect((await screen.findAllByText(text))[0]).toBeVisible();

/** Shows the camera these barcodes, each this far down a picture that is 300 high. */
export async function scan(codes: Record<string, number>) {
  const camera = await waitFor(() => screen.UNSAFE_getByType(CameraView));
  fireEvent(camera, 'layout', { nativeEvent: { layout: { width: 360, height: 300 } } });
  for (const [data, y] of Object.entries(codes)) {
    const bounds = { origin: { x: 100, y }, size: { width: 160, height: 40 } };
    fireEvent(camera, 'barcodeScanned', { data, bounds });
  }
}

/** Stands in for Android's Back, which asks the newest listener first. Call it before rendering. */
export function watchBack() {
  const listeners = new Set<() => boolean>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(async () => void [...listeners].reverse().some((listener) => listener()));
}
