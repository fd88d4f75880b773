import { t } from '../../src/i18n';
import {
  assignPhoneNumber,
  createEmail,
  createPhoneNumber,
  openProfileRow,
} from '../support/accounts';
import { chooseSheetAction, findText, openTab, pressButton, pressRow } from '../support/controls';
import { searchPatients } from '../support/patients';
import { callApi, seedEpisode } from '../support/records';
import { test } from '../support/screenshots';
import { signIn } from '../support/signIn';

const LONG_NAME = 'Maria Magdalena Fransiska Wulandari Kusumaningrum Simanjuntak';

test('facility details', async ({ page, midwife, createAccount, captureScreen }) => {
  const { facility } = midwife.account;
  await signIn(page, midwife);
  await openProfileRow(page, facility.name);
  await captureScreen('facility-details');
  await pressButton(page, t('facility.edit'));
  await captureScreen('facility-form');
  await pressButton(page, t('common.back'));
  await pressRow(page, t('facility.join.title'));
  await captureScreen('facility-join');

  await createAccount({ facilityId: facility.id });
  await page.reload();
  await openProfileRow(page, facility.name);
  await pressRow(page, t('facility.join.title'));
  await findText(page, t('facility.join.blockedTitle')).waitFor();
  await captureScreen('facility-join-blocked');
});

test('facility members', async ({ page, context, midwife, createAccount, captureScreen }) => {
  const facilityId = midwife.account.facility.id;
  await signIn(page, midwife);
  await openProfileRow(page, t('common.tabs.Members'));
  await captureScreen('facility-members-alone');
  await pressButton(page, t('facility.invitations.invite'));
  await captureScreen('facility-invitation-form');

  const email = createEmail();
  assignPhoneNumber(await createAccount({ facilityId, name: 'Rina Marlina' }));
  await createAccount({ facilityId, name: LONG_NAME });
  const formerAdmin = await createAccount({ facilityId, role: 'admin', name: 'Budi Santoso' });
  await callApi(midwife, 'DELETE', `/facility/members/${formerAdmin.account.user.id}`);
  await callApi(midwife, 'POST', '/invitations', { role: 'admin', email });
  await callApi(midwife, 'POST', '/invitations', { role: 'midwife', phone: createPhoneNumber() });
  await pressButton(page, t('common.back'));
  await pressRow(page, email);
  await captureScreen('facility-invitation-sheet');
  await pressButton(page, t('common.close'));
  await captureScreen('facility-members');

  await context.setOffline(true);
  await captureScreen('facility-members-offline');
  await pressRow(page, 'Rina Marlina');
  await captureScreen('facility-member-sheet');
  await chooseSheetAction(page, t('facility.removal.title'));
  await captureScreen('facility-removal');
});

test('facility handover', async ({ page, midwife, colleague, captureScreen }) => {
  const { patient } = await seedEpisode(colleague);
  const query = new URLSearchParams({ successorId: midwife.account.user.id });
  await callApi(midwife, 'DELETE', `/facility/members/${colleague.account.user.id}?${query}`);
  await signIn(page, midwife);
  await openProfileRow(page, t('common.tabs.Members'));
  await pressRow(page, colleague.account.user.name);
  await captureScreen('facility-handover-former-member');

  await page.reload();
  await openProfileRow(page, midwife.account.facility.name);
  await captureScreen('facility-details-shared');
  await pressRow(page, t('facility.handover.title'));
  await findText(page, patient.name).waitFor();
  await captureScreen('facility-handover');
});

test('facility admin', async ({ page, midwife, createAccount, captureScreen }) => {
  const facilityId = midwife.account.facility.id;
  const admin = await createAccount({ facilityId, role: 'admin', name: 'Budi Santoso' });
  await createAccount({ facilityId, name: 'Rina Marlina' });
  for (const name of ['Siti Rahmawati', 'Nurhayati', LONG_NAME])
    await seedEpisode(midwife, { patient: { name } });
  await signIn(page, admin);
  await pressRow(page, LONG_NAME);
  await captureScreen('facility-admin-owner');
  await pressButton(page, t('common.close'));
  await captureScreen('facility-admin-patients');
  await searchPatients(page, 'Zubaidah');
  await findText(page, t('patients.search.noMatchTitle')).waitFor();
  await captureScreen('facility-admin-no-match');
  await openTab(page, 'Members');
  await captureScreen('facility-admin-members');

  await callApi(midwife, 'DELETE', `/facility/members/${admin.account.user.id}`);
  await findText(page, t('accounts.notices.removed.title')).waitFor();
  await captureScreen('facility-removed');
});

test('facility admin without patients', async ({ page, context, createAccount, captureScreen }) => {
  // A handler that never answers keeps the request pending.
  await page.route('**/patients/search', () => {});
  await signIn(page, await createAccount({ role: 'admin' }));
  await captureScreen('facility-admin-loading');
  await page.route('**/patients/search', (route) => route.abort());
  await page.reload();
  await findText(page, t('errors.network')).waitFor();
  await captureScreen('facility-admin-error');
  await context.setOffline(true);
  await page.getByRole('radio', { name: t('facility.directory.filters.archived') }).click();
  await captureScreen('facility-admin-offline');
  await context.setOffline(false);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await findText(page, t('facility.directory.empty.active.title')).waitFor();
  await captureScreen('facility-admin-empty');
});
