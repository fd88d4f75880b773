import { chooseMenuAction, findText, pickDateTime, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { findNewbornCard } from './support/labour';
import { addPatient, fillPatientForm } from './support/patients';
import { fetchRecords, getRelativeDate, getRelativeInstant } from './support/records';
import {
  chooseValues,
  fillMeasurements,
  openNewSession,
  saveSession,
  submitForm,
} from './support/sessions';
import { signIn } from './support/signIn';

/** Days from today. The records are entered with past dates, which the server accepts. */
const BIRTH_DAY = -120;
const POSTNATAL_DAYS = { KF1: 1, KF2: 5, KF3: 14, KF4: 35 };

async function recordAnc(page) {
  await openNewSession(page, 'ANC');
  await pickDateTime(page, 'Session time', getRelativeInstant(BIRTH_DAY - 28));
  await saveSession(page, { bpSys: 118, bpDia: 76, fhrBpm: 140, secondFetusFhrBpm: 148, hbGdl: 9 });
  await expect(findText(page, 'Anaemia Hb 9')).toBeVisible();
}

async function recordObservationAt(page, instant, textByField) {
  await pressButton(page, 'Observation');
  await pickDateTime(page, 'Observation time', instant);
  await fillMeasurements(page, textByField);
  await submitForm(page, 'Save observation');
}

async function recordLabourAcrossMidnight(page) {
  await openNewSession(page, 'INC');
  await pickDateTime(page, 'Admission time', getRelativeInstant(BIRTH_DAY - 1, '21:00'));
  await fillMeasurements(page, { fhrBpm: 138, dilationCm: 5 });
  await submitForm(page, 'Admit');
  await recordObservationAt(page, getRelativeInstant(BIRTH_DAY, '01:00'), { dilationCm: 8 });
  await expect(findText(page, /Prepare a referral/)).toBeVisible();
}

async function recordTwins(page) {
  await pressButton(page, 'Record birth');
  await pickDateTime(page, 'Time of birth', getRelativeInstant(BIRTH_DAY, '02:30'));
  await chooseValues(page, { deliveryMode: 'spontaneous' });
  await pressButton(page, 'Add another newborn');
  await fillMeasurements(findNewbornCard(page, 1), { weightG: '2.400' });
  await chooseValues(findNewbornCard(page, 2), { status: 'stillborn' });
  await fillMeasurements(findNewbornCard(page, 2), { weightG: '2.100' });
  await submitForm(page, 'Save birth');
  await expect(findText(page, 'Stillborn · 2100 g')).toBeVisible();
}

async function recordThirdAndFourthStage(page) {
  await pressButton(page, 'Choose time');
  await pickDateTime(page, 'Time of placenta', getRelativeInstant(BIRTH_DAY, '02:45'));
  await fillMeasurements(page, { bloodLossMl: 300 });
  await submitForm(page, 'Save birth');
  await expect(findText(page, 'Placenta not recorded.')).toBeHidden();
  await recordObservationAt(page, getRelativeInstant(BIRTH_DAY, '03:00'), { pulseBpm: 84 });
  await pressButton(page, 'Back');
}

async function recordPostnatalSessions(page) {
  for (const [code, postnatalDay] of Object.entries(POSTNATAL_DAYS)) {
    await openNewSession(page, 'PNC');
    await pickDateTime(page, 'Session time', getRelativeInstant(BIRTH_DAY + postnatalDay));
    await expect(page.getByRole('radio', { name: code })).toBeChecked();
    await saveSession(page, { bpSys: 112, bpDia: 72, temperatureC: '36,7' });
  }
}

async function closePregnancy(page) {
  await chooseMenuAction(page, 'Close pregnancy');
  await chooseValues(page, { closureReason: 'completed' });
  await submitForm(page, 'Close pregnancy');
  await expect(page.getByRole('button', { name: 'New session' })).toBeHidden();
}

async function startSecondPregnancy(page) {
  await pressButton(page, 'New pregnancy');
  await fillPatientForm(page, { lmp: getRelativeDate(-45) });
  await submitForm(page, 'Save pregnancy');
  await expect(findText(page, /G2P1A0/)).toBeVisible();
  await expect(findText(page, 'Interval 2 months')).toBeVisible();
  await expect(findText(page, /Anaemia/)).toBeHidden();
}

test('lifecycle: from registration through twins and KF1-KF4 to a second pregnancy', async ({
  page,
  midwife,
}) => {
  test.slow();
  await signIn(page, midwife);

  await addPatient(page, { lmp: getRelativeDate(BIRTH_DAY - 262) });
  await recordAnc(page);
  await recordLabourAcrossMidnight(page);
  await recordTwins(page);
  await recordThirdAndFourthStage(page);
  await recordPostnatalSessions(page);
  await closePregnancy(page);
  await startSecondPregnancy(page);

  await expect
    .poll(() => fetchRecords(midwife, 'pregnancy'))
    .toMatchObject([{ closureReason: 'completed' }, { lastBirthDate: getRelativeDate(BIRTH_DAY) }]);
  const newborns = [
    { status: 'live', weightG: 2400 },
    { status: 'stillborn', weightG: 2100 },
  ];
  expect(await fetchRecords(midwife, 'session')).toMatchObject([
    { type: 'ANC' },
    { type: 'INC', fields: { newborns, bloodLossMl: 300 } },
    ...Object.keys(POSTNATAL_DAYS).map((pncVisit) => ({ type: 'PNC', fields: { pncVisit } })),
  ]);
});
