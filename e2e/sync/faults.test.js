import * as fc from 'fast-check';

import { buildRegistration, buildSessionCreate } from '../../testing/recordChanges';
import { requestFaults } from '../../testing/requestFaults';
import { TestPhone } from '../../testing/TestPhone';
import { buildSyncedRecord } from '../../src/services/records/visibleRecords';
import { createColleagues, fetchServerRecords, setUpServer, syncPhones } from './support/facility';
import { userActions } from './support/userActions';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 20);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const PHONE_COUNT = 3;
const MAX_RESOLUTION_COUNT = 100;
const TIMEOUT_PER_RUN_MS = 30_000;

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  action: fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(userActions)) },
    { weight: 1, arbitrary: fc.constant('syncNow') },
  ),
  choice: fc.nat(99),
  /** The faults of the step's requests, in order. */
  faults: fc.array(
    fc.oneof(fc.constant('deliverRequest'), fc.constantFrom(...Object.keys(requestFaults))),
    { maxLength: 4 },
  ),
  writeCountUntilKill: fc.option(fc.nat(7), { freq: 2, nil: Infinity }),
});

const { server } = setUpServer();

/** Runs `steps` and returns the checks of the saves that the app confirmed. */
async function runSteps(phones, steps) {
  const checksByKey = new Map();
  for (const [stepIndex, step] of steps.entries()) {
    const phone = phones[step.phoneIndex];
    const faults = [...step.faults];
    phone.handleRequest = (config, send) =>
      requestFaults[faults.shift() ?? 'deliverRequest'](config, send);
    phone.writeCountUntilKill = step.writeCountUntilKill;

    const hasFinished = await phone.runUntilKilled(async () => {
      const save = await userActions[step.action]({ ...step, phone, stepIndex });
      if (save) checksByKey.set(save.key, save.checkServer);
    });

    phone.handleRequest = requestFaults.deliverRequest;
    phone.writeCountUntilKill = Infinity;
    if (!hasFinished) await phone.startApp();
  }
  return Array.from(checksByKey.values());
}

/** Only a save that is shown as needing attention can reach the server through this. */
async function resolveAllItems(phone) {
  await phone.syncOrThrow();
  for (let count = 0; phone.syncState.attentionItems.length > 0; count += 1) {
    expect(count).toBeLessThan(MAX_RESOLUTION_COUNT);
    await userActions.resolveAttentionItem({ phone, choice: 0 });
    await phone.syncOrThrow();
  }
}

function expectSameRecords(phone, serverRecords) {
  const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
  const records = phone.episodes.flatMap(({ patient, pregnancy, sessions }) => [
    patient,
    pregnancy,
    ...sessions,
  ]);
  expect(indexById(records)).toEqual(indexById(serverRecords.map(buildSyncedRecord)));
  expect(phone.syncState.pendingCount).toBe(0);
}

async function checkScenario(phones, steps) {
  const [patient, pregnancy] = buildRegistration();
  await phones[0].app.saveChanges([patient, pregnancy, buildSessionCreate(pregnancy.id)]);
  for (const phone of phones) await phone.syncOrThrow();

  const checks = await runSteps(phones, steps);

  for (const phone of phones) await resolveAllItems(phone);
  await syncPhones(...phones);
  const serverRecords = await fetchServerRecords(phones[0]);
  checks.forEach((checkServer) => checkServer(serverRecords));
  for (const phone of phones) {
    expectSameRecords(phone, serverRecords);
    expectSameRecords(await phone.startApp(), serverRecords);
  }
}

test(
  'under random faults every confirmed save reaches the server once and the phones agree with it',
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 25, maxLength: 40 });
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const phones = [];
      for (const account of await createColleagues(server.apiUrl, PHONE_COUNT)) {
        const phone = await new TestPhone(server).startApp();
        phones.push(await phone.signIn(account));
      }
      await checkScenario(phones, steps).finally(() => phones.forEach((phone) => phone.killApp()));
    });

    // Shrinking would take hundreds of runs against the server.
    await fc.assert(property, {
      numRuns: RUN_COUNT,
      seed: SEED,
      endOnFailure: true,
      includeErrorInReport: true,
    });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
