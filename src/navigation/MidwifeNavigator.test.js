import { getInstantHoursAgo } from '../../testing/relativeDates';
import { act, renderAsync, screen } from '@testing-library/react-native';

import { buildCreate, buildRegistration } from '../../testing/recordChanges';
import { pressButton } from '../../testing/renderScreen';
import { signInOffline } from '../../testing/testSignIn';
import { App } from '../App';
import { saveChanges } from '../store/recordsStore';

let platform;

async function planVisit(dueAt) {
  const [patient, pregnancy] = buildRegistration({ phone: '+6281234567890' });
  const visit = buildCreate('visit', { pregnancyId: pregnancy.id, kind: 'ANC', dueAt });
  await saveChanges([patient, pregnancy, visit]);
}

async function renderApp() {
  await renderAsync(<App platform={platform} />);
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

beforeEach(async () => {
  jest.setSystemTime(new Date('2027-01-09T10:00:00+07:00'));
  ({ platform } = await signInOffline({ user: { language: 'en' } }));
});

test('a reminder tap that started the app opens Schedule on its date', async () => {
  platform.notifications.subscribeToTaps = (listener) => {
    listener({ date: '2027-01-12' });
    return () => {};
  };

  await renderApp();

  expect(screen.getByRole('heading', { name: 'Tuesday, 12 January' })).toBeOnTheScreen();
});

test('closing the app keeps the scheduled reminders', async () => {
  await planVisit('2027-01-12T02:00:00.000Z');
  await renderApp();

  await screen.unmountAsync();

  expect(platform.notifications.state.scheduled).toHaveLength(1);
});

test("Home's missed count opens the missed visits on Schedule", async () => {
  await planVisit(getInstantHoursAgo(72));
  await renderApp();

  await pressButton('Missed');

  expect(screen.getByRole('heading', { name: '1 missed' })).toBeOnTheScreen();
});

test('the month calendar names the visits of a day for screen readers', async () => {
  await planVisit(getInstantHoursAgo(72));
  await renderApp();
  await pressButton('Schedule');

  await pressButton('January 2027 · Choose date');

  const name = 'Wednesday, 6 January · 1 visit · Missed';
  expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
});
