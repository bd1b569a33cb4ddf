export const calendar = {
  timeZone: 'Europe/Berlin',
  uses24hourClock: true,
  /** Sunday is 1. */
  firstWeekday: 2 as number | null,
};

export const getCalendars = () => [calendar];
export const getLocales = () => [{ languageTag: 'en-GB' }];
