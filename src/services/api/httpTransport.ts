import type { ErrorReply } from '@/api/types';
import { raceTimeout } from '@/services/concurrency';
import { AppError } from '@/services/errors';

/** What an openapi-fetch call resolves to. */
export interface HttpResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

export interface TimedHttpResult<Data> extends HttpResult<Data> {
  durationMs: number;
}

export type HttpCall<Data> = (signal: AbortSignal) => Promise<HttpResult<Data>>;

export function hasKey(value: unknown, key: string): boolean {
  return typeof value === 'object' && value !== null && key in value;
}

function isErrorReply(body: unknown): body is ErrorReply {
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

function createTransportError(cause: unknown): AppError {
  if (cause instanceof AppError) return cause;
  if (cause instanceof SyntaxError) {
    return new AppError('INVALID_REPLY', 'The reply body is not JSON', { cause });
  }
  return new AppError('NETWORK_UNREACHABLE', 'The request failed before a reply', { cause });
}

/** Runs `call`, body included, within `timeoutMs`. */
export async function runHttpCall<Data>(
  call: HttpCall<Data>,
  timeoutMs: number,
): Promise<TimedHttpResult<Data>> {
  const controller = new AbortController();
  const startTime = Date.now();
  try {
    const result = await raceTimeout(call(controller.signal), timeoutMs, () => {
      throw new AppError('TIMEOUT', `No complete reply within ${timeoutMs} ms`);
    });
    return { ...result, durationMs: Date.now() - startTime };
  } catch (error) {
    controller.abort();
    throw createTransportError(error);
  }
}
