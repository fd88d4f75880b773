const { defineConfig } = require('@playwright/test');
const which = require('which');

/** Returns a time zone in which it is now between 10:00 and 11:00, so no test meets midnight. */
function findMorningTimeZone() {
  const hoursBehindUtc = ((new Date().getUTCHours() + 2) % 24) - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

// Workers load this file again and must keep the main process's choice.
process.env.E2E_TIME_ZONE ??= findMorningTimeZone();
process.env.TZ = process.env.E2E_TIME_ZONE;

function buildScreenshotProject(language, locale) {
  return {
    name: `screenshots-${language}`,
    testMatch: '*.screenshots.js',
    timeout: 300_000,
    use: { language, locale },
  };
}

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/startServers.js',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    timezoneId: process.env.TZ,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.js', use: { language: 'en', locale: 'en-GB' } },
    buildScreenshotProject('id', 'id-ID'),
    buildScreenshotProject('en', 'en-GB'),
  ],
});
