import { randomInt, randomUUID } from 'node:crypto';

import { getRelativeDate, getRelativeInstant } from '../../testing/relativeDates';

export { getRelativeDate, getRelativeInstant };

/** Returns the payload of an ANC session `dayOffset` days from today. */
export function buildAncPayload(dayOffset, fields, time) {
  return { type: 'ANC', date: getRelativeInstant(dayOffset, time), fields };
}

export async function callApi({ accessToken }, method, path, body) {
  const response = await fetch(process.env.E2E_API_URL + path, {
    method,
    headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text && JSON.parse(text);
}

/** Returns the facility's records of `recordType` as the server stores them. */
export async function fetchRecords(user, recordType) {
  const { records } = await callApi(user, 'GET', '/sync');
  return records.filter((record) => record.recordType === recordType);
}

/** Creates a record through `POST /sync` and returns it. */
export async function seedRecord(user, recordType, payload) {
  const operation = {
    id: randomUUID(),
    type: `${recordType}.create`,
    recordId: randomUUID(),
    payload,
    createdAt: new Date(),
  };
  const { results } = await callApi(user, 'POST', '/sync', {
    formatVersion: 1,
    operations: [operation],
  });
  if (results[0].status !== 'applied')
    throw new Error(`${operation.type}: ${JSON.stringify(results[0])}`);
  return results[0].record;
}

/** Creates a 27-year-old at 32w4d without risk factors; `content` overrides it. Returns the episode. */
export async function seedEpisode(user, content = {}) {
  const patient = await seedRecord(user, 'patient', {
    name: 'Siti Rahmawati',
    nik: `3201${randomInt(1e11, 1e12)}`,
    dob: getRelativeDate(-10_000),
    heightCm: 156,
    ...content.patient,
  });
  const pregnancy = await seedRecord(user, 'pregnancy', {
    patientId: patient.id,
    registeredOn: getRelativeDate(0),
    gravida: 1,
    para: 0,
    abortus: 0,
    lmp: getRelativeDate(-228),
    ...content.pregnancy,
  });
  const episode = { patient, pregnancy, sessions: [], manualRisks: [], visits: [], referrals: [] };
  for (const recordType of ['session', 'manualRisk', 'visit', 'referral']) {
    for (const payload of content[`${recordType}s`] ?? []) {
      episode[`${recordType}s`].push(
        await seedRecord(user, recordType, { pregnancyId: pregnancy.id, ...payload }),
      );
    }
  }
  return episode;
}
