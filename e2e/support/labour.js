import { getInstantMinutesAgo } from '../../testing/relativeDates';
import { randomUUID } from 'node:crypto';

import { t } from '../../src/i18n';
import { pressButton } from './controls';
import { openPatient } from './patients';
import { callApi, getRelativeDate, seedEpisode } from './records';
import { fillMeasurements, submitForm } from './sessions';

function buildObservation([minutesAgo, values]) {
  return { id: randomUUID(), observedAt: getInstantMinutesAgo(minutesAgo), ...values };
}

/** Creates a term labour, admitted 5 hours ago. `observations` are keyed by minutes ago. */
export function seedLabour(user, { observations = {}, fields, ...content } = {}) {
  const labour = {
    type: 'INC',
    date: getInstantMinutesAgo(300),
    fields: { observations: Object.entries(observations).map(buildObservation), ...fields },
  };
  return seedEpisode(user, {
    pregnancy: { lmp: getRelativeDate(-276) },
    sessions: [labour],
    ...content,
  });
}

/** Appends an observation on the server, as a colleague's phone would. */
export function seedObservation(user, labour, minutesAgo, values) {
  const value = buildObservation([minutesAgo, values]);
  const operation = {
    id: randomUUID(),
    type: 'session.update',
    recordId: labour.id,
    payload: { changes: [{ field: `fields.observations.${value.id}`, previous: null, value }] },
    createdAt: new Date(),
  };
  return callApi(user, 'POST', '/sync', { formatVersion: 1, operations: [operation] });
}

/** Opens the Labour screen from any tab. */
export async function openLabour(page, patientName) {
  await openPatient(page, patientName);
  await page.getByRole('button', { name: /^INC/ }).click();
}

/** From the Labour screen, appends an observation with `textByField`. */
export async function recordObservation(page, textByField) {
  await pressButton(page, t('labour.observation.add'));
  await fillMeasurements(page, textByField);
  await submitForm(page, t('labour.observation.save'));
}

export function findNewbornCard(page, number) {
  return page.getByRole('group', { name: t('labour.newborn.numbered', { number }) });
}
