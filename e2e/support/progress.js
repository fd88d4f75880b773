import { t } from '../../src/i18n';
import { getFieldLabel } from '../../src/i18n/clinicalText';
import { fillFields, pressButton } from './controls';
import { openPatient } from './patients';
import { seedEpisode } from './records';
import { signIn } from './signIn';

/** Seeds an episode with `content`, signs in and opens her Patient Detail. */
export async function openSeededPatient(page, midwife, content) {
  const { patient } = await seedEpisode(midwife, content);
  await signIn(page, midwife);
  await openPatient(page, patient.name);
}

/** Opens Progress from Patient Detail. */
export async function openProgress(page) {
  const name = new RegExp(`${t('progress.link.title')}|${t('progress.link.postnatalTitle')}`);
  await page.getByRole('button', { name }).click();
  await page.getByRole('button', { name: t('documents.record.share') }).waitFor();
}

export async function saveReferral(page, destination) {
  await fillFields(page, { [getFieldLabel('destination')]: destination });
  await pressButton(page, t('progress.referral.save'));
  await page.getByRole('button', { name: t('documents.letter.share') }).waitFor();
}

/** Returns `{ fileName, html, text }` of the document that the preview shows, and closes it. */
async function readSharedDocument(page) {
  const frame = page.locator('iframe');
  await frame.contentFrame().locator('footer').waitFor();
  const sharedDocument = {
    fileName: await frame.getAttribute('title'),
    html: await frame.getAttribute('srcdoc'),
    text: await frame.contentFrame().locator('body').innerText(),
  };
  await pressButton(page, `Close ${sharedDocument.fileName}`);
  return sharedDocument;
}

export async function shareLetter(page) {
  await pressButton(page, t('documents.letter.share'));
  return readSharedDocument(page);
}

export async function shareRecord(page) {
  await pressButton(page, t('documents.record.share'));
  await pressButton(page, t('documents.sharePdf'));
  return readSharedDocument(page);
}

/** Prints `html` with Chromium to the optional `path`. Returns the page count. */
export async function printDocument(page, { html }, path) {
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ path, preferCSSPageSize: true });
  await printPage.close();
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}
