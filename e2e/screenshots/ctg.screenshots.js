import { writeFile } from 'node:fs/promises';

import { t } from '../../src/i18n';
import {
  findChart,
  LONG_NAME,
  openCtgList,
  openTrace,
  QUESTION,
  seedLinkedTrace,
  uploadTrace,
} from '../support/consultations';
import { answerDialog, fillFields, findText, pressButton, pressRow } from '../support/controls';
import { seedEpisode } from '../support/records';
import { resizeViewport, test } from '../support/screenshots';
import { signIn } from '../support/signIn';

const LANDSCAPE_VIEWPORTS = [
  { width: 844, height: 390 },
  { width: 640, height: 360 },
];

test('ctg list states', async ({ page, midwife, captureScreen }) => {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(/\/ctg\?/, (route) => failure.then(() => route.abort()));
  await signIn(page, midwife);
  await openCtgList(page);
  await captureScreen('ctg-list-loading');

  failRequests();
  await findText(page, t('common.errorState.title')).waitFor();
  await captureScreen('ctg-list-error');

  await page.unrouteAll();
  await pressButton(page, t('common.retry'));
  await findText(page, t('ctg.empty.title')).waitFor();
  await captureScreen('ctg-list-empty');
});

test('ctg warnings', async ({ page, context, midwife, captureScreen }) => {
  await uploadTrace(midwife, 'short');
  await seedLinkedTrace(midwife, { patient: { name: LONG_NAME } }, 'signal-loss');
  await seedLinkedTrace(midwife, {}, 'normal');
  await signIn(page, midwife);
  await openTrace(page);
  await captureScreen('ctg-detail-short');

  await pressButton(page, t('common.back'));
  await captureScreen('ctg-list');
  await pressRow(page, LONG_NAME);
  await findChart(page).waitFor();
  await captureScreen('ctg-detail-signal-loss');

  await pressButton(page, t('common.back'));
  await context.setOffline(true);
  await captureScreen('ctg-list-offline');
  await pressRow(page, 'Siti Rahmawati');
  await captureScreen('ctg-detail-not-stored');
});

test('ctg without FHR', async ({ page, midwife, captureScreen }, testInfo) => {
  const tracePath = testInfo.outputPath('trace.json');
  const samples = Array.from({ length: 900 }, (_, second) => ({ t: second, fhr: null, toco: 12 }));
  await writeFile(tracePath, JSON.stringify({ samples }));
  await uploadTrace(midwife, '--file', tracePath, '--started-at', '2025-01-09T09:00:00+07:00');
  const { patient } = await seedEpisode(midwife);
  await signIn(page, midwife);
  await openTrace(page);
  await captureScreen('ctg-detail-no-fhr');

  await pressButton(page, t('ctg.link.title'));
  await pressRow(page, patient.name);
  await answerDialog(page, t('ctg.link.confirm'));
  await findText(page, t('errors.ctg_before_pregnancy')).waitFor();
  await captureScreen('ctg-link-refused');
});

test('ctg request', async ({ page, context, midwife, language, captureScreen }) => {
  await seedEpisode(midwife, { patient: { name: 'Nurhayati' } });
  await uploadTrace(midwife, 'decelerations');
  await signIn(page, midwife);
  await openTrace(page);
  await captureScreen('ctg-detail');

  await pressButton(page, t('ctg.chart.fullScreen'));
  for (const viewport of LANDSCAPE_VIEWPORTS) {
    await resizeViewport(page, viewport);
    await page.screenshot({
      path: `screenshots/${language}/ctg-full-screen.${viewport.width}.png`,
    });
  }
  await captureScreen('ctg-full-screen');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('consultations.request.title'));
  await captureScreen('ctg-link');
  await pressRow(page, 'Nurhayati');
  await captureScreen('ctg-link-confirm');
  await answerDialog(page, t('ctg.link.confirm'));
  await fillFields(page, { [t('consultations.request.question')]: QUESTION });
  await captureScreen('ctg-request');
  await context.setOffline(true);
  await captureScreen('ctg-request-offline');
});
