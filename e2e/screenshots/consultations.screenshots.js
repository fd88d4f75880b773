import { addMinutes } from 'date-fns';

import { t } from '../../src/i18n';
import {
  addObstetricianFixture,
  claimFromInbox,
  fillAnswer,
  findChart,
  findComposer,
  LONG_NAME,
  openThread,
  postAction,
  seedAnswer,
  seedConsultation,
  seedMessage,
  sendMessage,
} from '../support/consultations';
import {
  answerDialog,
  chooseMenuAction,
  findText,
  openTab,
  pressButton,
  pressRow,
} from '../support/controls';
import { getRelativeDate, getRelativeInstant } from '../support/records';
import { test as screenshotTest } from '../support/screenshots';
import { signIn } from '../support/signIn';

const test = addObstetricianFixture(screenshotTest);

function seedLabourConsultation(midwife) {
  const observation = {
    id: crypto.randomUUID(),
    observedAt: getRelativeInstant(0, '08:30'),
    dilationCm: 5,
    contractionCount: 3,
    membranes: 'intact',
  };
  return seedConsultation(midwife, {
    patient: { name: 'Nurhayati' },
    pregnancy: { lmp: getRelativeDate(-295), registeredOn: getRelativeDate(-30) },
    sessions: [
      {
        type: 'ANC',
        date: getRelativeInstant(-3),
        fields: { bpSys: 150, bpDia: 95, hbGdl: 10.2, presentation: 'cephalic', dangerSigns: [] },
      },
      {
        type: 'INC',
        date: getRelativeInstant(0, '08:00'),
        fields: { observations: [observation] },
      },
    ],
  });
}

test('consultations list', async ({ page, midwife, obstetrician, captureScreen }) => {
  await signIn(page, midwife);
  await openTab(page, 'Consultations');
  await findText(page, t('consultations.empty.title')).waitFor();
  await captureScreen('consultations-empty');

  await seedAnswer(obstetrician, await seedConsultation(midwife), 'pathological');
  await seedConsultation(midwife, { patient: { name: LONG_NAME } });
  await findText(page, LONG_NAME).waitFor();
  await captureScreen('consultations-list');
  await openTab(page, 'Home');
  await captureScreen('consultations-home');

  await openThread(page);
  await chooseMenuAction(page, t('consultations.openPatient'));
  await page.getByRole('tab', { name: 'CTG' }).click();
  await findText(page, t('ctg.title'), { exact: true }).waitFor();
  await captureScreen('consultations-patient-detail');
});

test('consultations thread', async ({ page, context, midwife, obstetrician, captureScreen }) => {
  const consultation = await seedLabourConsultation(midwife);
  await signIn(page, midwife);
  await openThread(page, 'Nurhayati');
  await captureScreen('consultations-thread-open');

  await postAction(obstetrician, consultation, 'claim');
  await seedMessage(obstetrician, consultation, 'Ketuban sudah pecah?');
  await seedMessage(midwife, consultation, 'Belum, masih utuh.');
  await seedAnswer(obstetrician, consultation);
  await findText(page, t('consultations.createReferral')).waitFor();
  await captureScreen('consultations-thread-answered');

  await context.setOffline(true);
  await findComposer(page).fill('Baik, Dok. Kami berangkat sekarang.');
  await captureScreen('consultations-thread-offline');
  await findComposer(page).clear();
  await context.setOffline(false);

  await chooseMenuAction(page, t('consultations.withdraw.action'));
  await captureScreen('consultations-withdraw-confirm');
  await answerDialog(page, t('consultations.withdraw.confirm'));
  await findText(page, t('consultations.withdraw.noticeTitle')).waitFor();
  await captureScreen('consultations-thread-withdrawn');
});

test('consultations overdue', async ({ page, midwife, obstetrician, captureScreen }) => {
  const consultation = await seedConsultation(midwife, { patient: { name: LONG_NAME } });
  const claimed = await postAction(obstetrician, consultation, 'claim');
  await page.route(`**/consultations/${consultation.id}`, async (route) => {
    const json = { ...claimed, createdAt: addMinutes(new Date(), -20) };
    await route.fulfill({ response: await route.fetch(), json });
  });
  await signIn(page, midwife);
  await openThread(page, LONG_NAME);
  await captureScreen('consultations-thread-overdue');

  await chooseMenuAction(page, t('consultations.summary.title'));
  await captureScreen('consultations-summary');
});

