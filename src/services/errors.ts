import type { AppErrorCode } from '@/domain/types';

interface AppErrorOptions {
  /** The HTTP status, when the server sent an error reply. */
  status?: number;
  retryAfterMs?: number | null;
  cause?: unknown;
}

export class AppError extends Error {
  readonly code: AppErrorCode;
  readonly status: number | null;
  readonly retryAfterMs: number | null;

  constructor(code: AppErrorCode, message: string, options: AppErrorOptions = {}) {
    super(message, { cause: options.cause });
    this.name = 'AppError';
    this.code = code;
    this.status = options.status ?? null;
    this.retryAfterMs = options.retryAfterMs ?? null;
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.code : 'UNEXPECTED_ERROR';
}

export function getErrorStatus(error: unknown): number | null {
  return error instanceof AppError ? error.status : null;
}

export function getRetryAfterMs(error: unknown): number | null {
  return error instanceof AppError ? error.retryAfterMs : null;
}

/** True when no reply came from the server. A captive portal's or a proxy's page is not one. */
export function isServerUnreachable(error: unknown): boolean {
  return ['NETWORK_UNREACHABLE', 'TIMEOUT', 'INVALID_REPLY'].includes(getErrorCode(error));
}

/** True when the server refused the request itself, so that repeating it cannot succeed. */
export function isRequestRefused(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status !== null && status < 500 && status !== 429;
}

/** Resolves as `operation`, and rejects with STORAGE_FAILED when it fails. */
export async function guardStorage<Result>(operation: Promise<Result>): Promise<Result> {
  try {
    return await operation;
  } catch (cause) {
    throw new AppError('STORAGE_FAILED', 'A storage operation failed', { cause });
  }
}
