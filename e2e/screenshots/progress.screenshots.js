import { t } from '../../src/i18n';
import { openTab, pressButton } from '../support/controls';
import { chooseFilter, findPatientRow } from '../support/patients';
import { openProgress, openSeededPatient, printDocument, shareRecord } from '../support/progress';
import {
  buildAncPayload,
  getRelativeDate,
  getRelativeInstant,
  seedEpisode,
} from '../support/records';
import { test } from '../support/screenshots';
import { recordAncSession } from '../support/sessions';
import { signIn } from '../support/signIn';
import { buildDeliveredCase, buildRoutineCase, LONG_NAME } from './progressCases';

async function openCase(page, midwife, content) {
  await openSeededPatient(page, midwife, content);
  await openProgress(page);
}

test('progress at 32 weeks', async ({ page, midwife, captureScreen }) => {
  const visits = [{ kind: 'ANC', dueAt: getRelativeInstant(14) }];
  await openCase(page, midwife, { ...buildRoutineCase(228), visits });
  await captureScreen('progress-pregnant');
  await pressButton(page, t('documents.record.share'));
  await captureScreen('progress-share');
});

test('progress with no value, then one pending', async ({ page, midwife, captureScreen }) => {
  await openCase(page, midwife, {
    patient: { name: LONG_NAME },
    pregnancy: { lmp: getRelativeDate(-140) },
  });
  await captureScreen('progress-empty');
  await page.context().setOffline(true);
  await pressButton(page, t('common.back'));
  await recordAncSession(page, {
    bpSys: 110,
    bpDia: 70,
    weightKg: 58,
    fundalCm: 20,
    fhrBpm: 150,
    hbGdl: 12,
    muacCm: 25,
  });
  await openProgress(page);
  await captureScreen('progress-one-value');
});

test('progress of an undated pregnancy', async ({ page, midwife, captureScreen }) => {
  await openCase(page, midwife, { ...buildRoutineCase(228), pregnancy: { lmp: null } });
  await captureScreen('progress-undated');
});

test('progress of twins with an alert', async ({ page, midwife, captureScreen }) => {
  const sessions = [
    buildAncPayload(-160, { weightKg: 46, hbGdl: 10.4, muacCm: 22.5, bpSys: 110, bpDia: 70 }),
    buildAncPayload(-60, { weightKg: 54, fundalCm: 28, fhrBpm: 140, secondFetusFhrBpm: 152 }),
    buildAncPayload(0, {
      weightKg: 61,
      fundalCm: 38,
      fhrBpm: 136,
      secondFetusFhrBpm: 170,
      hbGdl: 6.5,
      bpSys: 190,
      bpDia: 120,
    }),
  ];
  await openCase(page, midwife, { sessions });
  await captureScreen('progress-twins');
});

test('progress past the EDD, with close points', async ({ page, midwife, captureScreen }) => {
  await openCase(page, midwife, buildRoutineCase(289));
  await captureScreen('progress-past-edd');
  await page
    .getByRole('button', { name: `${t('progress.trends.titles.bp')}:` })
    .last()
    .click();
  await captureScreen('progress-choose-session');
});

test('progress after delivery, and the record', async ({
  page,
  midwife,
  language,
  captureScreen,
}) => {
  await openCase(page, midwife, buildDeliveredCase());
  await captureScreen('progress-postnatal');
  await printDocument(
    page,
    await shareRecord(page),
    `screenshots/${language}/pregnancy-record.pdf`,
  );
});

test('progress of a pregnancy closed after a loss', async ({ page, midwife, captureScreen }) => {
  const pregnancy = {
    lmp: getRelativeDate(-100),
    outcome: { type: 'miscarriage', date: getRelativeDate(-20) },
    closedOn: getRelativeDate(0),
    closureReason: 'transferred_out',
  };
  await seedEpisode(midwife, { pregnancy });
  await signIn(page, midwife);
  await openTab(page, 'Patients');
  await chooseFilter(page, 'closed');
  await findPatientRow(page, 'Siti Rahmawati').click();
  await openProgress(page);
  await captureScreen('progress-closed');
});
