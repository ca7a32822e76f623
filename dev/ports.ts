export type Ports = Record<
  'api' | 'stream' | 'console' | 'inbox' | 'smtp' | 'preview' | 'metro',
  number
>;

/** End-to-end tests use their own ports, so that they can run beside `npm run dev`. */
export const E2E_PORT_OFFSET = 10;

export function getPorts(offset: number): Ports {
  return {
    api: 8000 + offset,
    stream: 8001 + offset,
    console: 8002 + offset,
    inbox: 8003 + offset,
    smtp: 8004 + offset,
    preview: 8005 + offset,
    metro: 8006 + offset,
  };
}
