import { t } from '../../src/i18n';
import { getFieldLabel } from '../../src/i18n/clinicalText';
import { findText, openTab, pickDateTime, pressButton } from '../support/controls';
import { findPatientRow, openPatient } from '../support/patients';
import {
  buildAncPayload,
  getRelativeDate,
  getRelativeInstant,
  seedEpisode,
  seedRecord,
} from '../support/records';
import { denyNotifications } from '../support/schedule';
import { test } from '../support/screenshots';
import { signIn } from '../support/signIn';

const LONG_NAME = 'Raden Ayu Kusumaningtyas Prameswari Wulandari Hadiningratuti';

const buildVisit = (dayOffset, time, overrides) => ({
  kind: 'ANC',
  dueAt: getRelativeInstant(dayOffset, time),
  ...overrides,
});

function seedPatient(midwife, name, gaDays, { pregnancy, ...records } = {}) {
  return seedEpisode(midwife, {
    patient: { name, phone: '+6281234567890' },
    pregnancy: { lmp: getRelativeDate(-gaDays), ...pregnancy },
    ...records,
  });
}

function seedPostnatalPatient(midwife, postnatalDay, visits) {
  const outcome = { type: 'live_birth', date: getRelativeDate(-postnatalDay) };
  return seedPatient(midwife, 'Ni Luh Sari', 280, { pregnancy: { outcome }, visits });
}

async function seedExaminedPatient(midwife, visits) {
  const sessions = [buildAncPayload(0, { bpSys: 118, bpDia: 76 }, '08:00')];
  const episode = await seedPatient(midwife, 'Siti Rahmawati', 228, { sessions, visits });
  const { id: sessionId, pregnancyId } = episode.sessions[0];
  await seedRecord(
    midwife,
    'visit',
    buildVisit(0, '08:00', { pregnancyId, sessionId, status: 'done' }),
  );
}

async function seedWorkingDay(midwife) {
  await seedExaminedPatient(midwife);
  await seedPostnatalPatient(midwife, 5, [buildVisit(0, '11:30', { kind: 'PNC' })]);
  await seedPatient(midwife, 'Maria Kolo', 290, { visits: [buildVisit(0, '13:00')] });
  await seedPatient(midwife, 'Dewi Lestari', 128, { visits: [buildVisit(-3, '08:30')] });
  await seedPatient(midwife, 'Yuliana Tefa', 270, { visits: [buildVisit(0, '09:00')] });
}

async function seedUrgentPatients(midwife) {
  const observation = { id: crypto.randomUUID(), observedAt: getRelativeInstant(0), dilationCm: 5 };
  await seedPatient(midwife, LONG_NAME, 240, {
    sessions: [buildAncPayload(0, { bpSys: 170, bpDia: 112, hbGdl: 6.5 }, '08:00')],
    visits: [buildVisit(-2), buildVisit(-20), buildVisit(0, '15:00', { notes: 'Cek ulang Hb' })],
  });
  await seedPatient(midwife, 'Fitri Handayani', 275, {
    sessions: [
      { type: 'INC', date: getRelativeInstant(0), fields: { observations: [observation] } },
    ],
  });
  const deliveredAt = getRelativeInstant(0, '09:40');
  const birth = { deliveredAt, placentaDeliveredAt: getRelativeInstant(0, '09:50') };
  await seedPatient(midwife, 'Lina Marlina', 278, {
    sessions: [{ type: 'INC', date: getRelativeInstant(0), fields: birth }],
  });
  const refusal = { destination: 'RSUD Cibinong', reason: 'Anemia berat', isRefused: true };
  await seedPatient(midwife, 'Euis Komariah', 180, {
    sessions: [buildAncPayload(-2, { hbGdl: 6.4 })],
    referrals: [{ referredAt: getRelativeInstant(-2, '10:00'), ...refusal }],
  });
  await seedPatient(midwife, 'Nurhayati', 250, {
    visits: [buildVisit(-1, '16:00'), buildVisit(0, '14:00', { status: 'cancelled' })],
    referrals: [
      { referredAt: getRelativeInstant(-1), destination: 'RSUD Cibinong', reason: 'Sungsang' },
    ],
  });
}

