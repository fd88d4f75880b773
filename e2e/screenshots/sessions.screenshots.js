import { t } from '../../src/i18n';
import { formatFieldValue } from '../../src/i18n/clinicalText';
import { chooseMenuAction, chooseSheetAction, pressButton } from '../support/controls';
import { openPatient } from '../support/patients';
import { getRelativeDate, getRelativeInstant, seedEpisode } from '../support/records';
import { test } from '../support/screenshots';
import {
  chooseValues,
  fillMeasurements,
  openNewSession,
  saveSession,
  submitForm,
} from '../support/sessions';
import { signIn } from '../support/signIn';

const LONG_NAME = 'Raden Ayu Siti Nurhaliza Kusumawardhani Purnamasari Wijayant';
const EARLIER_ANC = {
  type: 'ANC',
  date: getRelativeInstant(-63),
  fields: { bpSys: 128, bpDia: 84, weightKg: 59.5, muacCm: 26, fundalCm: 23, fhrBpm: 148 },
};

async function openSeededPatient(page, midwife, content) {
  const { patient } = await seedEpisode(midwife, content);
  await signIn(page, midwife);
  await openPatient(page, patient.name);
}

test('ANC form', async ({ page, context, midwife, captureScreen }) => {
  await openSeededPatient(page, midwife, { sessions: [EARLIER_ANC] });
  await pressButton(page, t('sessions.newSession'));
  await captureScreen('sessions-sheet');

  await chooseSheetAction(page, t('sessions.titles.ANC'));
  await fillMeasurements(page, { weightKg: '63,4', bpDia: 95, bpSys: 150 });
  await captureScreen('sessions-anc');

  await page.getByRole('button', { name: t('sessions.screening.title') }).click();
  await page
    .getByRole('checkbox', { name: formatFieldValue('dangerSigns', 'blurred_vision') })
    .click();
  await chooseValues(page, { proteinuria: '+2', hivResult: 'non_reactive', oedema: true });
  await fillMeasurements(page, { hbGdl: 25 });
  await pressButton(page, t('sessions.save'));
  await captureScreen('sessions-anc-error');

  await context.setOffline(true);
  await saveSession(page, { hbGdl: '10,2', fundalCm: 31, fhrBpm: 144 });
  await captureScreen('sessions-pending');
});

test('session detail', async ({ page, midwife, captureScreen }) => {
  const fields = { ...EARLIER_ANC.fields, hbGdl: 10.2, hivResult: 'reactive', dangerSigns: [] };
  await openSeededPatient(page, midwife, {
    patient: { name: LONG_NAME },
    sessions: [{ ...EARLIER_ANC, fields, notes: 'Konseling gizi dan tanda bahaya bersama suami.' }],
  });
  const sessionCard = page.getByRole('button', { name: /^ANC/ });
  await sessionCard.click();
  await pressButton(page, t('sessions.amend'));
  await fillMeasurements(page, { bpSys: 142, pulseBpm: 88 });
  await pressButton(page, t('sessions.saveAmendment'));
  await captureScreen('sessions-amendment');

  await page.getByRole('radio', { name: t('sessions.reason.typingError') }).click();
  await submitForm(page, t('sessions.saveAmendment'));
  await sessionCard.click();
  await captureScreen('sessions-detail');

  await chooseMenuAction(page, t('sessions.corrections.voidSession.title'));
  await page.getByRole('radio', { name: t('sessions.reason.wrongPatient') }).click();
  await captureScreen('sessions-void');

  await submitForm(page, t('sessions.corrections.voidSession.submit'));
  await sessionCard.click();
  await captureScreen('sessions-voided');
});

test('PNC form', async ({ page, midwife, captureScreen }) => {
  const outcome = { type: 'live_birth', date: getRelativeDate(-5), deliveryLocation: 'hospital' };
  await openSeededPatient(page, midwife, { pregnancy: { lmp: getRelativeDate(-280), outcome } });
  await openNewSession(page, 'PNC');
  await fillMeasurements(page, { bpSys: 116, bpDia: 74, temperatureC: '38,4' });
  await captureScreen('sessions-pnc');

  await saveSession(page, { pulseBpm: 96 });
  await captureScreen('sessions-postnatal');
});

test('phone clock behind the server', async ({ page, midwife, captureScreen }) => {
  await page.clock.install({ time: getRelativeInstant(-30) });
  await openSeededPatient(page, midwife);
  await openNewSession(page, 'ANC');
  await captureScreen('sessions-clock');
});
