import { act, fireEvent, screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns';
import { ScrollView } from 'react-native';

import { buildCreate, buildRegistration } from '../../../testing/recordChanges';
import { pressButton, renderScreen } from '../../../testing/renderScreen';
import { signInOffline } from '../../../testing/testSignIn';
import { CTG_KEY, getConsultationResource, getCtgResource } from '../../api/resources';
import { restoreAppLock, useAppLockStore } from '../../store/appLockStore';
import { getApiClient } from '../../store/authStore';
import { saveMessageText } from '../../store/messageDrafts';
import { queryClient, refreshQueries } from '../../store/queryClient';
import { saveChanges } from '../../store/recordsStore';
import { useSyncStore } from '../../store/syncStore';
import { CONSULTATION_ROUTES, OBSTETRICIAN_ROUTES } from './routes';

const TRACE_WITHOUT_FHR = {
  id: 'ctg-1',
  status: 'sent',
  startedAt: subMinutes(new Date(), 60).toISOString(),
  durationSec: 600,
  fhr: Array(600).fill(null),
  toco: Array(600).fill(10),
  baselineSeriesBpm: [],
  decelerations: [],
  baselineBpm: null,
  variabilityBpm: null,
  decelerationCount: null,
  accelerationCount: null,
  signalLossPercent: 100,
  warnings: ['no_fhr'],
};
const CONSULTATION = {
  id: 'consultation-1',
  status: 'open',
  ctgId: TRACE_WITHOUT_FHR.id,
  ctg: TRACE_WITHOUT_FHR,
  patientName: 'Siti Rahmawati',
  midwife: { id: 'midwife-1', name: 'Ayu Lestari' },
  question: 'Mohon sarannya.',
  messages: [],
  unreadCount: 0,
};

function renderThread({ waitingMinutes = 0, routes = CONSULTATION_ROUTES, ...overrides } = {}) {
  const createdAt = subMinutes(new Date(), waitingMinutes).toISOString();
  const { id, ctgId } = CONSULTATION;
  queryClient.setQueryData(getConsultationResource(id).queryKey, {
    ...CONSULTATION,
    createdAt,
    ...overrides,
  });
  queryClient.setQueryData(getCtgResource(ctgId).queryKey, TRACE_WITHOUT_FHR);
  return renderScreen(routes.Consultation, { params: { consultationId: id }, routes });
}

/** Goes online. Returns the mock of the API, whose requests stay pending unless a test answers. */
function mockApi() {
  useSyncStore.setState({ isOnline: true });
  return jest.spyOn(getApiClient(), 'request').mockReturnValue(new Promise(() => {}));
}

const pressTab = (name) => act(async () => fireEvent.press(screen.getByRole('tab', { name })));

const advanceFrame = () => act(async () => jest.advanceTimersByTime(16));

beforeEach(() => signInOffline());

test('after 15 unanswered minutes the thread says not to delay a referral', async () => {
  await renderThread({ waitingMinutes: 15 });

  expect(screen.getByText(/Do not delay a referral/)).toBeOnTheScreen();
});

test('an unsent message stays readable after the thread is closed', async () => {
  saveMessageText(CONSULTATION.id, 'DJJ sekarang 100.');

  await renderThread({ status: 'closed', answeredAt: new Date().toISOString() });

  expect(screen.getByDisplayValue('DJJ sekarang 100.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send message' })).toBeDisabled();
});

test("the thread's trace opens with a warning and no estimates when it has no FHR", async () => {
  await renderThread();

  await pressButton(/CTG trace/);

  expect(screen.getByText(/Check the heartbeat with a Doppler/)).toBeOnTheScreen();
  expect(screen.getAllByText('–')).toHaveLength(3);
});

test('after a referral the thread opens its letter instead of a second form', async () => {
  const [patient, pregnancy] = buildRegistration();
  const pregnancyId = pregnancy.id;
  const referredAt = subMinutes(new Date(), 1).toISOString();
  await saveChanges([patient, pregnancy, buildCreate('referral', { pregnancyId, referredAt })]);

  await renderThread({ pregnancyId, waitingMinutes: 15 });

  expect(screen.getByRole('button', { name: 'Open referral letter' })).toBeOnTheScreen();
});

describe.each([
  ['in the background', { backgroundedAt: 0 }],
  ['below the app lock', { isEnabled: true, isLocked: true }],
])('an unread thread %s', (_, appLockState) => {
  const readRequest = expect.objectContaining({ url: `/consultations/${CONSULTATION.id}/read` });
  let request;

  beforeEach(async () => {
    request = mockApi();
    useAppLockStore.setState(appLockState);
    await renderThread({ unreadCount: 1 });
  });
  afterEach(() => act(restoreAppLock));

  test('stays unread', () => {
    expect(request).not.toHaveBeenCalledWith(readRequest);
  });

  test('is marked as read once the app is visible', async () => {
    await act(async () => useAppLockStore.setState({ backgroundedAt: null, isLocked: false }));

    expect(request).toHaveBeenCalledWith(readRequest);
  });
});

describe('for the obstetrician', () => {
  const routes = OBSTETRICIAN_ROUTES;

  test('a loaded trace is fetched again after its link has changed', async () => {
    const request = mockApi();
    await renderThread({ routes });
    await pressTab('Messages');
    await act(() => refreshQueries(CTG_KEY));

    await pressTab('Trace');

    expect(request).toHaveBeenCalledWith(expect.objectContaining({ url: '/ctg/ctg-1' }));
  });

  test('opening the messages scrolls to an unread one', async () => {
    const sentAt = new Date().toISOString();
    const messages = [{ id: 'message-1', sender: CONSULTATION.midwife, text: 'DJJ 90', sentAt }];
    await renderThread({ routes, messages, unreadCount: 1 });
    await advanceFrame();
    ScrollView.prototype.scrollToEnd.mockClear();

    await pressTab('Messages (1)');
    await advanceFrame();

    expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled();
  });
});
