import type { SignatureFailure } from '@/api/types';
import type { BatchFailure } from '@/domain/types';
import type { ValidationCode } from '@/domain/validation';
import { getErrorCode } from '@/services/errors';

import type { Translations } from './locales/en';

export interface FailureText {
  title: string;
  action: string;
}

/** Returns the user's sentence for any value thrown by an action or a query. */
export function getErrorMessage(t: Translations, error: unknown): string {
  return t.errors.api[getErrorCode(error)];
}

export function getValidationMessage(
  t: Translations,
  code: ValidationCode | null | undefined,
): string | undefined {
  return code ? t.errors.validation[code] : undefined;
}

function isSignatureFailure(t: Translations, failure: BatchFailure): failure is SignatureFailure {
  return failure in t.errors.signatureFailures;
}

/** Returns why a batch or one of its slips is not signed, and what to do about it. */
export function getFailureText(t: Translations, failure: BatchFailure): FailureText {
  return isSignatureFailure(t, failure)
    ? t.errors.signatureFailures[failure]
    : { title: t.errors.notSent, action: t.errors.api[failure] };
}
