/** Exports the iOS and Android bundles, and fails if one holds a fake or is too large. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 11_000_000;
const PLATFORMS = ['ios', 'android'];

function readJson(file: string) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8'));
}

function findProblems(platform: string): string[] {
  const bundle: string =
    readJson('metadata.json').fileMetadata[platform].bundle;
  const byteCount = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;
  const sources: string[] = readJson(`${bundle}.map`).sources;
  const projectSources = sources.filter(
    (source) => !source.includes('node_modules'),
  );
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${projectSources.length} project modules`,
  );

  const problems = projectSources
    .filter((source) => /^\/?(dev|e2e)\/|fake|\.test\./i.test(source))
    .map((source) => `${platform} bundles ${source}`);
  if (!projectSources.some((source) => source.endsWith('phoneAdapters.ts'))) {
    problems.push(`${platform} does not bundle phoneAdapters.ts`);
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    problems.push(
      `${platform} has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
    );
  }
  return problems;
}

// Hermes ships no compiler for Linux on Arm.
const canCompileBytecode = !(
  process.platform === 'linux' && process.arch === 'arm64'
);
execFileSync(
  'npx',
  [
    'expo',
    'export',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ],
  {
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      APP_VARIANT: 'production',
      API_URL: 'https://api.example.com',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

const problems = PLATFORMS.flatMap(findProblems);
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
