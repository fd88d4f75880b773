import { execFileSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const POLL_TIMEOUT_MS = 20_000;
const COUNT_WRITING_TRANSACTIONS = `
  SELECT count(*) FROM pg_locks
  WHERE database = (SELECT oid FROM pg_database WHERE datname = current_database())
    AND relation = 'records'::regclass AND mode = 'RowExclusiveLock'`;

function runSql(databaseUrl, sql) {
  const options = ['--no-psqlrc', '--quiet', '--tuples-only', '--set=ON_ERROR_STOP=1'];
  return execFileSync('psql', [...options, databaseUrl], { input: sql, encoding: 'utf8' });
}

/** Dumps the database. Returns the function that restores the dump and changes the epoch. */
export function createBackup(databaseUrl) {
  const dump = execFileSync('pg_dump', ['--clean', databaseUrl], { maxBuffer: Infinity });
  return function restoreBackup() {
    runSql(databaseUrl, dump);
    runSql(databaseUrl, 'UPDATE sync_epoch SET id = gen_random_uuid()');
  };
}

/** Resolves when a transaction has applied an operation and has not yet committed. */
export async function waitForUncommittedBatch(databaseUrl) {
  const deadlineMs = Date.now() + POLL_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    await sleep(POLL_INTERVAL_MS);
    if (Number(runSql(databaseUrl, COUNT_WRITING_TRANSACTIONS)) > 0) return;
  }
  throw new Error(`no transaction wrote to records within ${POLL_TIMEOUT_MS} ms`);
}
