import {
  addObstetricianFixture,
  findChart,
  openTrace,
  QUESTION,
  uploadTrace,
} from './support/consultations';
import {
  answerDialog,
  fillFields,
  findText,
  openTab,
  pressButton,
  pressRow,
} from './support/controls';
import { expect, test as appTest } from './support/fixtures';
import { addPatient } from './support/patients';
import { callApi, getRelativeInstant, seedEpisode } from './support/records';
import { signIn } from './support/signIn';

const test = addObstetricianFixture(appTest);

test('acceptance 9: an unlinked trace needs a patient first, and then its consultation is Open', async ({
  page,
  secondPage,
  midwife,
  obstetrician,
}) => {
  await seedEpisode(midwife);
  await uploadTrace(midwife, 'decelerations');
  await Promise.all([signIn(page, midwife), signIn(secondPage, obstetrician)]);
  await openTrace(page);

  await pressButton(page, 'Request consultation');
  await expect(findText(page, 'Link this trace to a patient before')).toBeVisible();
  await pressRow(page, 'Siti Rahmawati');
  await expect(page.getByRole('alertdialog')).toContainText('Siti Rahmawati');
  await answerDialog(page, 'Yes, link');
  await fillFields(page, { 'Question for the obstetrician': QUESTION });
  await pressButton(page, 'Send request');

  await expect(findText(page, 'Open', { exact: true })).toBeVisible();
  const [consultation] = await callApi(midwife, 'GET', '/consultations');
  await expect(secondPage.getByTestId(`queue-${consultation.id}`)).toContainText('32w4d');
});

test('linking a patient who is not synced explains why it is refused', async ({
  page,
  midwife,
}) => {
  await uploadTrace(midwife);
  await signIn(page, midwife);
  await page.route('**/sync', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await addPatient(page, { name: 'Nurhayati' });
  await pressButton(page, 'Back');
  await openTrace(page);

  await pressButton(page, 'Link to a patient');
  await pressRow(page, 'Nurhayati');
  await answerDialog(page, 'Yes, link');

  await expect(findText(page, 'This patient is only on this phone so far')).toBeVisible();
});

test('an opened trace is readable after a restart without the server', async ({
  page,
  midwife,
}) => {
  await uploadTrace(midwife, 'short');
  await signIn(page, midwife);
  await openTrace(page);
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('traces/items')),
  );

  await page.route(`${process.env.E2E_API_URL}/**`, (route) => route.abort());
  await page.reload();
  await openTrace(page);

  await expect(findText(page, 'It is under 10 minutes long')).toBeVisible();
  await expect(findText(page, 'last saved on this phone')).toBeVisible();
});

test('dragging the overview to the end of a 2-hour trace draws only its last minutes', async ({
  page,
  midwife,
}) => {
  await uploadTrace(midwife, '--minutes', '120', '--started-at', getRelativeInstant(0, '07:00'));
  await signIn(page, midwife);
  await openTrace(page);
  await expect(findChart(page)).toContainText('07:01');
  const overview = page.getByRole('slider', { name: 'Position in the trace' });
  const { x, y, width, height } = await overview.boundingBox();

  await overview.hover();
  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 5 });
  await page.mouse.up();

  await expect(findChart(page).getByText('08:59')).toBeInViewport();
  await expect(findChart(page)).not.toContainText('07:01');
});

test('signing out closes the socket', async ({ page, midwife }) => {
  const [socket] = await Promise.all([page.waitForEvent('websocket'), signIn(page, midwife)]);
  await openTab(page, 'Profile');

  await pressRow(page, 'Sign out');
  await answerDialog(page, 'Sign out');

  await expect.poll(() => socket.isClosed()).toBe(true);
});
