/** Exports the release bundles, prints their sizes and fails if one contains dev/ or test/ code. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios', 'web'];
const FORBIDDEN_SOURCE = /^\/?(dev|test|e2e|benchmarks)\//;

/** Metro writes an index map, which has one section for each module. Hermes writes a flat map. */
interface SourceMap {
  sources?: string[];
  sections?: { map: SourceMap }[];
}

function listSources({ sources = [], sections = [] }: SourceMap): string[] {
  return [...sources, ...sections.flatMap(({ map }) => listSources(map))];
}

function checkPlatform(outputDirectory: string, platform: string): void {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const sourceMapPaths = readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .map((name) => path.join(directory, name));
  const sources = sourceMapPaths.flatMap((mapPath) =>
    listSources(JSON.parse(readFileSync(mapPath, 'utf8'))),
  );
  // Guards against a change in the source map's path format, which would match nothing below.
  if (!sources.includes('/app/App.tsx')) throw new Error(`No /app/App.tsx in the ${platform} map`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  const sizeBytes = sourceMapPaths.reduce(
    (sum, mapPath) => sum + statSync(mapPath.replace(/\.map$/, '')).size,
    0,
  );
  console.log(
    `${platform}: ${(sizeBytes / 1e6).toFixed(1)} MB, ${sources.length} modules, none from dev/ or test/`,
  );
}

// Expo only exports to a directory inside the project.
const outputDirectory = mkdtempSync('.export-');
try {
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--source-maps', '--output-dir', outputDirectory],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    },
  );
  PLATFORMS.forEach((platform) => checkPlatform(outputDirectory, platform));
} finally {
  rmSync(outputDirectory, { recursive: true });
}
