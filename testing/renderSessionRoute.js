import { act, fireEvent, screen } from '@testing-library/react-native';

import { SESSION_ROUTES } from '../src/screens/sessions/routes';
import { getEpisode, saveChanges } from '../src/store/recordsStore';
import { buildEpisode, PREGNANCY_ID } from './recordBuilders';
import { renderScreen } from './renderScreen';

/** Stores `buildEpisode(records)` and renders the session route `routeName` for it. */
export async function renderSessionRoute(routeName, params, records) {
  const { patient, pregnancy, sessions, visits } = buildEpisode(records);
  await saveChanges(
    [patient, pregnancy, ...sessions, ...visits].map((record) => ({
      recordType: record.recordType,
      id: record.id,
      content: record,
    })),
  );
  return renderScreen(SESSION_ROUTES[routeName], {
    params: { pregnancyId: PREGNANCY_ID, ...params },
    routes: { ...SESSION_ROUTES, PatientDetail: () => null },
  });
}

export function getStoredEpisode() {
  return getEpisode(PREGNANCY_ID);
}

/** Renders the Labour screen of `labour`, by default at term. */
export function renderLabour(labour, { sessions = [], ...records } = {}) {
  return renderSessionRoute(
    'Labour',
    { sessionId: labour.id },
    { pregnancy: { lmp: '2026-04-06' }, sessions: [labour, ...sessions], ...records },
  );
}

export function getStoredLabour() {
  return getStoredEpisode().sessions[0];
}

/** Presses the last 'radio' or 'checkbox' named `name`. */
export function pressOption(role, name) {
  return act(async () => fireEvent.press(screen.getAllByRole(role, { name }).at(-1)));
}
