import type { ErrorReply } from '@/api/types';
import { raceTimeout } from '@/services/concurrency';
import { AppError } from '@/services/errors';

/** What an openapi-fetch call resolves to. */
export interface HttpResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

export type HttpCall<Data> = (signal: AbortSignal) => Promise<HttpResult<Data>>;

export function hasKey(value: unknown, key: string): boolean {
  return typeof value === 'object' && value !== null && key in value;
}

export function isErrorReply(body: unknown): body is ErrorReply {
  return hasKey(body, 'error') && hasKey(body, 'fields');
}

export function readRetryAfterMs(response: Response): number | null {
  const seconds = Number(response.headers.get('Retry-After'));
  return seconds > 0 ? seconds * 1000 : null;
}

/** Returns the error for a reply that is not the expected success. */
export function createReplyError({ error, response }: HttpResult<unknown>): AppError {
  const { status } = response;
  const retryAfterMs = readRetryAfterMs(response);
  if (isErrorReply(error))
    return new AppError(error.error, error.message, { status, retryAfterMs });
  if (status >= 500) {
    const message = `A proxy answered HTTP ${status}`;
    return new AppError('SERVICE_UNAVAILABLE', message, { status, retryAfterMs });
  }
  // No status: a captive portal's 401 must not end the session, nor its 403 refuse a batch.
  return new AppError('INVALID_REPLY', `HTTP ${status} reply is not from the API`, {
    retryAfterMs,
  });
}

/** Runs `call`, body included, within `timeoutMs`. */
export function runHttpCall<Data>(
  call: HttpCall<Data>,
  timeoutMs: number,
): Promise<HttpResult<Data>> {
  const controller = new AbortController();
  const result = call(controller.signal).catch((cause: unknown) => {
    if (cause instanceof SyntaxError) {
      throw new AppError('INVALID_REPLY', 'The reply body is not JSON', { cause });
    }
    throw new AppError('NETWORK_UNREACHABLE', 'The request failed before a reply', { cause });
  });
  return raceTimeout(result, timeoutMs, () => {
    throw new AppError('TIMEOUT', `No complete reply within ${timeoutMs} ms`);
  }).catch((error: unknown) => {
    controller.abort();
    throw error;
  });
}
