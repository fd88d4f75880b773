import {
  answerDialog,
  chooseMenuAction,
  findText,
  pickDateTime,
  pressButton,
} from './support/controls';
import { expect, test } from './support/fixtures';
import { openLabour, recordObservation, seedLabour, seedObservation } from './support/labour';
import { fetchRecords } from './support/records';
import { fillMeasurements, submitForm } from './support/sessions';
import { signIn } from './support/signIn';

async function fetchLabourFields(midwife) {
  const [labour] = await fetchRecords(midwife, 'session');
  return labour.fields;
}

test.beforeEach(async ({ page, midwife }) => {
  const { patient } = await seedLabour(midwife);
  await signIn(page, midwife);
  await openLabour(page, patient.name);
});

test('an FHR reading takes two taps and the number', async ({ page, midwife }) => {
  await pressButton(page, 'Observation');
  await expect(page.getByRole('textbox', { name: 'FHR', exact: true })).toBeFocused();
  await page.keyboard.type('142');
  await pressButton(page, 'Save observation');

  await expect(findText(page, 'FHR 142 bpm')).toBeVisible();
  await expect
    .poll(() => fetchLabourFields(midwife))
    .toMatchObject({ observations: [{ fhrBpm: 142 }] });
});

test('an observation that the server rejects is corrected without a reason', async ({
  page,
  context,
  midwife,
}) => {
  const [labour] = await fetchRecords(midwife, 'session');
  await context.setOffline(true);
  await seedObservation(midwife, labour, 60, { dilationCm: 7 });
  await recordObservation(page, { dilationCm: 5 });
  await context.setOffline(false);

  await pressButton(page, 'Correct');
  await expect(findText(page, /^Dilation cannot decrease/)).toBeVisible();
  await fillMeasurements(page, { dilationCm: 8 });
  await submitForm(page, 'Save observation');

  await expect
    .poll(() => fetchLabourFields(midwife))
    .toMatchObject({ observations: [{ dilationCm: 7 }, { dilationCm: 8 }] });
});

test('a placenta time that is picked in the minute of the birth is stored', async ({
  page,
  midwife,
}) => {
  await pressButton(page, 'Record birth');
  await pickDateTime(page, 'Time of placenta', new Date());
  await submitForm(page, 'Save birth');

  await expect.poll(() => fetchLabourFields(midwife)).toHaveProperty('placentaDeliveredAt');
});

test('ending a labour as referred leads to the referral form', async ({ page, midwife }) => {
  await chooseMenuAction(page, 'End as referred');
  await answerDialog(page, 'End as referred');

  await expect(page.getByRole('textbox', { name: 'Referred to' })).toBeVisible();
  await expect.poll(() => fetchLabourFields(midwife)).toMatchObject({ disposition: 'referred' });
});
