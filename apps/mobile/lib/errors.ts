export type FailureCode =
  | 'newerDatabase'
  | 'otherTab'
  | 'browserSettings'
  | 'locationOff'
  | 'recordGone'
  | 'invalidCode'
  | 'offline'
  | 'rateLimited'
  | 'serviceUnavailable'
  | 'serviceAddress';

/** A failure that the app expects. The language file has its words, under its code. */
export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly figures: { count?: number } = {},
  ) {
    super(code);
    this.name = 'Failure';
  }
}
