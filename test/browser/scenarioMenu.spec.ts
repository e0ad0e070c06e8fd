import { expect, test } from '@playwright/test';
import { getButton, openApp, openTab, pressButton } from './pageActions';

test('the scenario menu loads sample data', async ({ page }) => {
  await openApp(page);
  await page.keyboard.press('F2');

  await pressButton(page, 'sample');
  await pressButton(page, 'Relaunch the app');
  await openTab(page, 'My SIPs');

  await expect(getButton(page, /^Index fund/)).toBeVisible();
});
