// Starts the real server for tests and benchmarks. Paths are relative to the repository root.
import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import getPort from 'get-port';

// Not `poetry run`, so that the child's pid is the server's.
const PYTHON_PATH = 'server/.venv/bin/python';
const POLL_INTERVAL_MS = 100;
const START_TIMEOUT_MS = 120_000;
const MESSAGE_TIMEOUT_MS = 45_000;

/** Counts polls instead of reading the clock, which a test may have frozen. */
async function pollUntil(getResult, timeoutMs, description) {
  for (let elapsedMs = 0; elapsedMs < timeoutMs; elapsedMs += POLL_INTERVAL_MS) {
    const result = await getResult();
    if (result) return result;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`timed out after ${timeoutMs} ms waiting for ${description}`);
}

async function fetchJson(url, options) {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`${url} returned ${response.status}: ${await response.text()}`);
  return response.json();
}

function buildTemporaryDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///purnama_dev');
  url.pathname = `/purnama_test_${randomBytes(8).toString('hex')}`;
  return url.href;
}

function spawnTestEntry(commandArguments, env) {
  return spawn(PYTHON_PATH, ['-m', 'dev.server.testing', ...commandArguments], {
    env,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

function hasExited(child) {
  return child.exitCode !== null || child.signalCode !== null;
}

async function killProcess(child) {
  if (hasExited(child)) return;
  child.kill('SIGKILL');
  await once(child, 'exit');
}

async function isApiReady(apiProcess, apiUrl) {
  if (hasExited(apiProcess)) throw new Error(`the API exited with code ${apiProcess.exitCode}`);
  const response = await fetch(`${apiUrl}/ready`).catch(() => null);
  return response?.ok;
}

/**
 * Without `databaseUrl`, it creates a temporary database, which `stop` drops.
 * `hasWorker` adds the Celery worker, which `waitForMessage` needs.
 */
export async function startTestServer({ port, databaseUrl, hasWorker, allowedOrigin } = {}) {
  const apiPort = port ?? (await getPort({ host: '127.0.0.1' }));
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl ?? buildTemporaryDatabaseUrl(),
    ALLOWED_ORIGINS: JSON.stringify(allowedOrigin ? [allowedOrigin] : []),
    // Servers that shared one Redis queue would consume each other's tasks.
    REDIS_URL: '',
  };
  const apiProcess = spawnTestEntry(['serve', String(apiPort)], env);
  const children = [apiProcess];

  async function stop() {
    await Promise.all(children.map(killProcess));
    if (!databaseUrl) {
      await promisify(execFile)(PYTHON_PATH, ['-m', 'dev.server.drop_database'], { env });
    }
  }

  try {
    await pollUntil(() => isApiReady(apiProcess, apiUrl), START_TIMEOUT_MS, apiUrl);
  } catch (error) {
    await stop();
    throw error;
  }
  if (hasWorker) children.push(spawnTestEntry(['worker'], env));
  return { apiUrl, databaseUrl: env.DATABASE_URL, pid: apiProcess.pid, stop };
}

/**
 * `options` is `{ role, name, facilityId, language }`, all optional.
 * Returns `{ accessToken, refreshToken, account, email, password }`.
 */
export function createTestAccount(apiUrl, options = {}) {
  return fetchJson(`${apiUrl}/dev/accounts`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(options),
  });
}

/** Returns the latest text delivered to `to`, once `messageCount` messages have been delivered. */
export function waitForMessage(apiUrl, to, { messageCount = 1 } = {}) {
  async function fetchLatestText() {
    const messages = await fetchJson(`${apiUrl}/dev/messages?${new URLSearchParams({ to })}`);
    return messages.length >= messageCount && messages.at(-1).text;
  }
  return pollUntil(fetchLatestText, MESSAGE_TIMEOUT_MS, `message ${messageCount} to ${to}`);
}
