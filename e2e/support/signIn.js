import { t } from '../../src/i18n';
import { fillFields, pressButton } from './controls';

export async function openApp(page) {
  await page.goto(process.env.E2E_PREVIEW_URL);
}

/** `destinationType` is 'phone' or 'email'. */
export async function chooseDestinationType(page, destinationType) {
  await page.getByRole('tab', { name: t(`accounts.${destinationType}`) }).click();
}

export async function submitSignIn(page, { email, password }) {
  await chooseDestinationType(page, 'email');
  await fillFields(page, { [t('accounts.email')]: email, [t('accounts.password')]: password });
  await pressButton(page, t('accounts.signIn'));
}

/** Opens the app, signs in by e-mail and waits for the tabs. */
export async function signIn(page, credentials) {
  await openApp(page);
  await submitSignIn(page, credentials);
  await page.getByRole('tab', { name: t('common.tabs.Profile') }).waitFor();
}
