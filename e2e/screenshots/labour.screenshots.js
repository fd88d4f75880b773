import { getInstantMinutesAgo } from '../../testing/relativeDates';
import { t } from '../../src/i18n';
import {
  answerDialog,
  chooseMenuAction,
  chooseSheetAction,
  pressButton,
} from '../support/controls';
import {
  findNewbornCard,
  openLabour,
  recordObservation,
  seedLabour,
  seedObservation,
} from '../support/labour';
import { openPatient } from '../support/patients';
import { getRelativeDate, seedEpisode } from '../support/records';
import { test } from '../support/screenshots';
import { chooseValues, fillMeasurements, openNewSession, submitForm } from '../support/sessions';
import { signIn } from '../support/signIn';

const patient = { name: 'Maria Kolo' };
const observations = {
  250: {
    dilationCm: 4,
    fhrBpm: 142,
    contractionCount: 3,
    membranes: 'intact',
    bpSys: 118,
    bpDia: 76,
  },
  190: { fhrBpm: 140, contractionCount: 3, contractionDurationSec: 30 },
  130: { fhrBpm: 146, contractionCount: 3, membranes: 'clear' },
  70: { fhrBpm: 134, contractionCount: 4, contractionDurationSec: 45 },
  10: { dilationCm: 7, fhrBpm: 138, contractionCount: 3, bpSys: 120, bpDia: 80 },
};

test('admission', async ({ page, midwife, captureScreen }) => {
  await seedEpisode(midwife, { patient, pregnancy: { lmp: getRelativeDate(-276) } });
  await signIn(page, midwife);
  await openPatient(page, patient.name);
  await openNewSession(page, 'INC');
  await captureScreen('labour-admission');

  await submitForm(page, t('labour.admission.submit'));
  await captureScreen('labour-empty');

  await pressButton(page, t('common.moreActions'));
  await captureScreen('labour-menu');

  await chooseSheetAction(page, t('labour.ending.not_in_labour.action'));
  await answerDialog(page, t('labour.ending.not_in_labour.action'));
  await page.getByRole('button', { name: /^INC/ }).click();
  await captureScreen('labour-ended');
});

test('active labour', async ({ page, context, midwife, captureScreen }) => {
  const { sessions } = await seedLabour(midwife, { patient, observations });
  await signIn(page, midwife);
  await openLabour(page, patient.name);
  await captureScreen('labour-active');

  await pressButton(page, t('labour.observation.add'));
  await fillMeasurements(page, { fhrBpm: 96 });
  await captureScreen('labour-observation');

  await context.setOffline(true);
  await submitForm(page, t('labour.observation.save'));
  await captureScreen('labour-alert-pending');

  await seedObservation(midwife, sessions[0], 5, { dilationCm: 9 });
  await recordObservation(page, { dilationCm: 8 });
  await context.setOffline(false);
  await page.getByRole('button', { name: t('sessions.rejection.correct') }).waitFor();
  await captureScreen('labour-rejected');
});

test('expired draft time', async ({ page, midwife, captureScreen }) => {
  await seedLabour(midwife, { patient, observations });
  await page.clock.install();
  await signIn(page, midwife);
  await openLabour(page, patient.name);
  await pressButton(page, t('labour.observation.add'));
  await fillMeasurements(page, { fhrBpm: 140 });
  await pressButton(page, t('common.back'));

  await page.clock.fastForward('12:00');
  await pressButton(page, t('labour.observation.add'));
  await pressButton(page, t('labour.observation.save'));
  await captureScreen('labour-expired-time');
});

test('birth', async ({ page, midwife, captureScreen }) => {
  const newborns = [{ status: 'live', sex: 'female', weightG: 2400, apgar1: 7, apgar5: 9 }];
  const fields = { deliveredAt: getInstantMinutesAgo(5), deliveryMode: 'spontaneous', newborns };
  await seedLabour(midwife, { patient, observations, fields });
  await signIn(page, midwife);
  await openLabour(page, patient.name);
  await captureScreen('labour-third-stage');

  await pressButton(page, t('labour.placenta.now'));
  await pressButton(page, t('labour.observation.add'));
  await chooseValues(page, { uterineTone: 'soft' });
  await fillMeasurements(page, { bloodLossMl: 250, pulseBpm: 84, bpDia: 70, bpSys: 110 });
  await captureScreen('labour-fourth-stage-form');

  await submitForm(page, t('labour.observation.save'));
  await pressButton(page, t('labour.delivery.amend'));
  await pressButton(page, t('labour.newborn.add'));
  await chooseValues(findNewbornCard(page, 2), { status: 'stillborn' });
  await page.getByRole('radio', { name: t('sessions.reason.addedLater') }).click();
  await captureScreen('labour-delivery');

  await submitForm(page, t('labour.delivery.save'));
  await captureScreen('labour-fourth-stage');

  await chooseMenuAction(page, t('labour.details'));
  await pressButton(page, t('sessions.history.showEntries', { count: 2 }));
  await captureScreen('labour-history');

  await submitForm(page, t('labour.open'));
  await pressButton(page, t('common.back'));
  await captureScreen('labour-card');
});
