import type { TFunction } from 'i18next';
import { getErrorMessage, UserError } from '../domain/userError';

/** Returns the text that tells the user what `error` was and what caused it. */
export function describeError(t: TFunction, error: unknown): string {
  if (error instanceof UserError) return t(`errors.${error.code}`, { replace: error.params });
  return t('errors.unexpected', { cause: getErrorMessage(error) });
}
