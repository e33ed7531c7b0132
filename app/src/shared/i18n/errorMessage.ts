import { ApiError } from '@podyezd/domain';
import { NetworkError } from '@/shared/api/requestErrors';
import type { Translate } from './translate';

export function getErrorMessage(t: Translate, error: unknown): string {
  if (error instanceof ApiError) return t(`errors.${error.code}`, error.params);
  return t(error instanceof NetworkError ? 'errors.network' : 'errors.unexpected');
}
