import { test as baseTest, expect } from '@playwright/test';

import { createTestAccount } from '../../testing/testServer';
import { setLanguage } from '../../src/i18n';

/** The browser logs each refused or dropped request, which the app handles. */
const NETWORK_LOG_PATTERN = /Failed to load resource|WebSocket connection/;

async function prepareContext(context, errors) {
  await context.addInitScript(
    (apiUrl) => (globalThis.testApiUrl = apiUrl),
    process.env.E2E_API_URL,
  );
  context.on('weberror', (webError) => errors.push(webError.error().stack));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
      errors.push(message.text());
  });
}

export const test = baseTest.extend({
  language: ['en', { option: true }],

  /** Selects the language of `t`, and fails the test on an uncaught error or a console error. */
  pageErrors: async ({ language }, provide) => {
    setLanguage(language);
    const errors = [];
    await provide(errors);
    expect(errors).toEqual([]);
  },

  context: async ({ context, pageErrors }, provide) => {
    await prepareContext(context, pageErrors);
    await provide(context);
  },

  /** A second phone, with storage of its own. */
  secondPage: async ({ browser, pageErrors }, provide) => {
    const context = await browser.newContext();
    await prepareContext(context, pageErrors);
    await provide(await context.newPage());
    await context.close();
  },

  /** `createAccount({ role, name, facilityId })` returns the sign-in response and credentials. */
  createAccount: async ({ language }, provide) => {
    await provide((options) =>
      createTestAccount(process.env.E2E_API_URL, {
        language,
        timeZone: process.env.TZ,
        ...options,
      }),
    );
  },

  /** A midwife with a new, empty facility. */
  midwife: async ({ createAccount }, provide) => {
    await provide(await createAccount({ name: 'Ayu Lestari' }));
  },

  /** A second midwife in the facility of `midwife`. */
  colleague: async ({ createAccount, midwife }, provide) => {
    const { facilityId } = midwife.account.user;
    await provide(await createAccount({ name: 'Ratna Wulandari', facilityId }));
  },
});

export { expect };
