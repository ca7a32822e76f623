/** Runs a program of the server's virtual environment with the development settings. */
import { spawnSync } from 'node:child_process';

import {
  SERVER_DIRECTORY,
  createStack,
  getServerExecutable,
} from './environment';

const [program = 'python', ...programArguments] = process.argv.slice(2);
const { status, error } = spawnSync(
  getServerExecutable(program),
  programArguments,
  {
    cwd: SERVER_DIRECTORY,
    env: { ...createStack('dev').variables, FLASK_APP: 'dev.api' },
    stdio: 'inherit',
  },
);
if (error) {
  console.error(`${program} is missing. Run: poetry -C server install`);
}
process.exit(status ?? 1);
