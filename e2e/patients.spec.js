import { addDays, format, milliseconds, parseISO, subYears } from 'date-fns';

import { t } from '../src/i18n';
import { chooseMenuAction, findText, openTab, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  addPatient,
  chooseFilter,
  fillPatientForm,
  findPatientRow,
  openPatient,
  searchPatients,
} from './support/patients';
import {
  buildAncPayload,
  fetchRecords,
  getRelativeDate,
  getRelativeInstant,
  seedEpisode,
} from './support/records';
import { recordAncSession } from './support/sessions';
import { signIn } from './support/signIn';

const NAME = 'Siti Rahmawati';

const findExactText = (page, text) => findText(page, text, { exact: true });

test('acceptance 2: an LMP 290 days ago gives 41w3d, Term and the EDD', async ({
  page,
  midwife,
}) => {
  await signIn(page, midwife);

  await addPatient(page, { lmp: getRelativeDate(-290) });

  await expect(findExactText(page, '41w3d')).toBeVisible();
  await expect(findExactText(page, 'Term')).toBeVisible();
  await expect(
    findExactText(page, format(parseISO(getRelativeDate(-10)), 'd MMMM yyyy')),
  ).toBeVisible();
  await pressButton(page, 'Back');
  await expect(findPatientRow(page, NAME)).toContainText(/41w3d.*Term/);
});

test('acceptance 3: four days later she is Serotinus, without a save or a reload', async ({
  page,
  midwife,
}) => {
  await seedEpisode(midwife, { pregnancy: { lmp: getRelativeDate(-290) } });
  await page.clock.install();
  await signIn(page, midwife);
  await openPatient(page, NAME);
  await expect(findExactText(page, 'Term')).toBeVisible();
  await expect(findText(page, 'No risk factor detected yet')).toBeVisible();

  await page.clock.fastForward(milliseconds({ days: 4 }));

  await expect(findExactText(page, 'Serotinus')).toBeVisible();
  await expect(findExactText(page, 'Serotinus 42w0d')).toBeVisible();
  await expect(findExactText(page, 'High risk')).toBeVisible();
});

test('acceptance 4: age 38 and height 143 cm give two factors with their values', async ({
  page,
  midwife,
}) => {
  await signIn(page, midwife);
  const dob = format(subYears(addDays(new Date(), -30), 38), 'yyyy-MM-dd');

  await addPatient(page, { dob, heightCm: 143 });

  await expect(findExactText(page, '2 risk factors')).toBeVisible();
  await expect(findExactText(page, 'Age 38')).toBeVisible();
  await expect(findExactText(page, 'Height 143 cm')).toBeVisible();
});

test('acceptance 11: archiving and restoring keeps every session', async ({ page, midwife }) => {
  const sessions = [
    buildAncPayload(-30, { bpSys: 112, bpDia: 72 }),
    buildAncPayload(-2, { bpSys: 124, bpDia: 82 }),
  ];
  await seedEpisode(midwife, { sessions });
  await signIn(page, midwife);
  await openPatient(page, NAME);

  await chooseMenuAction(page, 'Archive patient');
  await expect(findText(page, 'No active patients')).toBeVisible();
  await expect.poll(() => fetchRecords(midwife, 'patient')).toMatchObject([{ archived: true }]);
  await chooseFilter(page, 'archived');
  await pressButton(page, 'Restore patient');
  await chooseFilter(page, 'all');
  await openPatient(page, NAME);

  await expect(findText(page, '112/72')).toBeVisible();
  await expect(findText(page, '124/82')).toBeVisible();
  await expect.poll(() => fetchRecords(midwife, 'patient')).toMatchObject([{ archived: false }]);
  expect(await fetchRecords(midwife, 'session')).toHaveLength(2);
});

test('patients: undoing an archive plans her cancelled visit again', async ({ page, midwife }) => {
  await seedEpisode(midwife, { visits: [{ kind: 'ANC', dueAt: getRelativeInstant(3) }] });
  await signIn(page, midwife);
  await openPatient(page, NAME);
  await chooseMenuAction(page, 'Archive patient');
  await expect.poll(() => fetchRecords(midwife, 'visit')).toMatchObject([{ status: 'cancelled' }]);

  await pressButton(page, 'Undo');

  await expect(findPatientRow(page, NAME)).toBeVisible();
  await expect.poll(() => fetchRecords(midwife, 'visit')).toMatchObject([{ status: 'planned' }]);
});

test('patients: rows show 0w6d for an LMP 6 days ago, and GA unknown without one', async ({
  page,
  midwife,
}) => {
  await seedEpisode(midwife, { pregnancy: { lmp: getRelativeDate(-6) } });
  await seedEpisode(midwife, { patient: { name: 'Aminah' }, pregnancy: { lmp: null } });
  await signIn(page, midwife);

  await openTab(page, 'Patients');

  await expect(findPatientRow(page, NAME)).toContainText('0w6d');
  await expect(findPatientRow(page, 'Aminah')).toContainText('GA unknown');
});

