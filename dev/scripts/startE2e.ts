/** Playwright's web server: an empty, seeded database, every server process and the built preview. */
import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import path from 'node:path';

import {
  LOOPBACK,
  ROOT_DIRECTORY,
  createStack,
  getServerExecutable,
} from './environment';
import { getServerProcesses, prepareStack, runProcesses } from './processes';

async function startE2e(): Promise<void> {
  const stack = createStack('e2e');
  rmSync(path.join(stack.instanceDirectory, 'media'), {
    recursive: true,
    force: true,
  });
  await prepareStack(stack, '--reset');

  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  runProcesses(stack, [
    ...getServerProcesses(stack),
    {
      name: 'preview',
      command: `exec "${getServerExecutable('python')}" -m http.server ${stack.ports.preview} --bind ${LOOPBACK} --directory dev/dist 2>/dev/null`,
    },
  ]);
}

void startE2e();
