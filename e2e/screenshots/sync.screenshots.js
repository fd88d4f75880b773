import { t } from '../../src/i18n';
import { findText, pressButton } from '../support/controls';
import { addPatient } from '../support/patients';
import { test } from '../support/screenshots';
import { recordAncSession } from '../support/sessions';
import { signIn } from '../support/signIn';
import {
  createConflict,
  createDuplicate,
  createRejection,
  findSyncIndicator,
  openSyncScreen,
} from '../support/syncScenarios';

test('synced, offline and failed', async ({ page, context, midwife, captureScreen }) => {
  await signIn(page, midwife);
  await findSyncIndicator(page, 'synced').click();
  await captureScreen('sync-synced');

  await pressButton(page, t('common.back'));
  await context.setOffline(true);
  await addPatient(page, { name: 'Raden Ayu Siti Nurhaliza Kusumawardhani Purbaningrum Lestari' });
  await recordAncSession(page, { weightKg: 61 });
  await openSyncScreen(page);
  await captureScreen('sync-offline');

  await page.route('**/sync*', (route) => route.abort());
  await context.setOffline(false);
  await findText(page, t('errors.network')).waitFor();
  await captureScreen('sync-failed');
});

test('first download with a wrong clock', async ({ page, createAccount, captureScreen }) => {
  await page.clock.install({ time: Date.now() - 3_600_000 });
  await page.route('**/sync*', async (route) => {
    // The second page never arrives, so the download stays half done.
    if (new URL(route.request().url()).searchParams.get('cursor')) return;
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), hasMore: true, remainingCount: 300 },
    });
  });
  await signIn(page, await createAccount({ hasDemoData: true }));
  await findText(page, t('sync.download.title')).waitFor();
  await captureScreen('sync-downloading');
});

test('conflict', async ({ page, midwife, colleague, captureScreen }) => {
  await createConflict(page, midwife, colleague);
  await captureScreen('sync-attention');
  await pressButton(page, t('sync.actions.conflict'));
  await page.getByRole('radio', { name: '150/95' }).click();
  await captureScreen('sync-conflict');
});

test('duplicate', async ({ page, midwife, colleague, captureScreen }) => {
  await createDuplicate(page, midwife, colleague);
  await pressButton(page, t('sync.actions.duplicate'));
  await captureScreen('sync-duplicate');
});

test('rejection', async ({ page, midwife, captureScreen }) => {
  await createRejection(page, midwife);
  await captureScreen('sync-rejected');
  await pressButton(page, t('sync.discard.action'));
  await captureScreen('sync-discard');
});
