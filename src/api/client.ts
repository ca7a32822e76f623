import createClient, { type Client } from 'openapi-fetch';

import { getConnection } from './connection';
import { ApiError, createResponseError, parseResponseError } from './errors';
import type { components, paths } from './schema';

export type Schemas = components['schemas'];

export const REQUEST_TIMEOUT_MS = 15_000;

async function sendRequest(
  request: Request,
  timeoutMs: number,
): Promise<Response> {
  const { fetch, getToken, onUnauthorized } = getConnection();
  const token = getToken();
  if (token) {
    request.headers.set('Authorization', `Bearer ${token}`);
  }
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(request, { signal: controller.signal });
    // The body is read here so that the timeout covers it.
    const body = await response.text();
    if (response.status === 401 && token) {
      onUnauthorized(token, parseResponseError(body, response.status));
    }
    return new Response(body || null, { status: response.status });
  } catch (error) {
    throw controller.signal.aborted
      ? new ApiError({
          code: 'timeout',
          message: `No response within ${timeoutMs} ms`,
        })
      : new ApiError({ code: 'network_error', message: String(error) });
  } finally {
    clearTimeout(timer);
  }
}

/** Sends one typed request and returns its data. Every failure is an ApiError. */
export async function callApi<
  Result extends { data?: unknown; error?: unknown; response: Response },
>(
  send: (client: Client<paths>) => Promise<Result>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<NonNullable<Result['data']>> {
  const client = createClient<paths>({
    baseUrl: getConnection().baseUrl,
    fetch: (request) => sendRequest(request, timeoutMs),
  });
  const { data, error, response } = await send(client);
  if (!response.ok) {
    throw createResponseError(error, response.status);
  }
  return data as NonNullable<Result['data']>;
}
