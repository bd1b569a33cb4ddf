import type { Page } from '@playwright/test';

/**
 * As a phone whose weeks start on Sunday. Call it before the page loads. On the web,
 * expo-localization looks for the first weekday where no browser puts it.
 */
export const startWeeksOnSunday = (page: Page) =>
  page.addInitScript(() => {
    const { resolvedOptions } = Intl.DateTimeFormat.prototype;
    Intl.DateTimeFormat.prototype.resolvedOptions = function () {
      return { ...resolvedOptions.call(this), weekInfo: { firstDay: 1 } };
    };
  });