test("patients: a misspelt search finds a colleague's patient", async ({
  page,
  midwife,
  createAccount,
}) => {
  const colleague = await createAccount({
    name: 'Rina Wati',
    facilityId: midwife.account.facility.id,
  });
  await seedEpisode(midwife, { patient: { name: 'Aminah' } });
  await seedEpisode(colleague);
  await signIn(page, midwife);
  await openTab(page, 'Patients');
  await expect(findPatientRow(page, 'Aminah')).toBeVisible();
  await expect(findPatientRow(page, NAME)).toBeHidden();

  await searchPatients(page, 'rachmawati');

  await expect(findPatientRow(page, NAME)).toContainText('Rina Wati');
  await expect(findPatientRow(page, 'Aminah')).toBeHidden();
});

test('patients: a known NIK starts her next pregnancy with what was typed', async ({
  page,
  midwife,
}) => {
  const { patient } = await seedEpisode(midwife, {
    pregnancy: {
      registeredOn: getRelativeDate(-500),
      lmp: getRelativeDate(-640),
      outcome: { type: 'live_birth', date: getRelativeDate(-360) },
    },
    sessions: [buildAncPayload(-400, { hbGdl: 9 })],
  });
  await signIn(page, midwife);
  await openTab(page, 'Patients');
  await pressButton(page, 'New patient');

  await fillPatientForm(page, {
    lmp: getRelativeDate(-69),
    phone: '0812-3456-7890',
    nik: patient.nik,
  });
  await pressButton(page, 'New pregnancy');
  await pressButton(page, 'Save pregnancy');

  await expect(findText(page, 'G2P1A0')).toBeVisible();
  await expect(findExactText(page, '9w6d')).toBeVisible();
  await expect(findText(page, 'Interval 9 months')).toBeVisible();
  await expect(findText(page, 'Anaemia')).toBeHidden();
  await expect
    .poll(() => fetchRecords(midwife, 'pregnancy'))
    .toMatchObject([{ closureReason: 'completed' }, { gravida: 2 }]);
  expect(await fetchRecords(midwife, 'patient')).toMatchObject([
    { name: NAME, phone: '+6281234567890' },
  ]);
});

test('patients: after a session, the next visit is offered without scrolling', async ({
  page,
  midwife,
}) => {
  await seedEpisode(midwife);
  await page.setViewportSize({ width: 360, height: 640 });
  await signIn(page, midwife);
  await openPatient(page, NAME);
  await page.getByRole('heading', { name: t('sessions.empty.title') }).scrollIntoViewIfNeeded();

  await recordAncSession(page, { bpSys: 118, bpDia: 76 });

  await expect(
    page.getByRole('button', { name: t('schedule.suggestion.otherDate') }),
  ).toBeInViewport({ ratio: 1 });
});

test('risks: a sensitive factor counts on Patient Detail without its name', async ({
  page,
  midwife,
}) => {
  await seedEpisode(midwife);
  await signIn(page, midwife);
  await openPatient(page, NAME);
  await findText(page, 'No risk factor detected yet').click();

  await page.getByRole('switch', { name: /^HIV/ }).click();

  await expect(page.getByRole('switch', { checked: true })).toContainText('Marked by Ayu Lestari');
  await pressButton(page, 'Back');
  await expect(findText(page, 'Confidential factor')).toBeVisible();
  await expect(findExactText(page, 'High risk')).toBeVisible();
  await expect(findText(page, 'HIV')).toBeHidden();
  await expect
    .poll(() => fetchRecords(midwife, 'manualRisk'))
    .toMatchObject([{ code: 'hiv', active: true }]);
});

test.describe('in Asia/Jayapura', () => {
  const timeZone = 'Asia/Jayapura';
  test.use({ timezoneId: timeZone });

  test('patients: a picked EDD is the same date in the form, the detail and the API', async ({
    page,
    createAccount,
  }) => {
    const midwife = await createAccount({ timeZone });
    const eddOverride = getRelativeDate(47);
    const expectedText = format(parseISO(eddOverride), 'd MMMM yyyy');
    await signIn(page, midwife);

    await addPatient(page, { eddOverride });

    await expect(findExactText(page, expectedText)).toBeVisible();
    await expect.poll(() => fetchRecords(midwife, 'pregnancy')).toMatchObject([{ eddOverride }]);
    await chooseMenuAction(page, 'Edit patient');
    await expect(
      page.getByRole('button', { name: `Ultrasound EDD: ${expectedText}` }),
    ).toBeVisible();
  });
});
