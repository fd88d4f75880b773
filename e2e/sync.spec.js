import { answerDialog, findText, pickDateTime, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openPatient } from './support/patients';
import { callApi, fetchRecords, getRelativeInstant, seedEpisode } from './support/records';
import { fillMeasurements, openNewSession } from './support/sessions';
import { signIn, submitSignIn } from './support/signIn';
import { createConflict, createDuplicate, createRejection } from './support/syncScenarios';

async function startAncDraft(page, midwife) {
  const { patient } = await seedEpisode(midwife);
  await signIn(page, midwife);
  await openPatient(page, patient.name);
  await openNewSession(page, 'ANC');
  await fillMeasurements(page, { weightKg: 63.4 });
}

const findWeightField = (page) => page.getByRole('textbox', { name: 'Weight', exact: true });

async function fetchSessionFields(user) {
  const sessions = await fetchRecords(user, 'session');
  return sessions.map((session) => session.fields);
}

test('sync: a conflict shows both values and stores the chosen one', async ({
  page,
  midwife,
  colleague,
}) => {
  await createConflict(page, midwife, colleague);

  await pressButton(page, 'Choose values');
  await expect(page.getByRole('radio', { name: /150\/95.*On this phone/ })).toBeVisible();
  await page.getByRole('radio', { name: /130\/85.*Ratna Wulandari/ }).click();
  await pressButton(page, 'Save choices');

  await expect(findText(page, 'Everything is synced')).toBeVisible();
  expect(await fetchSessionFields(midwife)).toEqual([{ bpSys: 130, bpDia: 85, weightKg: 61 }]);
});

test('sync: joining a duplicate NIK leaves one patient with both sessions', async ({
  page,
  midwife,
  colleague,
}) => {
  await createDuplicate(page, midwife, colleague);

  await pressButton(page, 'Compare');
  await pressButton(page, 'Same woman, join');

  await expect(findText(page, 'Everything is synced')).toBeVisible();
  expect(await fetchRecords(midwife, 'patient')).toHaveLength(1);
  expect(await fetchRecords(midwife, 'session')).toHaveLength(2);
});

test('sync: a rejected session reopens with its message and is sent once corrected', async ({
  page,
  midwife,
}) => {
  await createRejection(page, midwife);

  await pressButton(page, 'Correct');
  await expect(findText(page, 'The pregnancy had already ended by then.')).toBeVisible();
  await pickDateTime(page, 'Session time', getRelativeInstant(-5));
  await pressButton(page, 'Save amendment');

  await expect.poll(() => fetchSessionFields(midwife)).toEqual([{ weightKg: 61 }]);
});

test('sync: a discarded session leaves the queue without reaching the server', async ({
  page,
  midwife,
}) => {
  await createRejection(page, midwife);

  await pressButton(page, 'Discard');
  await answerDialog(page, 'Discard');

  await expect(findText(page, 'Everything is synced')).toBeVisible();
  expect(await fetchSessionFields(midwife)).toEqual([]);
});

test('sync: a restarted app reopens the form with its draft', async ({ page, midwife }) => {
  await startAncDraft(page, midwife);
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('draft')));

  await page.reload();

  await expect(findWeightField(page)).toHaveValue('63.4');
});

test('sync: signing in after an expiry reopens the form with its draft', async ({
  page,
  context,
  midwife,
}) => {
  await startAncDraft(page, midwife);
  const newPassword = 'another-password';
  await context.setOffline(true);
  await callApi(midwife, 'POST', '/me/password', {
    currentPassword: midwife.password,
    newPassword,
  });
  await context.setOffline(false);

  await submitSignIn(page, { email: midwife.email, password: newPassword });

  await expect(findWeightField(page)).toHaveValue('63.4');
});
