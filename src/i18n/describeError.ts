import { ApiError } from '@color-grading/contract';
import type { TFunction } from 'i18next';
import { getErrorMessage, UserError } from '../domain/userError';

/** Returns the text that tells the user what `error` was and what caused it. */
export function describeError(t: TFunction, error: unknown): string {
  if (error instanceof UserError) return t(`errors.${error.code}`, { replace: error.params });
  const serverMessages: Partial<Record<string, string>> = t('serverErrors', { returnObjects: true });
  const serverMessage = error instanceof ApiError ? serverMessages[error.code] : undefined;
  return serverMessage ?? t('errors.unexpected', { cause: getErrorMessage(error) });
}
