import { t } from '../src/i18n';
import { findText, pickDateTime, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  openProgress,
  openSeededPatient,
  printDocument,
  saveReferral,
  shareLetter,
  shareRecord,
} from './support/progress';
import { buildAncPayload, fetchRecords, getRelativeInstant, seedEpisode } from './support/records';
import { openNewSession, saveSession } from './support/sessions';

const buildSevereSession = () => buildAncPayload(0, { bpSys: 170, bpDia: 110 });

const buildOpenReferral = () => ({
  referredAt: getRelativeInstant(-1),
  destination: 'RSUD Cibinong',
  reason: 'Anaemia',
});

function findChartPoints(page, title) {
  return page.getByRole('img', { name: `${title} chart` }).locator('circle');
}

test('progress: three sessions recorded offline give their points and verdicts', async ({
  page,
  midwife,
}) => {
  await openSeededPatient(page, midwife, { pregnancy: { prePregnancyWeightKg: 54 } });
  await page.context().setOffline(true);
  const sessions = [
    [-116, { bpSys: 118, bpDia: 76, weightKg: '56,5', fundalCm: 15, hbGdl: 11.8 }],
    [-63, { bpSys: 128, bpDia: 84, weightKg: 59.5, fundalCm: 23, hbGdl: 10.2 }],
    [0, { bpSys: 150, bpDia: 95, weightKg: 63.4, fundalCm: 31, fhrBpm: 144, muacCm: 26 }],
  ];
  for (const [dayOffset, values] of sessions) {
    await openNewSession(page, 'ANC');
    await pickDateTime(page, t('sessions.date'), getRelativeInstant(dayOffset));
    await saveSession(page, values);
  }

  await openProgress(page);

  for (const [title, pointCount, verdict] of [
    ['Blood pressure', 6, '150/95 mmHg · high'],
    ['Fundal height', 3, '31 cm · in range'],
    ['Weight gain', 3, '+9.4 kg · in range'],
    ['Fetal heart rate', 1, '144 bpm · normal'],
    ['Haemoglobin', 2, '10.2 g/dL · low'],
    ['MUAC', 1, '26 cm · normal'],
  ]) {
    await expect(findChartPoints(page, title)).toHaveCount(pointCount);
    await expect(findText(page, verdict)).toBeVisible();
  }
});

test('progress: a one-page letter made offline shows markup in a name literally', async ({
  page,
  midwife,
}) => {
  await openSeededPatient(page, midwife, {
    patient: { name: '<b>Ani & Co</b>' },
    sessions: [buildSevereSession()],
  });
  await page.context().setOffline(true);
  await openProgress(page);
  await pressButton(page, t('patients.actions.refer'));
  await saveReferral(page, 'RSUD Cibinong');

  const letter = await shareLetter(page);

  expect(letter.text).toContain('<b>Ani & Co</b>');
  expect(letter.text).toContain('Severe hypertension: BP 170/110 mmHg');
  expect(await printDocument(page, letter)).toBe(1);
});

test('progress: a press on a point opens its session', async ({ page, midwife }) => {
  const sessions = [
    buildAncPayload(-63, { fundalCm: 23, complaints: 'Back pain' }),
    buildAncPayload(0, { fundalCm: 31 }),
  ];
  await openSeededPatient(page, midwife, { sessions });
  await openProgress(page);

  // The press goes to the point's position, where its touch target covers it.
  await findChartPoints(page, 'Fundal height').first().click({ force: true });

  await expect(findText(page, 'Back pain')).toBeVisible();
});

test('progress: a press on close points offers their sessions', async ({ page, midwife }) => {
  const sessions = [
    buildAncPayload(-7, { hbGdl: 10, complaints: 'Dizziness' }),
    buildAncPayload(0, { hbGdl: 11 }),
  ];
  await openSeededPatient(page, midwife, { sessions });
  await openProgress(page);

  await page.getByRole('button', { name: 'choose among 2 sessions' }).click();
  await page.getByRole('button', { name: '10 g/dL · low' }).click();

  await expect(findText(page, 'Dizziness')).toBeVisible();
});

test('progress: the pregnancy record is shared under her name', async ({ page, midwife }) => {
  await openSeededPatient(page, midwife, { sessions: [buildSevereSession()] });
  await openProgress(page);

  const record = await shareRecord(page);

  expect(record.fileName).toMatch(/^Pregnancy-record-Siti-Rahmawati-[\d-]+\.pdf$/);
  expect(record.text).toContain('170/110 mmHg · high');
});

test("referral: another patient's destination is one press away", async ({ page, midwife }) => {
  await seedEpisode(midwife, { patient: { name: 'Maria Kolo' }, referrals: [buildOpenReferral()] });
  await openSeededPatient(page, midwife, { sessions: [buildSevereSession()] });
  await openProgress(page);
  await pressButton(page, t('patients.actions.refer'));

  await page.getByRole('radio', { name: 'RSUD Cibinong' }).click();
  await pressButton(page, 'Save referral');

  await expect
    .poll(() => fetchRecords(midwife, 'referral'))
    .toMatchObject([{ destination: 'RSUD Cibinong' }, { destination: 'RSUD Cibinong' }]);
});

test('referral: her return ends the wait for news, and undo restores it', async ({
  page,
  midwife,
}) => {
  await openSeededPatient(page, midwife, { referrals: [buildOpenReferral()] });
  const heading = page.getByRole('heading', { name: t('clinical.awaitingReferral') });

  await pressButton(page, 'Record her return');
  await expect(heading).toBeHidden();
  await pressButton(page, 'Undo');

  await expect(heading).toBeVisible();
});

test('referral: a refusal added by editing reaches the server', async ({ page, midwife }) => {
  await openSeededPatient(page, midwife, { referrals: [buildOpenReferral()] });
  await page.getByRole('button', { name: 'RSUD Cibinong' }).click();
  await pressButton(page, 'Edit referral');

  await page.getByRole('checkbox', { name: 'refused' }).click();
  await pressButton(page, 'Save referral');

  await expect
    .poll(() => fetchRecords(midwife, 'referral'))
    .toMatchObject([{ isRefused: true, reason: 'Anaemia' }]);
});
