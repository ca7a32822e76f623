import { execFileSync } from 'node:child_process';

import {
  LOOPBACK,
  SERVER_DIRECTORY,
  createStack,
  getServerExecutable,
} from '../../dev/scripts/environment';

export const stack = createStack('e2e');

export const urls = {
  api: `http://${LOOPBACK}:${stack.ports.api}`,
  stream: `http://${LOOPBACK}:${stack.ports.stream}`,
  console: `http://${LOOPBACK}:${stack.ports.console}`,
  inbox: `http://${LOOPBACK}:${stack.ports.inbox}`,
  preview: `http://${LOOPBACK}:${stack.ports.preview}`,
};

/** Runs `python -m moduleName` on the tests' database, and returns its output. */
export function runServerModule(moduleName, ...moduleArguments) {
  return execFileSync(
    getServerExecutable('python'),
    ['-m', moduleName, ...moduleArguments],
    {
      cwd: SERVER_DIRECTORY,
      env: stack.variables,
      encoding: 'utf8',
    },
  );
}
