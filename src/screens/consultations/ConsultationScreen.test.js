import { screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns';

import { pressButton, renderScreen } from '../../../dev/testing/renderScreen';
import { signInOffline } from '../../../dev/testing/testSignIn';
import { getConsultationResource, getCtgResource } from '../../api/resources';
import { saveMessageText } from '../../store/messageDrafts';
import { queryClient } from '../../store/queryClient';
import { ConsultationScreen } from './ConsultationScreen';
import { CONSULTATION_ROUTES } from './routes';

const TRACE_WITHOUT_FHR = {
  id: 'ctg-1',
  status: 'sent',
  startedAt: '2027-01-09T03:00:00Z',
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

function renderThread({ status = 'open', waitingMinutes = 0 } = {}) {
  const createdAt = subMinutes(new Date(), waitingMinutes).toISOString();
  const { id, ctgId } = CONSULTATION;
  queryClient.setQueryData(getConsultationResource(id).queryKey, {
    ...CONSULTATION,
    status,
    createdAt,
    answeredAt: createdAt,
  });
  queryClient.setQueryData(getCtgResource(ctgId).queryKey, TRACE_WITHOUT_FHR);
  return renderScreen(ConsultationScreen, {
    params: { consultationId: id },
    routes: CONSULTATION_ROUTES,
  });
}

beforeEach(() => signInOffline());

test('after 15 unanswered minutes the thread says not to delay a referral', async () => {
  await renderThread({ waitingMinutes: 15 });

  expect(screen.getByText(/Do not delay a referral/)).toBeOnTheScreen();
});

test('an unsent message stays readable after the thread is closed', async () => {
  saveMessageText(CONSULTATION.id, 'DJJ sekarang 100.');

  await renderThread({ status: 'closed' });

  expect(screen.getByDisplayValue('DJJ sekarang 100.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send message' })).toBeDisabled();
});

test("the thread's trace opens with a warning and no estimates when it has no FHR", async () => {
  await renderThread();

  await pressButton(/CTG trace/);

  expect(screen.getByText(/Check the heartbeat with a Doppler/)).toBeOnTheScreen();
  expect(screen.getAllByText('–')).toHaveLength(3);
});
