import { createFakeNotifications } from '../../testing/fakeNotifications';
import { buildCreate, buildRegistration } from '../../testing/recordChanges';
import { buildSignInResponse, signInOffline } from '../../testing/testSignIn';
import { waitForState } from '../../testing/waitForState';
import { addDays, toInstant } from '../domain/calendarDates';
import { summarizeHome } from '../domain/homeSummary';
import { setLanguage } from '../i18n';
import { completeSignIn, signOut } from './authStore';
import { getCaseload } from './caseload';
import { readClock } from './clockStore';
import { getEpisode, saveChanges, useRecordsStore } from './recordsStore';
import { setRemindersEnabled, useRemindersStore, watchReminders } from './remindersStore';
import { buildClosure, buildOutcomeUpdate } from './sessionChanges';

let phone;

/** The fake adapters resolve through microtasks only. */
const flushPromises = () => new Promise(setImmediate);

const getCurrentEpisode = () => getEpisode(phone.pregnancyId);

const listReminderDates = () => phone.state.scheduled.map(({ data }) => data.date);

const setLocalDate = (date, timeZone) =>
  jest.setSystemTime(new Date(toInstant(date, '10:00', timeZone)));

async function startPhone({ timeZone = 'Asia/Jakarta', dialogAnswer = 'granted' } = {}) {
  setLocalDate('2027-01-09', timeZone);
  const notifications = createFakeNotifications({ dialogAnswer });
  const locale = { getTimeZone: () => timeZone, getLanguageCode: () => 'en' };
  const { platform, account } = await signInOffline({ platform: { notifications, locale } });
  const [patient, pregnancy] = buildRegistration();
  await saveChanges([patient, pregnancy]);
  setLanguage('en');
  phone = { platform, account, timeZone, pregnancyId: pregnancy.id, state: notifications.state };
  phone.stopWatching = watchReminders();
  await flushPromises();
}

async function saveAndFlush(changes) {
  await saveChanges(changes);
  await flushPromises();
}

function planVisits(...dates) {
  const { pregnancyId, timeZone } = phone;
  const buildVisitCreate = (date) =>
    buildCreate('visit', { pregnancyId, kind: 'ANC', dueAt: toInstant(date, '09:00', timeZone) });
  return saveAndFlush(dates.map(buildVisitCreate));
}

function closeAsMaternalDeath() {
  const episode = getCurrentEpisode();
  const closure = { closedOn: '2027-01-09', closureReason: 'maternal_death' };
  return saveAndFlush(buildClosure(episode, { pregnancy: episode.pregnancy, closure }));
}

async function switchUser(user) {
  await signOut();
  await completeSignIn(buildSignInResponse(user));
  await waitForState(useRecordsStore, (state) => state.isLoaded);
  await flushPromises();
}

beforeAll(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));

afterEach(async () => {
  phone.stopWatching();
  await signOut();
  await flushPromises();
});

