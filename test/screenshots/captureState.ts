import { expect, type Page, test } from '@playwright/test';
import { openApp } from '../browser/pageActions';

const MAX_PAGE_HEIGHT = 3_600;
/** Long enough for a sheet to open and the companion to settle. */
const ANIMATION_WAIT_MS = 1_000;

/** Makes the window tall enough to show the whole of the visible scroll view. */
async function expandViewport(page: Page) {
  const overflow = await page.evaluate(() => {
    const overflows = [...document.querySelectorAll('div')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .filter((element) => !element.closest('[aria-hidden=true]'))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: Math.min(MAX_PAGE_HEIGHT, height + overflow) });
}

/** Declares one screenshot. `isFullLength` captures the whole screen; the other options are the scenario. */
export function captureState(
  name: string,
  { isFullLength, ...scenario },
  reachState?: (page: Page) => Promise<unknown>,
) {
  test(name, async ({ page }, { project }) => {
    const { insets, fontScale = 1 } = project.metadata;
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await openApp(page, { fontScale, ...scenario });

    await reachState?.(page);
    if (isFullLength) await expandViewport(page);
    await page.waitForTimeout(ANIMATION_WAIT_MS);

    await page.screenshot({ path: `${project.name.replace('-', '/')}/${name}.png` });
    expect(await page.pageErrors()).toEqual([]);
  });
}