test('consultations unsent message', async ({ page, midwife, obstetrician, captureScreen }) => {
  const consultation = await seedAnswer(
    obstetrician,
    await seedConsultation(midwife),
    'reassuring',
  );
  await page.route('**/messages', (route) => route.abort());
  await signIn(page, midwife);
  await openThread(page);
  await sendMessage(page, 'Terima kasih, Dok.');
  await findText(page, t('errors.network')).waitFor();
  await captureScreen('consultations-message-failed');

  await postAction(obstetrician, consultation, 'close');
  await findText(page, t('consultations.messages.unsent')).waitFor();
  await captureScreen('consultations-thread-closed');
});

test('obstetrician takeover', async ({ page, context, midwife, obstetrician, captureScreen }) => {
  const consultation = await seedConsultation(midwife);
  await page.route('**/consultations/queue', async (route) => {
    const json = [{ ...consultation, status: 'claimed', createdAt: addMinutes(new Date(), -40) }];
    await route.fulfill({ response: await route.fetch(), json });
  });
  await signIn(page, obstetrician);
  await findText(page, t('consultations.inbox.idleClaim')).waitFor();
  await captureScreen('inbox-takeover');
  await context.setOffline(true);
  await captureScreen('inbox-offline');
});

test('obstetrician inbox', async ({ page, midwife, obstetrician, captureScreen }) => {
  // Every test's consultations share one queue.
  await page.route('**/consultations/queue', async (route) =>
    route.fulfill({ response: await route.fetch(), json: [] }),
  );
  await signIn(page, obstetrician);
  await captureScreen('inbox-empty');
  await page.unrouteAll({ behavior: 'wait' });
  await openTab(page, 'History');
  await findText(page, t('consultations.history.emptyTitle')).waitFor();
  await captureScreen('inbox-history-empty');

  const closed = await seedAnswer(obstetrician, await seedConsultation(midwife), 'reassuring');
  await postAction(obstetrician, closed, 'close');
  await findText(page, 'Siti Rahmawati').waitFor();
  await captureScreen('inbox-history');

  const claimed = await seedConsultation(midwife, { patient: { name: LONG_NAME } }, 'signal-loss');
  await postAction(obstetrician, claimed, 'claim');
  await seedLabourConsultation(midwife);
  await openTab(page, 'Inbox');
  await captureScreen('inbox');

  await pressRow(page, LONG_NAME);
  await findChart(page).waitFor();
  await captureScreen('inbox-review-long-name');
  await postAction(obstetrician, claimed, 'release');
  await findText(page, t('consultations.unavailable.title')).waitFor();
  await captureScreen('inbox-review-unavailable');
});

test('obstetrician review', async ({ page, midwife, obstetrician, captureScreen }) => {
  const consultation = await seedLabourConsultation(midwife);
  await seedMessage(midwife, consultation, 'DJJ sempat turun sampai 90.');
  await signIn(page, obstetrician);
  await claimFromInbox(page, consultation);
  await findChart(page).waitFor();
  await captureScreen('inbox-review-trace');
  await page.getByRole('tab', { name: t('consultations.review.patient') }).click();
  await captureScreen('inbox-review-patient');
  await page.getByRole('tab', { name: t('consultations.messages.title') }).click();
  await captureScreen('inbox-review-messages');

  await page.getByRole('tab', { name: t('consultations.review.trace') }).click();
  await fillAnswer(page, 'suspicious');
  await captureScreen('inbox-answer');
  await pressButton(page, t('consultations.answer.send'));
  await findText(page, t('consultations.review.answer')).waitFor();
  await captureScreen('inbox-review-answered');

  await postAction(midwife, consultation, 'withdraw');
  await findText(page, t('consultations.withdraw.noticeTitle')).waitFor();
  await captureScreen('inbox-review-withdrawn');
});
