import { Failure } from '../errors';

type Listener = (error: unknown) => Promise<void>;

let listener: Listener | null = null;

/** Sets where unexpected errors are noted. With null, they are noted nowhere. */
export function noteErrorsWith(next: Listener | null): void {
  listener = next;
}

/** Resolves once the error is noted. It never rejects, which would be one more error to note. */
export async function noteError(error: unknown): Promise<void> {
  if (!(error instanceof Failure)) await listener?.(error).catch(() => undefined);
}

export const reportError = (error: unknown): void => void noteError(error);
