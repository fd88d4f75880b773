// Writes server/openapi.json and src/api/generated/. With --check, fails if they are stale.
import { execSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createClient } from '@hey-api/openapi-ts';
import generateTypes, { astToString } from 'openapi-typescript';

async function generateZodSchemas(openapiText) {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'purnama-api-'));
  await createClient({
    input: JSON.parse(openapiText),
    output: outputDirectory,
    logs: { level: 'silent', file: false },
    plugins: [{ name: 'zod', dates: { offset: true }, requests: false, responses: false }],
  });
  // The zod plugin's output has no type annotations, so it is valid JavaScript.
  const source = readFileSync(join(outputDirectory, 'zod.gen.ts'), 'utf8');
  rmSync(outputDirectory, { recursive: true });
  return source;
}

const document = execSync('poetry -P server run python scripts/print_openapi.py', {
  encoding: 'utf8',
});
const contentByPath = {
  'server/openapi.json': document,
  'src/api/generated/schemas.js': await generateZodSchemas(document),
  'src/api/generated/types.d.ts': astToString(await generateTypes(document)),
};

for (const [path, content] of Object.entries(contentByPath)) {
  if (!process.argv.includes('--check')) {
    writeFileSync(path, content);
  } else if (readFileSync(path, 'utf8') !== content) {
    console.error(`${path} is stale; run "npm run generate:api"`);
    process.exitCode = 1;
  }
}