test('schedule: empty and loading', async ({ page, midwife, captureScreen }) => {
  const heldRoutes = [];
  await page.route('**/sync*', (route) => heldRoutes.push(route), { times: 1 });
  await signIn(page, midwife);
  await captureScreen('home-loading');
  await heldRoutes[0].continue();
  await findText(page, t('home.empty.action')).waitFor();
  await captureScreen('home-empty');
  await openTab(page, 'Schedule');
  await captureScreen('schedule-empty');
});

test('schedule: a working day', async ({ page, midwife, captureScreen }) => {
  await seedWorkingDay(midwife);
  await signIn(page, midwife);
  await findPatientRow(page, 'Dewi Lestari').waitFor();
  await captureScreen('home-day');
  await openTab(page, 'Schedule');
  await captureScreen('schedule-week');
  await findPatientRow(page, 'Maria Kolo').click();
  await captureScreen('schedule-actions');
  await pressButton(page, t('common.close'));
  await page.getByRole('button', { name: t('common.form.chooseDate') }).click();
  await captureScreen('schedule-month');
  await pressButton(page, t('schedule.calendar.next.month'));
  await page.getByRole('dialog').getByRole('radio').last().click();
  await captureScreen('schedule-empty-day');
});

test('schedule: an urgent day in a shared facility', async ({
  page,
  midwife,
  createAccount,
  captureScreen,
}) => {
  await createAccount({ name: 'Rina Marlina', facilityId: midwife.account.user.facilityId });
  await seedWorkingDay(midwife);
  await seedUrgentPatients(midwife);
  await signIn(page, midwife);
  await findPatientRow(page, 'Fitri Handayani').waitFor();
  await captureScreen('home-urgent');
  await page.getByRole('button', { name: `5 ${t('common.today')}` }).click();
  await captureScreen('schedule-day');
  await pressButton(page, t('schedule.showAll'));
  await captureScreen('schedule-all-missed');
});

test('schedule: the visit form', async ({ page, context, midwife, captureScreen }) => {
  await seedPatient(midwife, LONG_NAME, 200);
  await signIn(page, midwife);
  await denyNotifications(page);
  await findText(page, t('home.today.empty')).waitFor();
  await context.setOffline(true);
  await captureScreen('home-offline-no-visits');
  await openTab(page, 'Schedule');
  await pressButton(page, t('schedule.calendar.next.week'));
  await pressButton(page, t('schedule.newVisit'));
  await captureScreen('schedule-choose-patient');
  await findPatientRow(page, LONG_NAME).click();
  await captureScreen('schedule-form');
  await pickDateTime(page, getFieldLabel('dueAt'), getRelativeInstant(-2));
  await pressButton(page, t('schedule.form.save'));
  await captureScreen('schedule-form-error');
  await pickDateTime(page, getFieldLabel('dueAt'), getRelativeInstant(7));
  await pressButton(page, t('schedule.form.save'));
  await findText(page, t('common.pending')).waitFor();
  await captureScreen('schedule-pending-denied');
  await openTab(page, 'Profile');
  await captureScreen('schedule-settings-denied');
});

test('schedule: Patient Detail', async ({ page, midwife, captureScreen }) => {
  const openVisits = () =>
    page.getByRole('tab', { name: t('patients.detail.segments.visits') }).click();
  await seedExaminedPatient(midwife, [
    buildVisit(-30, '09:00', { status: 'cancelled' }),
    buildVisit(-9),
  ]);
  await seedPostnatalPatient(midwife, 0);
  await signIn(page, midwife);
  await openPatient(page, 'Siti Rahmawati');
  await openVisits();
  await captureScreen('schedule-segment');
  await pressButton(page, t('common.back'));
  await openPatient(page, 'Ni Luh Sari');
  await openVisits();
  await captureScreen('schedule-segment-postnatal');
});
