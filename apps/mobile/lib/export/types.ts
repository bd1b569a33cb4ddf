import type { Sink } from '@rdt/archive';

/** A zip on its way out of the app. */
export interface OutgoingZip {
  append: Sink;
  /** Hands it to the owner. It resolves also if they turn it down. */
  offer(): Promise<void>;
}
