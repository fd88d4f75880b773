import { t } from '../../src/i18n';
import { getFieldLabel } from '../../src/i18n/clinicalText';
import { chooseOption, fillFields, openTab, pickDate, pressButton } from './controls';
import { getRelativeDate } from './records';

const DATE_FIELDS = ['dob', 'lmp', 'eddOverride', 'lastBirthDate', 'registeredOn'];

export function findPatientRow(page, name) {
  return page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) });
}

export async function chooseFilter(page, filter) {
  const name = new RegExp(`^${t(`patients.filters.${filter}`)}( \\d+)?$`);
  await page.getByRole('radio', { name }).click();
}

export async function searchPatients(page, query) {
  await page.getByRole('searchbox', { name: t('patients.search.placeholder') }).fill(query);
}

async function waitForPatientDetail(page) {
  await page.getByRole('tab', { name: t('patients.detail.segments.sessions') }).waitFor();
}

/** Opens Patient Detail from any tab. */
export async function openPatient(page, name) {
  await openTab(page, 'Patients');
  await findPatientRow(page, name).click();
  await waitForPatientDetail(page);
}

/** `values` are keyed by record field name, with dates as calendar dates. */
export async function fillPatientForm(page, values) {
  for (const [field, value] of Object.entries(values)) {
    const label = getFieldLabel(field);
    if (DATE_FIELDS.includes(field)) await pickDate(page, label, value);
    else if (field === 'bloodType') await chooseOption(page, label, value);
    else await fillFields(page, { [label]: value });
  }
}

/** Registers an undated primigravida of 27 from any tab; `values` override her. Ends on her detail. */
export async function addPatient(page, values) {
  await openTab(page, 'Patients');
  await pressButton(page, t('patients.newPatient'));
  await fillPatientForm(page, {
    name: 'Siti Rahmawati',
    nik: '3201015005990001',
    dob: getRelativeDate(-10_000),
    gravida: 1,
    para: 0,
    abortus: 0,
    ...values,
  });
  await pressButton(page, t('patients.form.submitLabels.add'));
  await waitForPatientDetail(page);
}
