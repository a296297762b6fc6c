import { aJob, aTask } from '@smart-home/domain/testing/builders';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { signOut } from '@/stores/session';
import { FIXED_ACCOUNT, signInWithFixedToken } from './fixedSession';

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

test('Today leads into the Task Runner, which works with no signal', async () => {
  const scheduledDate = new Date().toISOString().slice(0, 10);
  const tasks = [aTask('checklist'), aTask('note'), aTask('photo'), aTask('pairing'), aTask('move_in')];
  renderRouter('./app');
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  const jobs = [aJob(tasks, { scheduledDate })];
  await act(() =>
    signInWithFixedToken({ ...FIXED_ACCOUNT, jobIds: ['job'], jobs, guides: [], templates: [] }),
  );

  expect(await screen.findByText('0 of 5 tasks done')).toBeOnTheScreen();
  jest.mocked(fetch).mockRejectedValue(new TypeError('Network request failed'));
  await press(/Unit 101/);
  await press('Start job');
  await press('Door closes', 'checkbox');
  await press('Done');
  expect(screen.getByText('Tick every item first: 1 left')).toBeOnTheScreen();
  await press('Bolt throws', 'checkbox');
  await press('Done');

  fireEvent.changeText(await screen.findByLabelText('Note'), 'All in order');
  await press('Done');
  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  await press('Mark blocked');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'No light');
  await press('Save blocker');

  expect(await screen.findByText('Connect to pair')).toBeOnTheScreen();
  await act(signOut);
});
