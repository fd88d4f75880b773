import { t } from '../../src/i18n';
import {
  assignPhoneNumber,
  buildWrongCode,
  enterCode,
  openProfileRow,
  requestSignInCode,
  waitForCode,
} from '../support/accounts';
import { fillFields, findText, openTab, pressButton, pressRow } from '../support/controls';
import { addPatient } from '../support/patients';
import { callApi } from '../support/records';
import { test } from '../support/screenshots';
import { openApp, signIn, submitSignIn } from '../support/signIn';

const LONG_NAME = 'Bdn. Raden Ayu Siti Nurhaliza Kusumawardhani Putri, S.Tr.Keb';

const waitForText = (page, key) => findText(page, t(key)).first().waitFor();

test('sign-in by phone', async ({ page, midwife, captureScreen }) => {
  const phone = assignPhoneNumber(midwife);
  await openApp(page);
  await fillFields(page, { [t('accounts.phone')]: phone });
  await page.getByRole('textbox').blur();
  await captureScreen('accounts-sign-in');

  await pressButton(page, t('accounts.sendCode'));
  const code = await waitForCode(phone);
  await enterCode(page, code.slice(0, 3));
  await captureScreen('accounts-code');
  await enterCode(page, buildWrongCode(code));
  await waitForText(page, 'errors.code_incorrect');
  await captureScreen('accounts-code-wrong');

  await page.reload();
  await requestSignInCode(page, phone);
  await page.getByRole('alert').waitFor();
  await captureScreen('accounts-rate-limit');
  await pressRow(page, t('accounts.language'));
  await captureScreen('accounts-language');
});

test('sign-in by e-mail', async ({ page, context, midwife, captureScreen }) => {
  await signIn(page, midwife);
  await callApi(midwife, 'POST', '/me/password', {
    currentPassword: midwife.password,
    newPassword: 'bulan purnama 15',
  });
  await page.reload();
  await waitForText(page, 'accounts.notices.expired.title');
  await captureScreen('accounts-expired');

  await context.setOffline(true);
  await submitSignIn(page, midwife);
  await waitForText(page, 'errors.network');
  await captureScreen('accounts-offline');
  await context.setOffline(false);

  await pressButton(page, t('accounts.forgotPassword'));
  await captureScreen('accounts-reset');
  await pressButton(page, t('accounts.sendCode'));
  await waitForText(page, 'accounts.code.title');
  await page.clock.setFixedTime(Date.now() + 61_000);
  await captureScreen('accounts-reset-code');
});

test('registration', async ({ page, captureScreen }) => {
  await openApp(page);
  await pressRow(page, t('accounts.register'));
  await captureScreen('accounts-registration-start');
  await pressRow(page, t('accounts.registration.answers.existingFacility.title'));
  await captureScreen('accounts-registration-invitation');
  await pressButton(page, t('common.back'));
  await pressRow(page, t('accounts.registration.answers.obstetrician.title'));
  await captureScreen('accounts-registration-obstetrician');
  await pressButton(page, t('common.back'));
  await pressRow(page, t('accounts.registration.answers.newFacility.title'));
  await captureScreen('accounts-registration');
  await pressButton(page, t('accounts.sendCode'));
  await captureScreen('accounts-registration-invalid');
});

test('profile', async ({ page, midwife, captureScreen }) => {
  await signIn(page, midwife);
  await openTab(page, 'Profile');
  await captureScreen('accounts-profile');
  const labelKeyByName = {
    'accounts-profile-form': 'accounts.profile.edit',
    'accounts-password': 'accounts.passwordChange.title',
    'accounts-about': 'accounts.about.title',
  };
  for (const [name, labelKey] of Object.entries(labelKeyByName)) {
    await pressRow(page, t(labelKey));
    await captureScreen(name);
    await pressButton(page, t('common.back'));
  }
});

test('sign-out and app lock', async ({ page, context, createAccount, captureScreen }) => {
  await signIn(page, await createAccount({ name: LONG_NAME }));
  await waitForText(page, 'home.empty.title');
  await context.setOffline(true);
  await addPatient(page);
  await pressButton(page, t('common.back'));
  await openTab(page, 'Profile');
  page.once('dialog', (prompt) => prompt.accept());
  await page.getByRole('switch', { name: t('accounts.appLock.title') }).click();
  await captureScreen('accounts-profile-offline');
  await openProfileRow(page, t('accounts.signOut.action'));
  await captureScreen('accounts-sign-out');

  await context.setOffline(false);
  await page.reload();
  await waitForText(page, 'accounts.appLock.fallbackTitle');
  await captureScreen('accounts-lock');
});

test('profile of an obstetrician', async ({ page, createAccount, captureScreen }) => {
  await signIn(page, await createAccount({ role: 'obstetrician', name: 'dr. Ratna Wijaya, SpOG' }));
  await openTab(page, 'Profile');
  await captureScreen('accounts-profile-obstetrician');
});