describe.each([
  ['Asia/Jakarta', '2027-01-11T00:00:00.000Z'],
  ['Asia/Makassar', '2027-01-10T23:00:00.000Z'],
  ['Asia/Jayapura', '2027-01-10T22:00:00.000Z'],
])('in %s', (timeZone, expectedFireAt) => {
  const eightyDates = Array.from({ length: 80 }, (_, index) => addDays('2027-01-11', index));
  const planHundredVisits = () => planVisits(...eightyDates.slice(60), ...eightyDates);

  beforeEach(() => startPhone({ timeZone }));

  test(`a visit on 12 January has its reminder at ${expectedFireAt}`, async () => {
    await planVisits('2027-01-12');

    expect(phone.state.scheduled).toMatchObject([{ fireAt: expectedFireAt }]);
  });

  test('a delivery on 10 January cancels the ANC visit of 20 January and its reminder', async () => {
    await planVisits('2027-01-20');
    expect(listReminderDates()).toEqual(['2027-01-20']);
    setLocalDate('2027-01-10', timeZone);
    const episode = getCurrentEpisode();
    const outcome = { type: 'live_birth', date: '2027-01-10' };

    await saveAndFlush(buildOutcomeUpdate(episode, { pregnancy: episode.pregnancy, outcome }));

    expect(getCurrentEpisode().visits).toMatchObject([{ status: 'cancelled' }]);
    expect(listReminderDates()).toEqual([]);
  });

  test('a pregnancy closed as a maternal death has no reminder and no late visit', async () => {
    await planVisits('2027-01-05', '2027-01-09', '2027-01-20');

    await closeAsMaternalDeath();

    const clock = readClock();
    const summary = summarizeHome(getCaseload([getCurrentEpisode()], clock), clock, null);
    expect(summary).toMatchObject({ todayItems: [], overdue: [], missed: [] });
    expect(listReminderDates()).toEqual([]);
  });

  test('a reopened pregnancy keeps its earlier visits and gets reminders for new ones', async () => {
    await planVisits('2027-01-20');
    await closeAsMaternalDeath();
    const content = { closedOn: null, closureReason: null };

    await saveAndFlush([{ record: getCurrentEpisode().pregnancy, content }]);
    await planVisits('2027-01-22');

    expect(getCurrentEpisode().visits.map(({ status }) => status)).toEqual([
      'cancelled',
      'planned',
    ]);
    expect(listReminderDates()).toEqual(['2027-01-22']);
  });

  test('100 visits on 80 dates schedule the earliest 64 dates in order', async () => {
    await planHundredVisits();

    expect(listReminderDates()).toEqual(eightyDates.slice(0, 64));
  });

  test('a start ten days later refills the 64 notifications', async () => {
    await planHundredVisits();
    phone.stopWatching();
    setLocalDate('2027-01-19', timeZone);

    phone.stopWatching = watchReminders();
    await flushPromises();

    expect(listReminderDates()).toEqual(eightyDates.slice(10, 74));
  });
});

describe('when the permission dialog is accepted', () => {
  beforeEach(() => startPhone());

  test('the dialog opens only when the first reminder is needed', async () => {
    await planVisits('2027-01-09');
    expect(phone.state.dialogCount).toBe(0);

    await planVisits('2027-01-12');

    expect(phone.state.dialogCount).toBe(1);
  });

  test('two visits on one date share a notification that names no patient', async () => {
    await planVisits('2027-01-12', '2027-01-12');

    expect(phone.state.scheduled).toEqual([
      {
        fireAt: '2027-01-11T00:00:00.000Z',
        title: '2 visits tomorrow',
        body: 'Tuesday, 12 January, from 09:00. Tap to see the schedule.',
        data: { date: '2027-01-12' },
      },
    ]);
  });

  test('signing out removes the reminders', async () => {
    await planVisits('2027-01-12');

    await signOut();
    await flushPromises();

    expect(listReminderDates()).toEqual([]);
  });

  test('switching reminders off removes them', async () => {
    await planVisits('2027-01-12');

    await setRemindersEnabled(false);

    expect(listReminderDates()).toEqual([]);
  });

  test('the setting is stored per user across a sign-out', async () => {
    await setRemindersEnabled(false);

    await switchUser({ name: 'Rina Marlina' });
    expect(useRemindersStore.getState().isEnabled).toBe(true);
    await switchUser(phone.account.user);

    expect(useRemindersStore.getState().isEnabled).toBe(false);
  });

  test('a scheduling failure is reported and retried on foreground', async () => {
    const { notifications, appState } = phone.platform;
    jest.spyOn(notifications, 'scheduleNotification').mockRejectedValueOnce(new Error('refused'));
    await planVisits('2027-01-12');
    expect(useRemindersStore.getState().hasFailed).toBe(true);

    appState.setIsForeground(true);
    await flushPromises();

    expect(listReminderDates()).toEqual(['2027-01-12']);
  });
});

describe('when the permission dialog is denied', () => {
  beforeEach(async () => {
    await startPhone({ dialogAnswer: 'denied' });
    await planVisits('2027-01-12');
  });

  test('a further visit schedules nothing and opens no second dialog', async () => {
    await planVisits('2027-01-13');

    expect(phone.state).toMatchObject({ dialogCount: 1, scheduled: [] });
  });

  test('a grant in the system settings schedules the reminders on foreground', async () => {
    phone.state.permission = 'granted';

    phone.platform.appState.setIsForeground(true);
    await flushPromises();

    expect(listReminderDates()).toEqual(['2027-01-12']);
  });
});
