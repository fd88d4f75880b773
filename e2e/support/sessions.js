import { t } from '../../src/i18n';
import { formatValueWithoutUnit, getFieldLabel } from '../../src/i18n/clinicalText';
import { chooseOption, chooseSheetAction, fillFields, pressButton } from './controls';

/** From Patient Detail, opens the form of a new session of `type`: 'ANC', 'INC' or 'PNC'. */
export async function openNewSession(page, type) {
  await pressButton(page, t('sessions.newSession'));
  await chooseSheetAction(page, t(`sessions.titles.${type}`));
}

/** Types `{ bpSys: 120, hbGdl: '10,9' }` into the clinical fields within `container`. */
export async function fillMeasurements(container, textByField) {
  for (const [field, text] of Object.entries(textByField)) {
    await fillFields(container, { [getFieldLabel(field)]: text });
  }
}

/** Selects `{ presentation: 'breech' }` in the clinical fields within `container`. */
export async function chooseValues(container, valueByField) {
  for (const [field, value] of Object.entries(valueByField)) {
    await chooseOption(container, getFieldLabel(field), formatValueWithoutUnit(field, value));
  }
}

/** Presses the submit button `name` and waits until its form has closed. */
export async function submitForm(page, name) {
  await pressButton(page, name);
  await page.getByRole('button', { name, exact: true }).waitFor({ state: 'hidden' });
}

/** Fills the open ANC or PNC form with `textByField` and saves it. */
export async function saveSession(page, textByField) {
  await fillMeasurements(page, textByField);
  await submitForm(page, t('sessions.save'));
}

/** From Patient Detail, records an ANC session and returns there. */
export async function recordAncSession(page, textByField) {
  await openNewSession(page, 'ANC');
  await saveSession(page, textByField);
}
