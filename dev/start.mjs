// `npm run dev`: prepares the database, then runs the API, the worker, Expo and the preview.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';

import { concurrently } from 'concurrently';
import getPort from 'get-port';

// The package exports only a CommonJS entry.
const { lanNetwork } = createRequire(import.meta.url)('lan-network');

const API_PORT = 8000;
const EXPO_PORT = 8081;
const PREVIEW_PORT = 8082;
const DEV_SERVER_COMMAND = 'poetry -P server run python -m dev.server';

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

if (!existsSync('server/.venv')) {
  exitWithError('server/.venv is missing; run "poetry -C server install"');
}
for (const port of [API_PORT, EXPO_PORT, PREVIEW_PORT]) {
  if ((await getPort({ port })) !== port) exitWithError(`port ${port} is already in use`);
}

const { status } = spawnSync(`${DEV_SERVER_COMMAND} prepare`, { shell: true, stdio: 'inherit' });
if (status !== 0) process.exit(1);

const { address: lanAddress } = await lanNetwork();
const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${lanAddress}:${API_PORT}`;
const previewOrigins = ['localhost', '127.0.0.1'].map((host) => `http://${host}:${PREVIEW_PORT}`);
// Serving on the LAN needs none of Expo's hosted services, and calling them fails offline.
const expoEnv = { EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1' };

console.log(`
API              ${phoneApiUrl}
Phone (Expo Go)  exp://${lanAddress}:${EXPO_PORT}
Browser preview  ${previewOrigins[0]}
SMS and e-mail appear under [worker]. Ctrl-C stops everything.
`);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: `${DEV_SERVER_COMMAND} serve --host 0.0.0.0 --port ${API_PORT}`,
      env: { ALLOWED_ORIGINS: JSON.stringify(previewOrigins) },
    },
    { name: 'worker', command: `${DEV_SERVER_COMMAND} worker` },
    {
      name: 'phone',
      command: `expo start --port ${EXPO_PORT}`,
      env: { ...expoEnv, EXPO_PUBLIC_API_URL: phoneApiUrl },
      // Expo shows its QR code and keyboard commands only when it is attached to the terminal.
      raw: true,
    },
    {
      name: 'preview',
      command: `expo start dev/preview --web --port ${PREVIEW_PORT}`,
      env: { ...expoEnv, EXPO_PUBLIC_API_URL: `http://127.0.0.1:${API_PORT}`, BROWSER: 'none' },
    },
  ],
  { prefixColors: ['auto'], killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});
