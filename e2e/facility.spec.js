import {
  createEmail,
  createPhoneNumber,
  enterCode,
  openProfileRow,
  pressRow,
  waitForCode,
} from './support/accounts';
import {
  answerDialog,
  chooseSheetAction,
  fillFields,
  findText,
  openTab,
  pressButton,
} from './support/controls';
import { expect, test as appTest } from './support/fixtures';
import { addPatient, findPatientRow, searchPatients } from './support/patients';
import { callApi, fetchRecords, seedEpisode } from './support/records';
import { openApp, signIn, submitSignIn } from './support/signIn';

const test = appTest.extend({
  colleague: async ({ createAccount, midwife }, provide) => {
    await provide(
      await createAccount({ name: 'Rina Marlina', facilityId: midwife.account.facility.id }),
    );
  },
});

function inviteMidwife(manager, email) {
  return callApi(manager, 'POST', '/invitations', { email, role: 'midwife' });
}

test("accounts: an invited midwife sees a colleague's patient", async ({
  page,
  secondPage,
  midwife,
}) => {
  const phone = createPhoneNumber();
  const { patient } = await seedEpisode(midwife);
  await signIn(page, midwife);
  await openProfileRow(page, 'Members');
  await pressButton(page, 'Invite member');
  await fillFields(page, { 'Phone number': phone });
  await pressButton(page, 'Send invitation');

  await openApp(secondPage);
  await pressButton(secondPage, 'I have an invitation code');
  await fillFields(secondPage, {
    'Invitation code': (await waitForCode(phone)).toLowerCase(),
    'Full name': 'Rina Marlina',
    'STR number': 'AB00001234567891',
    'Phone number': phone,
  });
  await pressButton(secondPage, 'Send code');
  await enterCode(secondPage, await waitForCode(phone, { messageCount: 2 }));
  await openTab(secondPage, 'Patients');
  await secondPage.getByRole('tab', { name: 'Whole facility' }).click();

  await expect(findPatientRow(secondPage, patient.name)).toBeVisible();
});

test('accounts: a midwife with an empty facility accepts an invitation later', async ({
  page,
  midwife,
  createAccount,
}) => {
  const invitee = await createAccount({ name: 'Rina Marlina' });
  const { patient } = await seedEpisode(midwife);
  await inviteMidwife(midwife, invitee.email);
  await signIn(page, invitee);

  await openProfileRow(page, invitee.account.facility.name);
  await pressRow(page, 'Join another facility');
  await fillFields(page, { 'Invitation code': await waitForCode(invitee.email) });
  await pressButton(page, 'Join');

  await expect(findText(page, 'You joined')).toBeVisible();
  await openTab(page, 'Patients');
  await searchPatients(page, patient.name);
  await expect(findPatientRow(page, patient.name)).toBeVisible();
});

test('accounts: a revoked invitation leaves the list', async ({ page, midwife }) => {
  const email = createEmail();
  await inviteMidwife(midwife, email);
  await signIn(page, midwife);

  await openProfileRow(page, 'Members');
  await pressRow(page, email);
  await chooseSheetAction(page, 'Revoke invitation');

  await expect(findText(page, email)).toHaveCount(0);
  expect(await callApi(midwife, 'GET', '/invitations')).toEqual([]);
});

test('accounts: removing a member gives her patients to the successor', async ({
  page,
  midwife,
  colleague,
}) => {
  const { patient } = await seedEpisode(colleague);
  await signIn(page, midwife);

  await openProfileRow(page, 'Members');
  await pressRow(page, 'Rina Marlina');
  await chooseSheetAction(page, 'Remove member');
  await page.getByRole('radio', { name: 'Ayu Lestari' }).click();
  await pressButton(page, 'Remove from facility');

  await expect(findText(page, 'Former members')).toBeVisible();
  expect(await fetchRecords(midwife, 'patient')).toMatchObject([
    { id: patient.id, ownerId: midwife.account.user.id },
  ]);
});

test('accounts: a removed member who is invited back sends her unsent patient', async ({
  page,
  context,
  midwife,
  colleague,
}) => {
  await signIn(page, colleague);
  await page.getByRole('button', { name: 'Add your first patient' }).waitFor();
  await context.setOffline(true);
  await addPatient(page, { name: 'Maria Kolo' });

  const query = new URLSearchParams({ successorId: midwife.account.user.id });
  await callApi(midwife, 'DELETE', `/facility/members/${colleague.account.user.id}?${query}`);
  await context.setOffline(false);
  await expect(findText(page, 'Your access was ended.')).toBeVisible();
  await inviteMidwife(midwife, colleague.email);
  await submitSignIn(page, colleague);

  await expect.poll(() => fetchRecords(midwife, 'patient')).toMatchObject([{ name: 'Maria Kolo' }]);
});

test('accounts: an admin finds a patient by NIK and changes her midwife', async ({
  page,
  midwife,
  colleague,
  createAccount,
}) => {
  const admin = await createAccount({ role: 'admin', facilityId: midwife.account.facility.id });
  const { patient } = await seedEpisode(midwife);
  await seedEpisode(midwife, { patient: { name: 'Maria Kolo' } });
  await signIn(page, admin);
  await findPatientRow(page, 'Maria Kolo').waitFor();

  await searchPatients(page, patient.nik);
  await expect(findPatientRow(page, 'Maria Kolo')).toHaveCount(0);
  await findPatientRow(page, patient.name).click();
  await chooseSheetAction(page, colleague.account.user.name);
  await answerDialog(page, 'Hand over');

  await expect(findPatientRow(page, patient.name)).toContainText(colleague.account.user.name);
});
