import { spawn } from 'node:child_process';

import getPort from 'get-port';
import waitOn from 'wait-on';

import { startTestServer } from '../../testing/testServer';

/** Playwright's global setup: serves the exported preview and starts the API with its worker. */
export default async function startServers() {
  const previewPort = await getPort();
  const previewUrl = `http://127.0.0.1:${previewPort}`;
  const apiServer = await startTestServer({ hasWorker: true, allowedOrigin: previewUrl });
  const previewServer = spawn(
    'python3',
    ['-m', 'http.server', previewPort, '--bind', '127.0.0.1', '--directory', 'dev/preview/dist'],
    { stdio: 'ignore' },
  );
  await waitOn({ resources: [previewUrl], timeout: 30_000 });

  process.env.E2E_PREVIEW_URL = previewUrl;
  process.env.E2E_API_URL = apiServer.apiUrl;
  process.env.E2E_DATABASE_URL = apiServer.databaseUrl;

  return async function stopServers() {
    previewServer.kill();
    await apiServer.stop();
  };
}
