/** Makes the fake answer the next permission dialog with a denial. */
export function denyNotifications(page) {
  return page.evaluate(() => (globalThis.testNotifications.state.dialogAnswer = 'denied'));
}

export function listReminderDates(page) {
  return page.evaluate(() =>
    globalThis.testNotifications.state.scheduled.map(({ data }) => data.date),
  );
}
