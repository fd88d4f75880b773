import { t } from '../../src/i18n';
import { getFieldLabel } from '../../src/i18n/clinicalText';
import { fillFields, pressButton } from '../support/controls';
import { expect } from '../support/fixtures';
import {
  openProgress,
  openSeededPatient,
  printDocument,
  saveReferral,
  shareLetter,
} from '../support/progress';
import { buildAncPayload, getRelativeInstant } from '../support/records';
import { test } from '../support/screenshots';
import {
  buildDeliveredCase,
  buildLabourPayload,
  buildRoutineCase,
  LONG_NAME,
} from './progressCases';

const TREATMENT = 'MgSO4 40% 4 g IV perlahan pukul 09.40, infus RL 20 tetes per menit. ';
const LONG_DESTINATION = 'Instalasi Gawat Darurat PONEK RSUP Nasional Dr. Cipto Mangunkusumo';

function buildReferralPayload(dayOffset, content) {
  return { referredAt: getRelativeInstant(dayOffset, '09:45'), reason: 'Anemia', ...content };
}

test('a new referral and its letter', async ({ page, midwife, language, captureScreen }) => {
  const content = buildRoutineCase(230);
  content.sessions.push(
    buildAncPayload(0, {
      bpSys: 170,
      bpDia: 110,
      pulseBpm: 92,
      proteinuria: '+2',
      oedema: true,
      dangerSigns: ['severe_headache'],
    }),
  );
  const referrals = [
    buildReferralPayload(-60, {
      destination: 'RSUD Cibinong',
      returnedAt: getRelativeInstant(-58),
    }),
    buildReferralPayload(-2, { destination: 'RS Sentra Medika', isRefused: true }),
  ];
  await openSeededPatient(page, midwife, { ...content, referrals });
  await page.context().setOffline(true);
  await openProgress(page);
  await pressButton(page, t('patients.actions.refer'));
  await captureScreen('referral-form');
  await pressButton(page, t('progress.referral.save'));
  await captureScreen('referral-form-invalid');
  await fillFields(page, { [getFieldLabel('treatment')]: TREATMENT });
  await saveReferral(page, 'RSUD Cibinong');
  await captureScreen('referral-open');
  await printDocument(page, await shareLetter(page), `screenshots/${language}/referral-letter.pdf`);

  await page.evaluate(() => delete HTMLDialogElement.prototype.showModal);
  await pressButton(page, t('documents.letter.share'));
  await captureScreen('referral-share-failed');
  await pressButton(page, t('common.back'));
  await page.getByRole('button', { name: t('documents.record.share') }).waitFor();
  await pressButton(page, t('common.back'));
  await captureScreen('referral-cards');
});

function buildLabourCase() {
  const content = buildRoutineCase(275);
  return { ...content, sessions: [...content.sessions, buildLabourPayload(0)] };
}

const LONG_LETTERS = [
  { name: 'labour', buildCase: buildLabourCase, repeatCount: 25 },
  { name: 'postnatal', buildCase: buildDeliveredCase, repeatCount: 4 },
];

for (const { name, buildCase, repeatCount } of LONG_LETTERS) {
  test(`a ${name} letter with long texts`, async ({ page, midwife, language, captureScreen }) => {
    const content = buildCase();
    const text = TREATMENT.repeat(repeatCount);
    await openSeededPatient(page, midwife, {
      ...content,
      patient: { ...content.patient, name: LONG_NAME },
      manualRisks: ['hiv', 'diabetes'].map((code) => ({
        code,
        active: true,
        detectedAt: getRelativeInstant(-30),
      })),
      referrals: [
        buildReferralPayload(0, {
          destination: LONG_DESTINATION,
          reason: text,
          treatment: text,
          isRefused: true,
        }),
      ],
    });
    await page.getByRole('button', { name: LONG_DESTINATION }).click();
    await page.getByRole('switch').click();
    await captureScreen(`referral-refused-${name}`);
    const path = `screenshots/${language}/referral-letter-${name}.pdf`;

    expect(await printDocument(page, await shareLetter(page), path)).toBe(1);
  });
}
