import {
  assignPhoneNumber,
  buildWrongCode,
  createEmail,
  createPhoneNumber,
  enterCode,
  inviteObstetrician,
  openProfileRow,
  requestSignInCode,
  waitForCode,
} from './support/accounts';
import { chooseOption, fillFields, findText, pressButton, pressRow } from './support/controls';
import { expect, test } from './support/fixtures';
import { callApi } from './support/records';
import { chooseDestinationType, openApp, signIn } from './support/signIn';

const NEW_PASSWORD = 'bulan purnama 15';

const findFirstPatientButton = (page) =>
  page.getByRole('button', { name: 'Add your first patient' });

async function fetchSignedInEmail(email, password) {
  const { account } = await callApi({}, 'POST', '/auth/login', { email, password });
  return account.user.email;
}

test('acceptance 1: registering by e-mail opens an empty Home with a disabled cohort report', async ({
  page,
}) => {
  const email = createEmail();
  await openApp(page);

  await pressRow(page, 'Register');
  await pressRow(page, 'Not yet');
  await chooseOption(page, 'Practice type', 'PMB');
  await chooseDestinationType(page, 'email');
  await fillFields(page, {
    'Full name': 'Ayu Lestari',
    'STR number': '14 02 5 2 1 19-1234567',
    'Facility name': 'PMB Ayu',
    'E-mail': `${email.toUpperCase()} `,
    Password: NEW_PASSWORD,
  });
  await pressButton(page, 'Send code');
  await enterCode(page, await waitForCode(email));

  await expect(findFirstPatientButton(page)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cohort report — coming soon' })).toBeDisabled();
});

test('accounts: phone sign-in accepts the SMS code after a wrong one', async ({
  page,
  midwife,
}) => {
  const phone = assignPhoneNumber(midwife);
  await openApp(page);
  await requestSignInCode(page, phone);
  const code = await waitForCode(phone);

  await enterCode(page, buildWrongCode(code));
  await expect(page.getByRole('alert')).toContainText('The code is wrong');
  await enterCode(page, code);

  await expect(findFirstPatientButton(page)).toBeVisible();
});

test('accounts: a password reset signs in and sets the new password', async ({ page, midwife }) => {
  await openApp(page);
  await chooseDestinationType(page, 'email');
  await fillFields(page, { 'E-mail': midwife.email });

  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send code');
  await enterCode(page, await waitForCode(midwife.email));
  await fillFields(page, { 'New password': NEW_PASSWORD });
  await pressButton(page, 'Save and sign in');

  await expect(findFirstPatientButton(page)).toBeVisible();
  expect(await fetchSignedInEmail(midwife.email, NEW_PASSWORD)).toBe(midwife.email);
});

test('accounts: a password change ends the sign-in of the other phone only', async ({
  page,
  secondPage,
  midwife,
}) => {
  await Promise.all([signIn(page, midwife), signIn(secondPage, midwife)]);

  await openProfileRow(page, 'Change password');
  await fillFields(page, { 'Current password': midwife.password, 'New password': NEW_PASSWORD });
  await pressButton(page, 'Save');

  await expect(findText(secondPage, 'Your sign-in has expired')).toBeVisible();
  await pressButton(page, 'Edit profile');
  await fillFields(page, { 'Full name': 'Ayu Lestari, S.Keb' });
  await pressButton(page, 'Save');
  await expect(findText(page, 'Ayu Lestari, S.Keb')).toBeVisible();
});

test("accounts: an obstetrician registers with the operator's invitation and gets the inbox", async ({
  page,
}) => {
  const phone = createPhoneNumber();
  await inviteObstetrician(phone);
  await openApp(page);

  await pressRow(page, 'Register');
  await pressRow(page, 'I am an obstetrician');
  await fillFields(page, {
    'Invitation code': await waitForCode(phone),
    'Full name': 'dr. Ratna Wijaya, SpOG',
    'Phone number': phone,
  });
  await pressButton(page, 'Send code');
  await enterCode(page, await waitForCode(phone, { messageCount: 2 }));

  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});
