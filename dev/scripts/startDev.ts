/** `npm run dev`, and with `--lan`, `npm run dev:lan`. */
import { networkInterfaces } from 'node:os';

import { LOOPBACK, createStack } from './environment';
import {
  exitWithError,
  getServerProcesses,
  prepareStack,
  runProcesses,
} from './processes';

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return (
    process.env.DEV_LAN_ADDRESS ??
    lanInterface?.address ??
    exitWithError('No network address found. Set DEV_LAN_ADDRESS.')
  );
}

async function startDev(): Promise<void> {
  const isLan = process.argv.includes('--lan');
  const stack = createStack('dev', isLan ? getLanAddress() : LOOPBACK);
  const { ports, host } = stack;
  stack.variables.REACT_NATIVE_PACKAGER_HOSTNAME = host;
  await prepareStack(stack);

  console.log(`
Browser preview   http://localhost:${ports.preview}
Inbox with codes  http://${LOOPBACK}:${ports.inbox}
Admin console     http://${LOOPBACK}:${ports.console}
API               http://${host}:${ports.api}
Metro for phones  http://${host}:${ports.metro}
`);
  runProcesses(stack, [
    ...getServerProcesses(stack, '--reload'),
    {
      name: 'metro',
      command: `expo start --dev-client ${isLan ? '--lan' : '--localhost'} --port ${ports.metro}`,
    },
    {
      name: 'preview',
      command: `expo start dev --localhost --port ${ports.preview}`,
    },
  ]);
}

void startDev();
