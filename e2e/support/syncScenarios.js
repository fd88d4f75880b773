import { t } from '../../src/i18n';
import { fillFields, openTab, pressButton } from './controls';
import { addPatient, openPatient } from './patients';
import { buildAncPayload, callApi, getRelativeDate, seedEpisode } from './records';
import { fillMeasurements, recordAncSession, submitForm } from './sessions';
import { signIn } from './signIn';

const NIK = '3201015005990001';

export function findSyncIndicator(page, status) {
  const statusLabel = status ? t(`sync.statuses.${status}`) : '';
  return page.getByRole('button', { name: `${t('sync.title')}: ${statusLabel}` });
}

/** Reconnects, restarts the app and opens the Sync screen once a record needs attention. */
async function reconnectWithAttention(page) {
  await page.context().setOffline(false);
  await page.reload();
  await findSyncIndicator(page, 'attention').click();
}

/** From Patient Detail, opens the Sync screen. */
export async function openSyncScreen(page) {
  await pressButton(page, t('common.back'));
  await openTab(page, 'Home');
  await findSyncIndicator(page).click();
}

/** She amends BP 120/80 to 150/95 offline, while her colleague amends it to 130/85. */
export async function createConflict(page, midwife, colleague) {
  const session = buildAncPayload(-1, { bpSys: 120, bpDia: 80 });
  const { patient, sessions } = await seedEpisode(midwife, { sessions: [session] });
  await signIn(page, midwife);
  await openPatient(page, patient.name);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: '120/80' }).click();
  await pressButton(page, t('sessions.amend'));
  await fillMeasurements(page, { bpSys: 150, bpDia: 95, weightKg: 61 });
  await fillFields(page, { [t('sessions.reason.label')]: 'Salah ketik' });
  await submitForm(page, t('sessions.saveAmendment'));
  await callApi(colleague, 'PATCH', `/sessions/${sessions[0].id}`, {
    reason: 'Diukur ulang',
    changes: [
      { field: 'fields.bpSys', previous: 120, value: 130 },
      { field: 'fields.bpDia', previous: 80, value: 85 },
    ],
  });
  await reconnectWithAttention(page);
}

/** She and her colleague each register the same NIK with one session. */
export async function createDuplicate(page, midwife, colleague) {
  const lmp = getRelativeDate(-200);
  await signIn(page, midwife);
  await findSyncIndicator(page, 'synced').waitFor();
  await page.context().setOffline(true);
  await addPatient(page, { nik: NIK, lmp });
  await recordAncSession(page, { weightKg: 61 });
  const session = buildAncPayload(-1, { hbGdl: 12 });
  await seedEpisode(colleague, { patient: { nik: NIK }, pregnancy: { lmp }, sessions: [session] });
  await reconnectWithAttention(page);
}

/** She records an ANC session offline, while the server learns of a birth two days ago. */
export async function createRejection(page, midwife) {
  const { patient, pregnancy } = await seedEpisode(midwife);
  await signIn(page, midwife);
  await openPatient(page, patient.name);
  await page.context().setOffline(true);
  await recordAncSession(page, { weightKg: 61 });
  const outcome = { type: 'live_birth', date: getRelativeDate(-2) };
  await callApi(midwife, 'PATCH', `/pregnancies/${pregnancy.id}`, {
    changes: [{ field: 'outcome', value: outcome }],
  });
  await reconnectWithAttention(page);
}
