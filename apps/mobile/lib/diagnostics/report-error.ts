import { Failure } from '../errors';

type Listener = (error: unknown) => void;

let listener: Listener | null = null;

/** Sets where unexpected errors are noted. With null, they are noted nowhere. */
export function noteErrorsWith(next: Listener | null): void {
  listener = next;
}

export function reportError(error: unknown): void {
  if (!(error instanceof Failure)) listener?.(error);
}
