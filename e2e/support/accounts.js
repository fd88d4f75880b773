import { execFile, execFileSync } from 'node:child_process';
import { randomInt, randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { waitForMessage } from '../../testing/testServer';
import { parsePhoneNumber } from '../../src/domain/parsing';
import { t } from '../../src/i18n';
import { fillFields, openTab, pressButton, pressRow } from './controls';

const CODE_PATTERN = /\b(\d{6}|[A-Z2-9]{8})\b/;

export const createEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

export const createPhoneNumber = () => `0812-${randomInt(1000, 10_000)}-${randomInt(1000, 10_000)}`;

/** Returns the verification or invitation code of the latest message to `destination`. */
export async function waitForCode(destination, options) {
  const text = await waitForMessage(process.env.E2E_API_URL, destination, options);
  return text.match(CODE_PATTERN)[0];
}

export function buildWrongCode(code) {
  return String((Number(code) + 1) % 1_000_000).padStart(6, '0');
}

function updateDatabase(sql) {
  execFileSync('psql', ['--no-psqlrc', '--command', sql, process.env.E2E_DATABASE_URL]);
}

/** Makes `user` a phone account and returns its number. Registering would start the resend limit. */
export function assignPhoneNumber(user) {
  const phone = createPhoneNumber();
  updateDatabase(`
    UPDATE users SET phone = '${parsePhoneNumber(phone)}', email = NULL, password_hash = NULL
    WHERE email = '${user.email}'`);
  return phone;
}

/** Runs the operator's command. */
export async function inviteObstetrician(destination) {
  const env = { ...process.env, DATABASE_URL: process.env.E2E_DATABASE_URL, REDIS_URL: '' };
  await promisify(execFile)('.venv/bin/purnama', ['invite-obstetrician', destination], {
    cwd: 'server',
    env,
  });
}

export async function requestSignInCode(page, phone) {
  await fillFields(page, { [t('accounts.phone')]: phone });
  await pressButton(page, t('accounts.sendCode'));
}

export async function enterCode(page, code) {
  await fillFields(page, { [t('accounts.code.label')]: code });
}

export async function openProfileRow(page, text) {
  await openTab(page, 'Profile');
  await pressRow(page, text);
}
