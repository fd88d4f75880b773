import { createTestNamespace } from '../../../testing/testNamespace';
import { openRecordCache } from './recordCache';

const CHECKPOINT = { cursor: 'first', hasDownloaded: true };

const buildRecord = (id, overrides) => ({
  id,
  patientId: 'patient',
  revision: 2,
  notes: 'x'.repeat(500),
  ...overrides,
});

let storage, cache;

beforeEach(async () => {
  storage = await createTestNamespace();
  cache = await openRecordCache(storage.namespace);
  const records = Array.from({ length: 2000 }, (_, index) => buildRecord(`id-${index}`));
  await cache.storeRecords(records, CHECKPOINT);
});

const reopenCache = () => openRecordCache(storage.namespace);

test('an older revision is ignored', async () => {
  await cache.storeRecords([buildRecord('id-0', { revision: 1 })]);

  expect(cache.getRecord('id-0').revision).toBe(2);
});

test("a newer revision replaces the record in its patient's list", async () => {
  const record = buildRecord('id-0', { revision: 3 });

  await cache.storeRecords([record]);

  expect(cache.listPatientRecords('patient').filter(({ id }) => id === 'id-0')).toEqual([record]);
});

test('one changed record writes at most two chunks and the manifest', async () => {
  const setItem = jest.spyOn(storage.keyValueStore, 'setItem');

  await cache.storeRecords([buildRecord('id-0', { revision: 3 })]);

  expect(setItem.mock.calls.length).toBeLessThanOrEqual(3);
});

test('updates do not increase the stored size', async () => {
  const initialSize = storage.keyValueStore.getUsedSize();

  for (let index = 0; index < 2000; index += 100) {
    await cache.storeRecords([buildRecord(`id-${index}`, { revision: 3 })]);
  }

  expect(storage.keyValueStore.getUsedSize()).toBeLessThan(initialSize * 1.01);
});

test('a record over 2 MB is readable after a restart', async () => {
  const notes = 'é'.repeat(500_000);

  await cache.storeRecords([buildRecord('large', { notes })]);

  expect((await reopenCache()).getRecord('large').notes).toBe(notes);
});

test.each([0, 1, 2])('a page interrupted after %i writes changes nothing', async (writeCount) => {
  storage.failWritesAfter(writeCount);

  const records = [buildRecord('id-0', { revision: 3 })];
  await expect(cache.storeRecords(records, { cursor: 'second' })).rejects.toThrow('write failed');

  const reopened = await reopenCache();
  expect([reopened.getCheckpoint(), reopened.getRecord('id-0').revision]).toEqual([CHECKPOINT, 2]);
});

test('an unreadable chunk restarts the download and keeps the other records', async () => {
  storage.corruptItem(1);

  const reopened = await reopenCache();

  expect(reopened.getCheckpoint()).toEqual({ cursor: null, hasDownloaded: false });
  expect(reopened.getRecord('id-1999')).toBeDefined();
});
