import { format } from 'date-fns';

import { t } from '../../src/i18n';

/** Finds `text` on the current screen. Screens below it in the stack stay in the document. */
export function findText(page, text, options) {
  return page.getByText(text, options).and(page.locator(':not([aria-hidden=true] *):visible'));
}

export async function pressButton(page, name) {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Presses the first row or link whose text includes `name`. */
export async function pressRow(page, name) {
  await page.getByRole('button', { name }).first().click();
}

export async function openTab(page, tabName) {
  await page
    .getByRole('tab', { name: t(`common.tabs.${tabName}`) })
    .last()
    .click();
}

export async function fillFields(page, valueByLabel) {
  for (const [name, value] of Object.entries(valueByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(String(value));
  }
}

export async function chooseOption(page, fieldLabel, optionLabel) {
  const group = page.getByRole('radiogroup', { name: fieldLabel, exact: true });
  await group.getByRole('radio', { name: optionLabel, exact: true }).click();
}

export async function chooseSheetAction(page, name) {
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export async function chooseMenuAction(page, name) {
  await pressButton(page, t('common.moreActions'));
  await chooseSheetAction(page, name);
}

export async function answerDialog(page, name) {
  await pressButton(page.getByRole('alertdialog'), name);
}

async function submitPicker(page, mode, text) {
  await page.locator(`input[type=${mode}]`).fill(text);
  await pressButton(page.getByRole('dialog'), t('common.done'));
}

export async function pickDate(page, fieldLabel, calendarDate) {
  await page.getByRole('button', { name: `${fieldLabel}:` }).click();
  await submitPicker(page, 'date', calendarDate);
}

export async function pickDateTime(page, fieldLabel, instant) {
  await pickDate(page, fieldLabel, format(instant, 'yyyy-MM-dd'));
  await submitPicker(page, 'time', format(instant, 'HH:mm'));
}
