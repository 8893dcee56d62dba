/**
 * Exports server/openapi.json and generates the RTK Query clients from it.
 * With --check, fails instead if the files on disk were stale.
 */
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { generateEndpoints } from '@rtk-query/codegen-openapi';

import { PYTHON_PATH } from './python';

const SCHEMA_PATH = 'server/openapi.json';
const SOCKET_TYPES_PATH = 'store/api/generated/socketEvents.ts';
const OUTPUT_OPTIONS = { useUnknown: true, prettierConfigFile: '.prettierrc.json' };
const CLIENTS = [
  { name: 'publicApi', requiresToken: false },
  { name: 'accountApi', requiresToken: true },
];

function getOutputPath(clientName: string): string {
  return `store/api/generated/${clientName}.ts`;
}

function readGeneratedFiles(): string {
  return [SCHEMA_PATH, SOCKET_TYPES_PATH, ...CLIENTS.map(({ name }) => getOutputPath(name))]
    .map((filePath) => (existsSync(filePath) ? readFileSync(filePath, 'utf8') : ''))
    .join();
}

/** The generator reads only `paths`, so the socket events are passed as paths. Only types are kept. */
async function generateSocketTypes(): Promise<void> {
  const schema = JSON.parse(readFileSync(SCHEMA_PATH, 'utf8'));
  const directory = mkdtempSync(path.join(tmpdir(), 'socket-events-'));
  const schemaFile = path.join(directory, 'openapi.json');
  writeFileSync(schemaFile, JSON.stringify({ ...schema, paths: schema.webhooks }));
  const source = String(await generateEndpoints({ schemaFile, apiFile: 'api', ...OUTPUT_OPTIONS }));
  writeFileSync(SOCKET_TYPES_PATH, source.slice(source.indexOf('export type')));
  rmSync(directory, { recursive: true });
}

async function generateApi(): Promise<void> {
  const previousContents = readGeneratedFiles();
  writeFileSync(SCHEMA_PATH, execFileSync(PYTHON_PATH, ['-m', 'terrafolia.openapi']));
  for (const { name, requiresToken } of CLIENTS) {
    await generateEndpoints({
      schemaFile: SCHEMA_PATH,
      apiFile: './store/api/baseApis.ts',
      apiImport: `${name}Base`,
      exportName: name,
      outputFile: getOutputPath(name),
      filterEndpoints: (_name, { operation }) => Boolean(operation.security) === requiresToken,
      hooks: true,
      encodePathParams: true,
      ...OUTPUT_OPTIONS,
    });
  }
  await generateSocketTypes();
  if (process.argv.includes('--check') && readGeneratedFiles() !== previousContents) {
    console.error('The generated API files were stale and have been rewritten. Commit them.');
    process.exitCode = 1;
  }
}

void generateApi();
