import type { components } from './schema';

export type ErrorBody = components['schemas']['Error'];

/** The status of an ApiError that has no HTTP response. */
export const NO_STATUS = 0;

const UNREACHABLE_CODES = ['network_error', 'timeout', 'service_unavailable'];

export class ApiError extends Error {
  readonly code: string;
  readonly fieldErrors: ErrorBody['fieldErrors'];
  readonly details: ErrorBody['details'];

  constructor(
    body: Pick<ErrorBody, 'code' | 'message'> & Partial<ErrorBody>,
    readonly status: number = NO_STATUS,
  ) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.fieldErrors = body.fieldErrors ?? {};
    this.details = body.details ?? {};
  }
}

/** Converts the body of a failed response. A proxy's error page has no `code`. */
export function createResponseError(body: unknown, status: number): ApiError {
  if (typeof body === 'object' && body !== null && 'code' in body) {
    return new ApiError(body as ErrorBody, status);
  }
  const code = status === 413 ? 'payload_too_large' : 'service_unavailable';
  return new ApiError(
    { code, message: `HTTP ${status} without an error body` },
    status,
  );
}

/** Like createResponseError, for a body that is still text. */
export function parseResponseError(text: string, status: number): ApiError {
  try {
    return createResponseError(JSON.parse(text), status);
  } catch {
    return createResponseError(undefined, status);
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: string[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when the server was not reached, so that the same request may succeed later. */
export function isUnreachableError(error: unknown): boolean {
  return hasErrorCode(error, ...UNREACHABLE_CODES);
}

/** True when the resource is gone or closed to the user, so that a retry cannot succeed. */
export function isAccessError(error: unknown): boolean {
  return error instanceof ApiError && [403, 404].includes(error.status);
}
