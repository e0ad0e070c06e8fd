import { expect, test } from '@playwright/test';
import { dragSlider, getField, openApp, startSliderDrag } from './pageActions';

test.beforeEach(({ page }) => openApp(page));

test('acceptance check 9: confetti plays once for ₹1 Cr', async ({ page }) => {
  const confetti = page.getByTestId('confetti');
  await dragSlider(page, 'Monthly amount', [0.15, 0.85]);
  await expect(confetti).toBeAttached();
  await expect(confetti).not.toBeAttached();

  await dragSlider(page, 'Monthly amount', [0.85, 0.15]);
  await dragSlider(page, 'Monthly amount', [0.15, 0.85]);

  // A celebration would last longer than the companion's reaction to the drag.
  await expect(page.getByTestId('companion-excited')).not.toBeAttached();
  expect(await confetti.count()).toBe(0);
});

test('the result follows a slider that is still held', async ({ page }) => {
  await startSliderDrag(page, 'Years', [0.25, 1]);

  await expect(page.getByTestId('headline-display')).toContainText('₹5.94 Cr');
});

test('a chart in view follows a slider that is still held', async ({ page }) => {
  await page.getByTestId('invested').hover();
  await page.mouse.wheel(0, 300);
  await page.getByTestId('headline-largeAmount').waitFor();

  await startSliderDrag(page, 'Years', [0.25, 1]);

  await expect(page.getByRole('img', { name: /over 40 years/ })).toBeAttached();
});

for (const width of [320, 390]) {
  test(`the slider stays in place as the insight changes at width ${width}`, async ({ page }) => {
    await page.setViewportSize({ width, height: 844 });
    const slider = page.getByRole('slider', { name: 'Years' });
    const sliderTops = new Set();

    for (const fraction of [0, 0.1, 0.25, 0.3, 0.5, 1]) {
      await dragSlider(page, 'Years', [0.5, fraction]);
      sliderTops.add((await slider.boundingBox()).y);
    }

    expect(sliderTops.size).toBe(1);
  });
}

test('typing replaces the value of a field that has just been focused', async ({ page }) => {
  await getField(page, 'Monthly amount').focus();

  await page.keyboard.type('1,50,000\n');

  await expect(getField(page, 'Monthly amount')).toHaveValue('₹1,50,000');
});

test('scrubbing the growth chart reads out a year', async ({ page }) => {
  const chart = page.getByRole('img', { name: /could grow to/ });
  await chart.hover();
  const { x, y, width, height } = await chart.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width - 20, y + height / 2, { steps: 5 });

  await expect(page.getByText('Year 10 · ₹11.6 L from ₹6.0 L')).toBeVisible();
});
