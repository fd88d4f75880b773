import { t } from '../../src/i18n';
import {
  chooseMenuAction,
  chooseSheetAction,
  findText,
  openTab,
  pressButton,
} from '../support/controls';
import {
  chooseFilter,
  fillPatientForm,
  findPatientRow,
  openPatient,
  searchPatients,
} from '../support/patients';
import { getRelativeDate, seedEpisode } from '../support/records';
import { test } from '../support/screenshots';
import { signIn } from '../support/signIn';

const LONG_NAME = 'Raden Ayu Siti Nurhaliza Kusumawardhani Prameswari Anggraini';
const DEMO_NAMES_BY_STATE = {
  'high-risk': 'Siti Rahmawati',
  alert: 'Yuliana Bria',
  referred: 'Euis Komariah',
  labour: 'Rina Marlina',
  'past-edd': 'Nurhayati',
  suggestion: 'Wulan Purnamasari',
  undated: 'Aminah',
  postnatal: 'Ni Luh Sari',
  'day-42': 'Yanti Simanjuntak',
};

async function openBySearch(page, name) {
  await searchPatients(page, name);
  await findPatientRow(page, name).click();
}

test('patient list', async ({ page, createAccount, captureScreen }) => {
  await signIn(page, await createAccount({ hasDemoData: true }));
  await openTab(page, 'Patients');
  await findPatientRow(page, 'Yuliana Bria').waitFor();
  await captureScreen('patients-list');
  await pressButton(page, t('patients.sort.title'));
  await captureScreen('patients-sort');
  await page.getByRole('radio', { name: t('patients.sort.name.subtitle') }).click();
  await chooseFilter(page, 'postnatal');
  await captureScreen('patients-filtered');
  await chooseFilter(page, 'closed');
  await captureScreen('patients-filter-empty');
  await searchPatients(page, 'halimah');
  await findPatientRow(page, 'Halimah').waitFor();
  await captureScreen('patients-search');
  await searchPatients(page, 'rachmawati');
  await findText(page, t('patients.search.similarNames')).waitFor();
  await captureScreen('patients-search-similar');
  await searchPatients(page, 'zzzz');
  await findText(page, t('patients.search.noMatchTitle')).waitFor();
  await captureScreen('patients-no-match');
});

test('patient detail', async ({ page, createAccount, captureScreen }) => {
  await signIn(page, await createAccount({ hasDemoData: true }));
  await openTab(page, 'Patients');
  for (const [state, name] of Object.entries(DEMO_NAMES_BY_STATE)) {
    await openBySearch(page, name);
    await captureScreen(`patients-detail-${state}`);
    await pressButton(page, t('common.back'));
  }
  await openBySearch(page, 'Siti Rahmawati');
  await findText(page, t('patients.detail.identity')).click();
  await captureScreen('patients-detail-identity');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.back'));
  await openBySearch(page, 'Rohimah');
  await pressButton(page, t('common.moreActions'));
  await captureScreen('patients-detail-menu');
});

test('patient form', async ({ page, context, midwife, captureScreen }) => {
  await signIn(page, midwife);
  await openTab(page, 'Patients');
  await findText(page, t('home.empty.action')).waitFor();
  await captureScreen('patients-empty');
  await context.setOffline(true);
  await pressButton(page, t('patients.newPatient'));
  await captureScreen('patients-form-empty');
  await fillPatientForm(page, { nik: '3201 0150', heightCm: '1,55', phone: '0812' });
  await pressButton(page, t('patients.form.submitLabels.add'));
  await captureScreen('patients-form-errors');
  await fillPatientForm(page, {
    name: LONG_NAME,
    nik: '3201 0150 0588 0001',
    gravida: 3,
    para: 1,
    abortus: 0,
    lmp: getRelativeDate(-228),
    heightCm: 143,
    bloodType: 'O',
    phone: '0812-3456-7890',
  });
  await captureScreen('patients-form-filled');
  await pressButton(page, t('patients.form.submitLabels.add'));
  await captureScreen('patients-detail-pending');
  await pressButton(page, t('common.back'));
  await captureScreen('patients-list-pending');
  await findPatientRow(page, LONG_NAME).click();
  await seedEpisode(midwife, { patient: { nik: '3201015005880001' } });
  await context.setOffline(false);
  await findText(page, t('patients.detail.rejectedMessage')).waitFor();
  await captureScreen('patients-detail-rejected');
  await chooseMenuAction(page, t('patients.actions.edit'));
  await captureScreen('patients-form-rejected');
});

test('next pregnancy and archive', async ({ page, midwife, captureScreen }) => {
  const { patient } = await seedEpisode(midwife, {
    patient: { nik: '3201015005990001', dob: '1999-05-10' },
    pregnancy: {
      registeredOn: getRelativeDate(-500),
      lmp: getRelativeDate(-640),
      outcome: { type: 'live_birth', date: getRelativeDate(-365), deliveryMode: 'caesarean' },
    },
  });
  await signIn(page, midwife);
  await openTab(page, 'Patients');
  await findPatientRow(page, patient.name).waitFor();
  await pressButton(page, t('patients.newPatient'));
  await fillPatientForm(page, { lmp: getRelativeDate(-69), nik: patient.nik });
  await captureScreen('patients-form-known-nik');
  await fillPatientForm(page, { name: 'Siti Aminah' });
  await pressButton(page, t('patients.actions.newPregnancy'));
  await captureScreen('patients-form-other-name');
  await pressButton(page, t('patients.form.knownNik.confirm'));
  await captureScreen('patients-form-next-pregnancy');
  await pressButton(page, t('patients.form.submitLabels.nextPregnancy'));
  await chooseMenuAction(page, t('patients.actions.earlierPregnancies'));
  await captureScreen('patients-earlier-pregnancies');
  await chooseSheetAction(page, 'G1P0A0');
  await captureScreen('patients-detail-closed');
  await pressButton(page, t('common.back'));
  await chooseMenuAction(page, t('patients.actions.archive'));
  await chooseFilter(page, 'archived');
  await captureScreen('patients-archive');
  await openPatient(page, patient.name);
  await captureScreen('patients-detail-archived');
});
