import { Failure } from '../errors';
import { t } from '.';

export function describeError(error: unknown): string {
  if (error instanceof Failure)
    return t(`errors.failure.${error.code}`, { count: 1, ...error.figures });
  const cause = error instanceof Error ? error.message : String(error);
  return t('errors.unexpected', { cause: cause.replace(/\.?$/, '.') });
}
