import { isVisitOpen } from '../src/domain/visits';
import { formatDatePattern } from '../src/i18n/format';
import {
  chooseSheetAction,
  findText,
  openTab,
  pickDateTime,
  pressButton,
} from './support/controls';
import { expect, test } from './support/fixtures';
import { findPatientRow } from './support/patients';
import { fetchRecords, getRelativeDate, getRelativeInstant, seedEpisode } from './support/records';
import { denyNotifications, listReminderDates } from './support/schedule';
import { saveSession } from './support/sessions';
import { openApp, signIn, submitSignIn } from './support/signIn';

const PATIENT_NAME = 'Siti Rahmawati';
const DAY_MS = 24 * 60 * 60 * 1000;

const findVisitRow = (page) => findPatientRow(page, PATIENT_NAME);

function seedVisit(midwife, dayOffset, time) {
  const visit = { kind: 'ANC', dueAt: getRelativeInstant(dayOffset, time) };
  return seedEpisode(midwife, { visits: [visit] });
}

async function openSchedule(page, midwife) {
  await signIn(page, midwife);
  await openTab(page, 'Schedule');
}

async function chooseVisitAction(page, name) {
  await findVisitRow(page).click();
  await chooseSheetAction(page, name);
}

function expectServerVisits(midwife, expectedVisits) {
  return expect.poll(() => fetchRecords(midwife, 'visit')).toMatchObject(expectedVisits);
}

test('acceptance 7: a visit due yesterday morning is Missed on Schedule', async ({
  page,
  midwife,
}) => {
  await seedVisit(midwife, 0, '09:00');
  await page.clock.install();
  await signIn(page, midwife);
  await expect(findVisitRow(page)).toContainText('Overdue');

  await page.clock.fastForward(DAY_MS);
  await openTab(page, 'Schedule');

  await expect(findVisitRow(page).getByText('Missed', { exact: true })).toBeVisible();
});

test('schedule: a visit is done only once its session is saved', async ({ page, midwife }) => {
  await seedVisit(midwife, -3);
  await openSchedule(page, midwife);
  await chooseVisitAction(page, 'Mark as done');
  await pressButton(page, 'Back');
  await expect(findVisitRow(page)).toContainText('Missed');

  await chooseVisitAction(page, 'Mark as done');
  await saveSession(page, { weightKg: 61 });

  await expectServerVisits(midwife, [{ status: 'done' }]);
  const [session] = await fetchRecords(midwife, 'session');
  await expectServerVisits(midwife, [{ sessionId: session.id }]);
});

test('schedule: a planned ANC and its next visit take 3 taps from Home', async ({
  page,
  midwife,
}) => {
  await seedVisit(midwife, 0, '13:00');
  await signIn(page, midwife);
  await page.evaluate(() => {
    globalThis.tapCount = 0;
    document.addEventListener('pointerdown', () => (globalThis.tapCount += 1), true);
  });

  await findVisitRow(page).click();
  await saveSession(page, { bpSys: 118, bpDia: 76, weightKg: 61 });
  await page.getByRole('button', { name: /^Plan \d/ }).click();

  expect(await page.evaluate(() => globalThis.tapCount)).toBe(3);
  await expectServerVisits(midwife, [
    { status: 'done' },
    { status: 'planned', dueAt: getRelativeInstant(14) },
  ]);
});

test('schedule: denied notifications show a banner that opens the system settings', async ({
  page,
  midwife,
}) => {
  await seedVisit(midwife, 5);
  await openApp(page);
  await denyNotifications(page);
  await submitSignIn(page, midwife);
  await openTab(page, 'Schedule');
  await expect(
    findText(page, 'This phone does not allow notifications from Purnama.'),
  ).toBeVisible();

  await pressButton(page, 'Open settings');

  const state = await page.evaluate(() => globalThis.testNotifications.state);
  expect(state).toMatchObject({ openSettingsCount: 1, scheduled: [] });
});

test('schedule: a visit added offline has a reminder that opens its day', async ({
  page,
  context,
  midwife,
}) => {
  await seedEpisode(midwife);
  await openSchedule(page, midwife);
  await pressButton(page, 'Visit');
  await findPatientRow(page, PATIENT_NAME).click();
  await context.setOffline(true);
  await pickDateTime(page, 'Date and time', getRelativeInstant(20, '14:30'));
  await pressButton(page, 'Save visit');
  await expect.poll(() => listReminderDates(page)).toEqual([getRelativeDate(20)]);
  await openTab(page, 'Home');

  await page.evaluate(() => globalThis.testNotifications.tapNotification(0));

  await expect(findVisitRow(page)).toContainText(/14:30.*Planned.*pending/);
  const name = formatDatePattern(getRelativeDate(20), 'EEEE, d MMMM');
  await expect(page.getByRole('radio', { name, checked: true })).toBeInViewport();
});

test('schedule: rescheduling a missed visit unpins it', async ({ page, midwife }) => {
  await seedVisit(midwife, -10);
  await openSchedule(page, midwife);

  await pressButton(page, 'Reschedule');
  await pickDateTime(page, 'Date and time', getRelativeInstant(0, '15:00'));
  await pressButton(page, 'Save visit');

  await expect(findVisitRow(page)).toContainText(/15:00.*Planned/);
  await expect(findText(page, '1 missed')).toBeHidden();
});

for (const action of ['Cancel visit', 'Delete visit']) {
  test(`schedule: "${action}" can be undone after it has synced`, async ({ page, midwife }) => {
    const countOpenVisits = async () =>
      (await fetchRecords(midwife, 'visit')).filter(isVisitOpen).length;
    await seedVisit(midwife, 0, '13:00');
    await openSchedule(page, midwife);
    await chooseVisitAction(page, action);
    await expect.poll(countOpenVisits).toBe(0);

    await pressButton(page, 'Undo');

    await expect.poll(countOpenVisits).toBe(1);
    await expect(findVisitRow(page)).toContainText('Planned');
  });
}

test("schedule: Home's high-risk count opens a list of the same patients", async ({
  page,
  midwife,
}) => {
  await seedEpisode(midwife, { pregnancy: { gravida: 2, para: 1, hasPreviousCaesarean: true } });
  await seedEpisode(midwife, { patient: { name: 'Maria Kolo' } });
  await signIn(page, midwife);

  await pressButton(page, '1 High risk');

  await expect(findPatientRow(page, PATIENT_NAME)).toBeVisible();
  await expect(findPatientRow(page, 'Maria Kolo')).toBeHidden();
});
