import { createFakeNotifications } from '../../../testing/fakeNotifications';

export const notifications = createFakeNotifications();

// End-to-end tests answer the permission dialog and tap notifications through this global.
globalThis.testNotifications = notifications;
