import { act, renderHook } from '@testing-library/react-native';
import { useAction } from './useAction';

test('a double tap sends once, and a failure shows until the next try', async () => {
  const { result } = await renderHook(() => useAction());
  let fail;
  const send = jest.fn(() => new Promise((_, reject) => (fail = reject)));

  await act(async () => {
    void result.current.run(send);
    void result.current.run(send);
  });
  expect(send).toHaveBeenCalledTimes(1);
  expect(result.current.busy).toBe(true);

  await act(async () => fail(new Error('No reply')));
  expect(result.current).toMatchObject({ busy: false, problem: 'No reply' });

  await act(async () => result.current.run(() => undefined));
  expect(result.current).toMatchObject({ busy: false, problem: undefined });
});
