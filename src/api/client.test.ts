import { fetchProfile } from './accounts';
import { setConnection } from './connection';

function connectTo(fetch) {
  const onUnauthorized = jest.fn();
  setConnection({
    baseUrl: 'http://api.test',
    fetch,
    getToken: () => 'token',
    onUnauthorized,
  });
  return onUnauthorized;
}

afterEach(() => jest.useRealTimers());

test('a request times out after 15 seconds', async () => {
  jest.useFakeTimers();
  connectTo(
    (_request, { signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', reject),
      ),
  );

  const result = fetchProfile().catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toMatchObject({ code: 'timeout' });
});

test("a proxy's error page is reported as an outage", async () => {
  connectTo(async () => new Response('<html>', { status: 502 }));

  await expect(fetchProfile()).rejects.toMatchObject({
    code: 'service_unavailable',
  });
});

test('a 401 reports the refused token', async () => {
  const onUnauthorized = connectTo(
    async () => new Response('{"code":"unauthorized"}', { status: 401 }),
  );

  await fetchProfile().catch(() => undefined);

  expect(onUnauthorized).toHaveBeenCalledWith(
    'token',
    expect.objectContaining({ code: 'unauthorized' }),
  );
});
