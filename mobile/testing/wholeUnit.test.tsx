import { configure, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { camera } from './phoneParts';
import { startRealServer } from './realServer';
import { press, scan, see, type, watchBack } from './steps';

jest.mock('expo-camera', () => jest.requireActual('./phoneParts').scanner);
jest.mock('expo-file-system', () => jest.requireActual('./phoneParts').fileSystem);
jest.mock('expo-image', () => jest.requireActual('./phoneParts').image);
jest.mock('expo-image-manipulator', () => jest.requireActual('./phoneParts').imageManipulator);
jest.mock('expo-image-picker', () => jest.requireActual('./phoneParts').imagePicker);
jest.mock('expo-secure-store', () => jest.requireActual('./phoneParts').secureStore);
// A phone gives a hidden Activity's views `display: none`. The test renderer leaves them open to queries.
jest.mock('react', () => {
  const react = jest.requireActual('react');
  const Activity = (props) => {
    const style = { display: props.mode === 'hidden' ? 'none' : 'flex' };
    return react.createElement('View', { style }, react.createElement(react.Activity, props));
  };
  return { ...react, Activity };
});

// With a cold cache, opening a screen also compiles it.
configure({ asyncUtilTimeout: 120_000 });

let server;
beforeAll(async () => {
  server = await startRealServer();
  camera.jpeg = Buffer.from(server.jpeg, 'base64');
});
afterAll(async () => {
  await jest.requireActual('@/stores/session').signOut();
  await server.stop();
});

const serverHas = (status) =>
  waitFor(async () => expect((await server.job()).status).toBe(status), { interval: 200 });

async function signIn(email) {
  await type('Email', email);
  await type('Password', server.password);
  await press('Sign in');
  await screen.findByRole('button', { name: 'Open menu' });
}

async function fromMenu(row) {
  await press('Open menu');
  await press(row);
}

test('a unit goes from sign-in through its tasks and a review to move-in', async () => {
  const back = watchBack();
  // Replies and timers arrive when they will, not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // Expo Router's renderRouter would stop the clock, which a real server does not share.
  render(<ExpoRoot context={getMockContext('./app')} location="/" />);
  await signIn(server.installer);

  await press(/Unit 101/);
  await press('Start job');
  server.setSignal(false);
  await press('Power is on', 'checkbox');
  await press('Done');
  await see(/^Tick every item first/);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    expect.stringMatching(/^Tick every item first/),
    { queue: true },
  );
  await press('Door closes', 'checkbox');
  await press('Done');
  await press('Take photo');
  await press(/^View photo 1/);
  await see('1 of 1');
  await back();
  await press('Done');
  await press('Finish and upload later');
  await type('Note', 'Fitted');

  server.setSignal(true);
  await screen.findByRole('button', { name: 'Synced' });
  await press('Done');
  await scan({ 'NEIGHBOUR-1': -60, 'LK-20419': 120 });
  await screen.findByDisplayValue('LK-20419');
  await press('Pair device');
  await press('Submit for QA');
  await serverHas('submitted');
  await press('Back to Today');
  await fromMenu('Sign out');

  await signIn(server.admin);
  await fromMenu(/^Team/);
  await press('Invite a member');
  await type('Email', 'noor@example.com');
  await press('Send invite');
  await screen.findByLabelText('Invite link');
  await back();

  await fromMenu('Templates');
  await press('New template');
  await press('Add task');
  await type('Title', 'Test the bell');
  await back();
  await press('Discard');
  await press('Back');

  await fromMenu(/^QA Queue/);
  await press(/Unit 101/);
  await see('Serial LK-20419');
  await press('Approve all 4');
  await serverHas('approved');
  await press('Back to the queue');
  await fromMenu('Sign out');

  await signIn(server.installer);
  await press(/Unit 101/);
  await press('Move in resident');
  await type('First name', 'Noor');
  await type('Last name', 'Haddad');
  await type('Email', 'noor@example.com');
  await press('Move in resident');
  await press('Confirm move-in');
  await see('Resident moved in');

  const { status, tasks } = await server.job();
  expect([status, tasks[1].photos[0].uploadState, tasks[3].result.text]).toEqual([
    'completed',
    'uploaded',
    'Fitted',
  ]);
}, 600_000);
