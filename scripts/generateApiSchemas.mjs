// Generates the app's zod schemas from the server's OpenAPI document.
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createClient } from '@hey-api/openapi-ts';

const OPENAPI_PATH = './server/openapi.json';
const SCHEMAS_PATH = './src/api/generated/schemas.js';

const outputDirectory = await mkdtemp(join(tmpdir(), 'whorl-api-'));
try {
  await createClient({
    input: OPENAPI_PATH,
    output: outputDirectory,
    plugins: [
      {
        name: 'zod',
        dates: { offset: true },
        requests: false,
        responses: false,
      },
    ],
    logs: { level: 'silent', file: false },
  });
  // The plugin's output has a TypeScript extension but no TypeScript syntax.
  await copyFile(join(outputDirectory, 'zod.gen.ts'), SCHEMAS_PATH);
} finally {
  await rm(outputDirectory, { recursive: true });
}
