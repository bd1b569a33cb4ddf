import { expect, test as base } from '@playwright/test';

import { Owner } from './owner';
import { type Service, startService } from './service';

export const test = base.extend<{ owner: Owner }, { service: Service }>({
  service: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here
    async ({}, provide) => {
      const service = await startService();
      await provide(service);
      await service.stop();
    },
    { scope: 'worker', timeout: 90_000 },
  ],
  owner: async ({ page, service }, provide) => {
    const crashes: string[] = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await provide(new Owner(page, service));
    expect(crashes).toEqual([]);
  },
});

export { expect };
