import { diskFaultOf, Failure } from '../errors';
import { t } from '.';

/** The cause and the next step, in the app's own words and never in a library's. */
export function describeError(error: unknown): string {
  if (error instanceof Failure) {
    return t(`errors.failure.${error.code}`, { count: 1, ...error.figures });
  }
  const fault = diskFaultOf(error);
  return t(fault ? `errors.disk.${fault}` : 'errors.unexpected');
}
