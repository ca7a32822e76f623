/** Builds the environment of the server's processes for development and end-to-end tests. */
import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { E2E_PORT_OFFSET, type Ports, getPorts } from '../ports';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const LOOPBACK = '127.0.0.1';

const E2E_REDIS_DATABASE_INDEX = 9;

const envFile = path.join(ROOT_DIRECTORY, '.env');
if (existsSync(envFile)) {
  process.loadEnvFile(envFile);
}

export interface Stack {
  ports: Ports;
  /** The address of the API, the stream server and Metro, as a phone reaches them. */
  host: string;
  instanceDirectory: string;
  variables: NodeJS.ProcessEnv;
}

export function getServerExecutable(name: string): string {
  return path.join(SERVER_DIRECTORY, '.venv', 'bin', name);
}

function readOrCreateSecret(file: string): string {
  if (!existsSync(file)) {
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(file, 'utf8');
}

export function createStack(
  name: 'dev' | 'e2e',
  host: string = LOOPBACK,
): Stack {
  const isE2e = name === 'e2e';
  const ports = getPorts(
    Number(process.env.DEV_PORT_OFFSET ?? 0) + (isE2e ? E2E_PORT_OFFSET : 0),
  );
  const instanceDirectory = path.join(SERVER_DIRECTORY, 'instance', name);
  const databaseUrl = new URL(
    process.env.DATABASE_URL ?? `postgresql://${LOOPBACK}:5432/anamel_dev`,
  );
  const redisUrl = new URL(
    process.env.REDIS_URL ?? `redis://${LOOPBACK}:6379/0`,
  );
  if (isE2e) {
    databaseUrl.pathname += '_e2e';
    redisUrl.pathname = `/${E2E_REDIS_DATABASE_INDEX}`;
  }

  const variables = {
    ...process.env,
    DATABASE_URL: databaseUrl.href,
    REDIS_URL: redisUrl.href,
    SECRET_KEY: readOrCreateSecret(path.join(instanceDirectory, 'secret-key')),
    DATA_KEY: readOrCreateSecret(path.join(instanceDirectory, 'data-key')),
    MEDIA_DIRECTORY: path.join(instanceDirectory, 'media'),
    STREAM_SERVER_URLS: `http://${host}:${ports.stream}`,
    MAIL_SERVER: LOOPBACK,
    MAIL_PORT: String(ports.smtp),
    MAIL_USE_TLS: 'false',
    MAIL_SENDER: 'Anamel <codes@example.com>',
    INBOX_PORT: String(ports.inbox),
    PREVIEW_ORIGINS: `http://${LOOPBACK}:${ports.preview},http://localhost:${ports.preview}`,
    API_URL: `http://${host}:${ports.api}`,
    PYTHONUNBUFFERED: '1',
    // The tests pay through the fake gateway, and all sign up from one address.
    ...(isE2e && {
      STRIPE_SECRET_KEY: '',
      SIGN_IN_RATE_LIMIT: '1000/minute',
      REQUEST_RATE_LIMIT: '10000/minute',
    }),
  };
  return { ports, host, instanceDirectory, variables };
}
