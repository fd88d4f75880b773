import axios, { create, getAdapter } from 'axios';
import * as dateFnsTz from 'date-fns-tz';

import { createFakeNetwork, createTestPlatform } from './createTestPlatform';
import { createFakeKeyValueStore } from './fakeKeyValueStore';
import { requestFaults } from './requestFaults';
import { waitForState } from './waitForState';

const waitForever = () => new Promise(() => {});

/** Returns the exports of a new copy of the app's stores, whose requests go through `adapter`. */
function loadApp(adapter) {
  let app;
  jest.doMock('axios', () => ({ ...axios, create: (config) => create({ ...config, adapter }) }));
  // Shared, because evaluating its hundreds of modules would dominate each restart.
  jest.doMock('date-fns-tz', () => dateFnsTz);
  jest.isolateModules(() => {
    app = {
      ...require('../src/services/platform'),
      ...require('../src/store/authStore'),
      ...require('../src/store/draftsStore'),
      ...require('../src/store/facilityActions'),
      ...require('../src/store/recordsStore'),
      ...require('../src/store/replicaLifecycle'),
      ...require('../src/store/syncStore'),
    };
  });
  return app;
}

/**
 * A phone that runs the app's real data layer as `app`. Its storage outlives a restart.
 * It reports no connection unless `isOnline` is set, so it syncs only when a test calls `syncNow`.
 */
export class TestPhone {
  storedValues = new Map();
  secureValues = new Map();
  handleRequest = requestFaults.deliverRequest;
  /** The app is killed when it starts a storage write after this many more. */
  writeCountUntilKill = Infinity;
  isRunning = false;

  constructor({ apiUrl = createTestPlatform().apiUrl, isOnline = false } = {}) {
    this.apiUrl = apiUrl;
    this.isOnline = isOnline;
  }

  get authState() {
    return this.app.useAuthStore.getState();
  }

  get syncState() {
    return this.app.useSyncStore.getState();
  }

  get episodes() {
    return this.app.useRecordsStore.getState().currentEpisodes;
  }

  /** Kills the app if it runs, and starts it from storage. */
  async startApp() {
    this.killApp();
    const isKilled = () => !this.isRunning || this.app !== app;
    const app = loadApp(async (config) =>
      isKilled() ? waitForever() : this.handleRequest(config, getAdapter('http')),
    );
    const beforeWrite = () => {
      if (!isKilled() && this.writeCountUntilKill-- === 0) this.killApp();
      return isKilled() ? waitForever() : undefined;
    };
    const createStore = (values) =>
      Object.assign(createFakeKeyValueStore({ values }), { beforeWrite });

    this.platform = createTestPlatform({
      apiUrl: this.apiUrl,
      network: createFakeNetwork({ isOnline: this.isOnline }),
      keyValueStore: createStore(this.storedValues),
      secureStore: createStore(this.secureValues),
    });
    Object.assign(this, { app, isRunning: true, writeCountUntilKill: Infinity });
    app.setPlatform(this.platform);
    await app.restoreSignIn();
    await this.waitForRecords();
    return this;
  }

  killApp() {
    if (!this.isRunning) return;
    this.isRunning = false;
    // Clears the timers, which a real process loses when it ends.
    this.app.stopReplica();
    this.onKill?.();
  }

  /** Returns true when `task` finished, and false when the app was killed first. */
  runUntilKilled(task) {
    return new Promise((resolve, reject) => {
      this.onKill = () => resolve(false);
      task().then(() => resolve(true), reject);
    });
  }

  async signIn(signInResponse) {
    this.signInResponse = signInResponse;
    await this.app.completeSignIn(signInResponse);
    await this.waitForRecords();
    return this;
  }

  async waitForRecords() {
    if (this.authState.account?.user.role !== 'midwife') return;
    await waitForState(this.app.useRecordsStore, (state) => state.isLoaded || state.loadError);
  }

  /** Like `syncNow`, but rejects when the sync fails. */
  async syncOrThrow() {
    await this.app.syncNow();
    if (this.syncState.lastError) throw this.syncState.lastError;
  }

  updateRecord(id, content, reason) {
    return this.app.saveChanges([{ record: this.app.getRecord(id), content, reason }]);
  }

  listStoredKeys(pattern) {
    return Array.from(this.storedValues.keys()).filter((key) => pattern.test(key));
  }
}

/** Returns `startPhone(signInResponse, options)`. Its phones are killed after each test. */
export function setUpPhones() {
  const phones = [];
  afterEach(() => phones.splice(0).forEach((phone) => phone.killApp()));

  return async function startPhone(signInResponse, options) {
    const phone = await new TestPhone(options).startApp();
    phones.push(phone);
    return phone.signIn(signInResponse);
  };
}
