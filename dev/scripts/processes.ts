/** Checks the prerequisites, prepares the database and runs a stack's processes. */
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';

import { concurrently } from 'concurrently';

import {
  LOOPBACK,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  type Stack,
  getServerExecutable,
} from './environment';

export interface ProcessDefinition {
  name: string;
  command: string;
  cwd?: string;
}

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function checkPortIsFree(name: string, port: number): Promise<unknown> {
  return new Promise((resolve) => {
    const server = createServer()
      .once('error', () =>
        exitWithError(
          `Port ${port} (${name}) is in use. Free it, or set DEV_PORT_OFFSET.`,
        ),
      )
      .listen(port, LOOPBACK, () => server.close(resolve));
  });
}

export async function prepareStack(
  stack: Stack,
  ...prepareArguments: string[]
): Promise<void> {
  if (!existsSync(getServerExecutable('gunicorn'))) {
    exitWithError(
      "The server's packages are missing. Run: poetry -C server install",
    );
  }
  await Promise.all(
    Object.entries(stack.ports).map(([name, port]) =>
      checkPortIsFree(name, port),
    ),
  );
  const { status } = spawnSync(
    getServerExecutable('python'),
    ['-m', 'dev.prepare', ...prepareArguments],
    {
      cwd: SERVER_DIRECTORY,
      env: stack.variables,
      stdio: 'inherit',
    },
  );
  if (status !== 0) {
    process.exit(1);
  }
}

export function getServerProcesses(
  { ports, host }: Stack,
  gunicornOptions: string = '',
): ProcessDefinition[] {
  // The browser preview reaches the API on loopback even when a phone reaches it on `host`.
  const apiBindings = [...new Set([LOOPBACK, host])].map(
    (address) => `--bind ${address}:${ports.api}`,
  );
  const gunicorn = `gunicorn --log-level warning --graceful-timeout 1 --timeout 120 --no-control-socket ${gunicornOptions}`;
  return [
    { name: 'inbox', command: 'python -m dev.inbox' },
    {
      name: 'api',
      command: `${gunicorn} --worker-class gevent ${apiBindings.join(' ')} dev.api:app`,
    },
    {
      name: 'worker',
      command:
        'celery --quiet --app dev.api:celery worker --queues default,video --pool threads --concurrency 4 --without-mingle --without-gossip',
    },
    {
      name: 'beat',
      command:
        'celery --quiet --app dev.api:celery beat --scheduler celery.beat:Scheduler',
    },
    {
      name: 'stream',
      command: `python -m dev.stream_server --host ${host} --port ${ports.stream}`,
    },
    {
      name: 'console',
      command: `${gunicorn} --threads 4 --bind ${LOOPBACK}:${ports.console} dev.admin_console:app`,
    },
  ].map(({ name, command }) => ({
    name,
    command: `exec .venv/bin/${command}`,
    cwd: SERVER_DIRECTORY,
  }));
}

/** Runs `processes` until one of them exits or the user presses Ctrl-C. */
export function runProcesses(
  stack: Stack,
  processes: ProcessDefinition[],
): void {
  const { result } = concurrently(
    processes.map((definition) => ({
      cwd: ROOT_DIRECTORY,
      ...definition,
      env: stack.variables,
    })),
    {
      killOthersOn: ['failure', 'success'],
      prefixColors: 'auto',
      padPrefix: true,
    },
  );
  result.catch(() => (process.exitCode = 1));
}
