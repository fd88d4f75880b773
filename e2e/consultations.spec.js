import {
  addObstetricianFixture,
  ADVICE,
  claimFromInbox,
  fillAnswer,
  findChart,
  findComposer,
  openThread,
  postAction,
  seedAnswer,
  seedConsultation,
  seedMessage,
  sendMessage,
} from './support/consultations';
import {
  answerDialog,
  chooseMenuAction,
  findText,
  openTab,
  pressButton,
  pressRow,
} from './support/controls';
import { expect, test as appTest } from './support/fixtures';
import { openPatient } from './support/patients';
import { callApi } from './support/records';
import { signIn } from './support/signIn';

const test = addObstetricianFixture(appTest).extend({
  /** An open consultation for Siti Rahmawati. `obstetrician` removes it from the queue afterwards. */
  consultation: [
    async ({ midwife, obstetrician }, provide) => provide(await seedConsultation(midwife)),
    { auto: true },
  ],
});

/** The socket opens but receives nothing. */
const dropRealtimeEvents = (page) => page.routeWebSocket(/socket\.io/, () => {});

test('acceptance 10: a "suspicious" answer shows the midwife Answered and the conclusion', async ({
  page,
  secondPage,
  midwife,
  obstetrician,
  consultation,
}) => {
  await Promise.all([signIn(page, midwife), signIn(secondPage, obstetrician)]);
  await openThread(page);

  await claimFromInbox(secondPage, consultation);
  await expect(findChart(secondPage)).toBeVisible();
  await expect(findText(page, 'Claimed', { exact: true })).toBeVisible();
  await fillAnswer(secondPage, 'suspicious');
  await pressButton(secondPage, 'Send answer');

  await expect(findText(page, 'Answered', { exact: true })).toBeVisible();
  await expect(findText(page, 'Suspicious', { exact: true })).toBeVisible();
  await expect(findText(page, ADVICE)).toBeVisible();
});

test('messages arrive live in both directions', async ({
  page,
  secondPage,
  midwife,
  obstetrician,
  consultation,
}) => {
  await Promise.all([signIn(page, midwife), signIn(secondPage, obstetrician)]);
  await openThread(page);
  await claimFromInbox(secondPage, consultation);
  await findChart(secondPage).waitFor();

  await sendMessage(page, 'DJJ sekarang 100.');
  await secondPage.getByRole('tab', { name: 'Messages (1)' }).click();
  await expect(findText(secondPage, 'DJJ sekarang 100.')).toBeVisible();
  await sendMessage(secondPage, 'Ketuban sudah pecah?');

  await expect(findText(page, 'Ketuban sudah pecah?')).toBeVisible();
});

test('the tab counts an unread thread until it is opened', async ({
  page,
  midwife,
  obstetrician,
  consultation,
}) => {
  await signIn(page, midwife);

  await seedAnswer(obstetrician, consultation);
  await expect(page.getByRole('tab', { name: 'Consults · 1' })).toBeVisible();
  await openThread(page);
  await pressButton(page, 'Back');

  await expect(page.getByRole('tab', { name: 'Consults', exact: true })).toBeVisible();
});

test('offline, sending is disabled with an explanation and the text is kept', async ({
  page,
  context,
  midwife,
}) => {
  await signIn(page, midwife);
  await openThread(page);
  const sendButton = page.getByRole('button', { name: 'Send message' });

  await context.setOffline(true);
  await findComposer(page).fill('DJJ sekarang 100.');
  await expect(sendButton).toBeDisabled();
  await expect(findText(page, 'Sending needs a connection')).toBeVisible();
  await pressButton(page, 'Back');
  await context.setOffline(false);
  await openThread(page);

  await expect(findComposer(page)).toHaveValue('DJJ sekarang 100.');
  await expect(sendButton).toBeEnabled();
});

test('a message that arrived while offline appears on reconnect', async ({
  page,
  context,
  midwife,
  obstetrician,
  consultation,
}) => {
  await signIn(page, midwife);
  await openThread(page);
  await context.setOffline(true);
  await findText(page, 'Sending needs a connection').waitFor();
  await postAction(obstetrician, consultation, 'claim');
  await seedMessage(obstetrician, consultation, 'Ketuban sudah pecah?');

  await context.setOffline(false);

  await expect(findText(page, 'Ketuban sudah pecah?')).toBeVisible();
});

test('a retry after a lost response stores the message once', async ({
  page,
  midwife,
  consultation,
}) => {
  await signIn(page, midwife);
  await openThread(page);
  await page.route('**/consultations/**', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await sendMessage(page, 'DJJ sekarang 100.');
  await findText(page, 'The server cannot be reached').waitFor();
  await page.route('**/messages', (route) => route.continue());

  await pressButton(page, 'Send message');

  await expect(findComposer(page)).toHaveValue('');
  const { messages } = await callApi(midwife, 'GET', `/consultations/${consultation.id}`);
  expect(messages).toHaveLength(1);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test("a withdrawal takes the conclusion off the patient's record", async ({
  page,
  midwife,
  obstetrician,
  consultation,
}) => {
  await seedAnswer(obstetrician, consultation);
  await signIn(page, midwife);
  await openPatient(page, 'Siti Rahmawati');
  await pressRow(page, 'Latest CTG');

  await findComposer(page).waitFor();
  await chooseMenuAction(page, 'Wrong patient');
  await answerDialog(page, 'Withdraw');
  await expect(findText(page, 'Withdrawn', { exact: true })).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByText(ADVICE)).toHaveCount(0);
});

test('the conclusion opens the referral form with the reason filled in', async ({
  page,
  midwife,
  obstetrician,
  consultation,
}) => {
  await seedAnswer(obstetrician, consultation, 'pathological');
  await signIn(page, midwife);
  await openThread(page);

  await pressButton(page, 'Write referral letter');

  await expect(page.getByRole('textbox', { name: 'Reason' })).toHaveValue(
    new RegExp(`Pathological.*${ADVICE}`),
  );
});

test('the slower of two obstetricians is told that the request is claimed', async ({
  page,
  createAccount,
  obstetrician,
  consultation,
}) => {
  await dropRealtimeEvents(page);
  await signIn(page, obstetrician);
  await page.getByTestId(`queue-${consultation.id}`).waitFor();
  await postAction(await createAccount({ role: 'obstetrician' }), consultation, 'claim');

  await claimFromInbox(page, consultation);

  await expect(findText(page, 'Another obstetrician has already claimed')).toBeVisible();
});

test("a closed consultation moves to the obstetrician's history", async ({
  page,
  obstetrician,
  consultation,
}) => {
  await seedAnswer(obstetrician, consultation);
  await signIn(page, obstetrician);
  await pressRow(page, 'Siti Rahmawati');

  await pressButton(page, 'Close consultation');
  await answerDialog(page, 'Close');
  await openTab(page, 'History');

  await expect(page.getByRole('button', { name: 'Siti Rahmawati' })).toContainText('Closed');
});

test('a released consultation returns to the queue', async ({
  page,
  obstetrician,
  consultation,
}) => {
  await signIn(page, obstetrician);
  await claimFromInbox(page, consultation);

  await chooseMenuAction(page, 'Return to the queue');
  await answerDialog(page, 'Return');

  await expect(page.getByTestId(`queue-${consultation.id}`).getByRole('button')).toBeVisible();
});
