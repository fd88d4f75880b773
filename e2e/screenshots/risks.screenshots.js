import { t } from '../../src/i18n';
import { findText, pressButton } from '../support/controls';
import { openPatient } from '../support/patients';
import {
  buildAncPayload,
  getRelativeDate,
  getRelativeInstant,
  seedEpisode,
} from '../support/records';
import { test } from '../support/screenshots';
import { signIn } from '../support/signIn';

test('risk factors', async ({ page, midwife, captureScreen }) => {
  const { patient } = await seedEpisode(midwife, {
    sessions: [
      buildAncPayload(-63, { hbGdl: 10.2, muacCm: 23 }),
      buildAncPayload(0, { bpSys: 150, bpDia: 95, muacCm: 24, hbsagResult: 'reactive' }),
    ],
    manualRisks: [
      { code: 'chronic_hypertension', active: true, detectedAt: getRelativeInstant(-63) },
    ],
  });
  await signIn(page, midwife);
  await openPatient(page, patient.name);
  await pressButton(page, t('patients.detail.review'));
  await captureScreen('risks-all');
  await pressButton(page, t('clinical.suggestions.accept'));
  await page.getByRole('tab', { name: t('risks.views.active', { count: 4 }) }).click();
  await captureScreen('risks-active');
  await pressButton(page, t('risks.kspr.showItems'));
  await captureScreen('risks-kspr');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('risks.search.placeholder'));
  await page.getByRole('searchbox').fill('lampsia');
  await captureScreen('risks-search');
  await page.getByRole('searchbox').fill('zzzz');
  await captureScreen('risks-no-match');
});

test('risk factors after the birth', async ({ page, midwife, captureScreen }) => {
  const { patient } = await seedEpisode(midwife, {
    pregnancy: {
      lmp: getRelativeDate(-280),
      outcome: { type: 'live_birth', date: getRelativeDate(-5) },
    },
  });
  await signIn(page, midwife);
  await openPatient(page, patient.name);
  await findText(page, t('clinical.noActiveFactor')).click();
  await page.getByRole('tab', { name: t('risks.views.active', { count: 0 }) }).click();
  await captureScreen('risks-empty');
});
