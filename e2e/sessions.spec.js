import { chooseMenuAction, fillFields, findText, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { findPatientRow, openPatient } from './support/patients';
import { buildAncPayload, fetchRecords, seedEpisode } from './support/records';
import { fillMeasurements, openNewSession, recordAncSession, submitForm } from './support/sessions';
import { signIn } from './support/signIn';

const PATIENT_NAME = 'Siti Rahmawati';

async function openSeededPatient(page, midwife, ancFields) {
  const sessions = ancFields && [buildAncPayload(-7, ancFields)];
  await seedEpisode(midwife, { sessions });
  await signIn(page, midwife);
  await openPatient(page, PATIENT_NAME);
}

function findSessionCard(page) {
  return page.getByRole('button', { name: /^ANC/ });
}

test('acceptance 5: BP 150/95 activates hypertension and marks her high risk', async ({
  page,
  midwife,
}) => {
  await openSeededPatient(page, midwife);

  await recordAncSession(page, { bpSys: 150, bpDia: 95 });

  await expect(findText(page, 'Hypertension 150/95')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(findPatientRow(page, PATIENT_NAME)).toContainText('High risk');
});

test('acceptance 6: Hb 25 blocks the save with the range', async ({ page, midwife }) => {
  await openSeededPatient(page, midwife);
  await openNewSession(page, 'ANC');

  await fillMeasurements(page, { hbGdl: 25, weightKg: 60 });
  await pressButton(page, 'Save session');

  await expect(findText(page, 'Enter 3 to 20 g/dL.')).toBeInViewport();
  await pressButton(page, 'Back');
  await expect(findText(page, 'No sessions yet')).toBeVisible();
});

test('acceptance 8: a session saved offline is pending and syncs after reconnecting', async ({
  page,
  context,
  midwife,
}) => {
  await openSeededPatient(page, midwife);
  await context.setOffline(true);

  await recordAncSession(page, { weightKg: 61 });

  await expect(findSessionCard(page)).toContainText('pending');
  expect(await fetchRecords(midwife, 'session')).toEqual([]);

  await context.setOffline(false);

  await expect(findSessionCard(page)).not.toContainText('pending');
  expect(await fetchRecords(midwife, 'session')).toMatchObject([{ fields: { weightKg: 61 } }]);
});

test('a typed session reaches the server and a second signed-in client', async ({
  page,
  secondPage,
  midwife,
}) => {
  await openSeededPatient(page, midwife);

  await recordAncSession(page, { bpSys: 118, bpDia: 76, muacCm: '23,5', hbGdl: '10,9' });

  await expect
    .poll(async () => (await fetchRecords(midwife, 'session')).map(({ fields }) => fields))
    .toEqual([{ bpSys: 118, bpDia: 76, muacCm: 23.5, hbGdl: 10.9 }]);
  await signIn(secondPage, midwife);
  await openPatient(secondPage, PATIENT_NAME);
  await expect(findSessionCard(secondPage)).toContainText('118/76');
});

test("a colleague reads an amendment's author, values and reason", async ({
  page,
  secondPage,
  midwife,
  createAccount,
}) => {
  const { facilityId } = midwife.account.user;
  const colleague = await createAccount({ name: 'Rina Marlina', facilityId });
  await seedEpisode(midwife, {
    sessions: [buildAncPayload(-7, { bpSys: 150, bpDia: 80 })],
  });
  await signIn(secondPage, colleague);
  await findText(secondPage, 'Whole facility').click();
  await openPatient(secondPage, PATIENT_NAME);
  await findSessionCard(secondPage).click();
  await pressButton(secondPage, 'Amend session');

  await fillFields(secondPage, { Systolic: 120, 'Reason for the change': 'Misread the gauge' });
  await submitForm(secondPage, 'Save amendment');

  await expect(findSessionCard(secondPage)).not.toContainText('pending');
  await signIn(page, midwife);
  await openPatient(page, PATIENT_NAME);
  await findSessionCard(page).click();
  await expect(findText(page, 'Rina Marlina')).toBeVisible();
  await expect(findText(page, '150/80 mmHg → 120/80 mmHg')).toBeVisible();
  await expect(findText(page, 'Reason: Misread the gauge')).toBeVisible();
});

test('a session entered in error stays in the record and clears its risk', async ({
  page,
  midwife,
}) => {
  await openSeededPatient(page, midwife, { bpSys: 150, bpDia: 95 });
  await findSessionCard(page).click();

  await chooseMenuAction(page, 'Entered in error');
  await page.getByRole('radio', { name: 'Wrong patient' }).click();
  await submitForm(page, 'Mark as entered in error');

  await expect(findSessionCard(page)).toContainText('Entered in error');
  await expect(findText(page, 'No risk factor detected yet')).toBeVisible();
  await expect
    .poll(() => fetchRecords(midwife, 'session'))
    .toMatchObject([
      { voided: true, fields: { bpSys: 150 }, amendments: [{ reason: 'Wrong patient' }] },
    ]);
});
