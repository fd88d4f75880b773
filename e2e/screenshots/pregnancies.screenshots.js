import { t } from '../../src/i18n';
import { formatFieldValue } from '../../src/i18n/clinicalText';
import { chooseMenuAction, chooseOption, pickDate, pressButton } from '../support/controls';
import { openPatient } from '../support/patients';
import { getRelativeDate, getRelativeInstant, seedEpisode } from '../support/records';
import { test } from '../support/screenshots';
import { openNewSession, submitForm } from '../support/sessions';
import { signIn } from '../support/signIn';

function chooseOutcome(page, type) {
  return chooseOption(page, t('pregnancies.outcome.type'), formatFieldValue('type', type));
}

test('outcome and closure', async ({ page, midwife, captureScreen }) => {
  const visits = [{ kind: 'ANC', dueAt: getRelativeInstant(7) }];
  const { patient } = await seedEpisode(midwife, { visits });
  await signIn(page, midwife);
  await openPatient(page, patient.name);
  await chooseMenuAction(page, t('patients.actions.close'));
  await captureScreen('pregnancies-closure');

  await pressButton(page, t('common.back'));
  await openNewSession(page, 'PNC');
  await captureScreen('pregnancies-delivery-required');

  await pressButton(page, t('pregnancies.outcome.record'));
  await chooseOutcome(page, 'live_birth');
  await pickDate(page, t('pregnancies.outcome.date'), getRelativeDate(-2));
  await captureScreen('pregnancies-outcome');

  await chooseOutcome(page, 'stillbirth');
  await submitForm(page, t('pregnancies.outcome.save'));
  await captureScreen('pregnancies-pnc-after-loss');
});
