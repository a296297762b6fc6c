import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

export const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const see = async (text: string | RegExp) =>
  expect((await screen.findAllByText(text))[0]).toBeVisible();

/** Stands in for Android's Back, which asks the newest listener first. Call it before rendering. */
export function watchBack() {
  const listeners = new Set<() => boolean>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(async () => void [...listeners].reverse().some((listener) => listener()));
}
