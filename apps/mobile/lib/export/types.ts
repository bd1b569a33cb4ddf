import type { Sink } from '@rdt/archive';

/** The zips of one export, on their way out of the app. Either way out removes the app's copy. */
export interface OutgoingZips {
  /** Starts the next zip. */
  open(name: string): Sink;
  /** Hands them to the owner. It resolves also if they turn them down. */
  offer(): Promise<void>;
  /** Into a folder that the owner chooses. False if they choose none. */
  saveToFolder(): Promise<boolean>;
  discard(): void;
}
