import { createPhoneNumber, enterCode, openProfileRow, waitForCode } from './support/accounts';
import {
  answerDialog,
  chooseSheetAction,
  fillFields,
  findText,
  openTab,
  pressButton,
  pressRow,
} from './support/controls';
import { expect, test } from './support/fixtures';
import { findPatientRow, searchPatients } from './support/patients';
import { callApi, seedEpisode } from './support/records';
import { openApp, signIn } from './support/signIn';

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
  await callApi(midwife, 'POST', '/invitations', { email: invitee.email, role: 'midwife' });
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
