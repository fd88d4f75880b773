import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { t } from '../../src/i18n';
import { formatFieldValue } from '../../src/i18n/clinicalText';
import { chooseOption, fillFields, openTab, pressButton, pressRow } from './controls';
import { callApi, seedEpisode } from './records';

export const LONG_NAME = 'Raden Ayu Siti Nurhaliza Kusumawardhani Prameswari Dewantari';
export const QUESTION = 'Ada deselerasi berulang, Dok. Mohon sarannya.';
export const ADVICE =
  'Baringkan ibu miring kiri dan rujuk ke RS hari ini untuk pemantauan lanjutan.';

/** Adds the fixture `obstetrician` to `baseTest`. */
export function addObstetricianFixture(baseTest) {
  return baseTest.extend({
    obstetrician: async ({ createAccount, midwife }, provide) => {
      await provide(await createAccount({ role: 'obstetrician', name: 'dr. Ratna W., SpOG' }));
      // All tests share one queue, so each removes its own requests.
      for (const consultation of await callApi(midwife, 'GET', '/consultations?status=open')) {
        await postAction(midwife, consultation, 'withdraw');
      }
    },
  });
}

/** Runs the device simulator with `commandArguments` and returns the stored trace. */
export async function uploadTrace({ email, password }, ...commandArguments) {
  const options = ['--api-url', process.env.E2E_API_URL, '--email', email, '--password', password];
  const { stdout } = await promisify(execFile)('server/.venv/bin/python', [
    ...['-m', 'dev.ctg_device', '--seed', '1'],
    ...options,
    ...commandArguments,
  ]);
  return JSON.parse(stdout);
}

/** Creates a patient from `content`, as `seedEpisode` does, and returns her linked trace. */
export async function seedLinkedTrace(midwife, content, scenario = 'decelerations') {
  const { pregnancy } = await seedEpisode(midwife, content);
  const { id } = await uploadTrace(midwife, scenario);
  return callApi(midwife, 'PATCH', `/ctg/${id}`, { pregnancyId: pregnancy.id });
}

export async function seedConsultation(midwife, content, scenario) {
  const { id: ctgId, pregnancyId } = await seedLinkedTrace(midwife, content, scenario);
  const request = {
    id: randomUUID(),
    ctgId,
    pregnancyId,
    question: QUESTION,
    callbackPhone: '+6281234567890',
  };
  return callApi(midwife, 'POST', '/consultations', request);
}

export function postAction(user, consultation, action, body) {
  return callApi(user, 'POST', `/consultations/${consultation.id}/${action}`, body);
}

export function seedMessage(user, consultation, text) {
  return postAction(user, consultation, 'messages', { id: randomUUID(), text });
}

export async function seedAnswer(obstetrician, consultation, conclusion = 'suspicious') {
  await postAction(obstetrician, consultation, 'claim');
  return postAction(obstetrician, consultation, 'answer', { conclusion, advice: ADVICE });
}

export async function openCtgList(page) {
  await openTab(page, 'Consultations');
  await pressRow(page, t('ctg.listTitle'));
}

export const findChart = (page) => page.getByRole('img', { name: t('ctg.chart.label') });

export async function openTrace(page, name = t('ctg.noPatient')) {
  await openCtgList(page);
  await pressRow(page, name);
  await findChart(page).waitFor();
}

export async function openThread(page, patientName = 'Siti Rahmawati') {
  await openTab(page, 'Consultations');
  await pressRow(page, patientName);
  await findComposer(page)
    .or(page.getByText(t('consultations.messages.closed')))
    .waitFor();
}

export function findComposer(page) {
  return page.getByRole('textbox', { name: t('consultations.messages.placeholder') });
}

export async function sendMessage(page, text) {
  await findComposer(page).fill(text);
  await pressButton(page, t('consultations.messages.send'));
}

export async function claimFromInbox(page, consultation) {
  await pressButton(page.getByTestId(`queue-${consultation.id}`), t('consultations.inbox.claim'));
}

export async function fillAnswer(page, conclusion) {
  await pressButton(page, t('consultations.answer.title'));
  await chooseOption(
    page,
    t('consultations.conclusion'),
    formatFieldValue('conclusion', conclusion),
  );
  await fillFields(page, { [t('consultations.answer.advice')]: ADVICE });
}
