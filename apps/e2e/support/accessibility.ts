import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const LEAST_TARGET_HEIGHT = 44;

/** axe finds nothing in light or dark, and every control is tall enough for a thumb. */
export async function expectAccessible(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // Lets a sheet finish sliding, and the new colours be drawn.
    await page.waitForTimeout(350);
    const { violations } = await new AxeBuilder({ page }).analyze();
    const found = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${colorScheme} ${id}: ${node.failureSummary} ${node.html}`),
    );
    expect(found).toEqual([]);
  }
  const short = await page
    .locator(':is(button, input, textarea, [role=switch]):not([inert] *)')
    .filter({ visible: true })
    .evaluateAll(
      (controls, least) =>
        controls
          .filter((control) => control.getBoundingClientRect().height < least - 0.5)
          .map((control) => control.ariaLabel ?? control.textContent),
      LEAST_TARGET_HEIGHT,
    );
  expect(short).toEqual([]);
}

/** As the phone's text size at 200%. Call it before the page loads. */
export async function doubleTextSize(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}

/** No text is cut off, or runs past the side of the screen. */
export async function expectNothingClipped(page: Page) {
  const clipped = await page
    .locator('[dir=auto]:not([aria-hidden=true] *)')
    .filter({ visible: true })
    .evaluateAll((texts) =>
      texts
        .filter((text) => !text.matches('input, textarea'))
        .filter((text) => {
          const { left, right } = text.getBoundingClientRect();
          return left < -1 || right > innerWidth + 1 || text.scrollWidth > text.clientWidth + 1;
        })
        .map((text) => text.textContent),
    );
  expect(clipped).toEqual([]);
}
