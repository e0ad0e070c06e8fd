import { expect, type Locator, type Page } from '@playwright/test';

/** `scenario` holds the query parameters of dev/scenario.ts. */
export async function openApp(page: Page, scenario = {}) {
  await page.goto(`/?${new URLSearchParams(scenario)}`);
  await expect(page.getByRole('button').first()).toBeVisible();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function enterFieldValue(page: Page, name: string, text: string) {
  await getField(page, name).click();
  await getField(page, name).fill(text);
  await getField(page, name).blur();
}

/** Holds the slider at each fraction of its track in turn. Release it with `page.mouse.up()`. */
export async function startSliderDrag(page: Page, label: string, fractions: number[]) {
  const slider = page.getByTestId(`${label} slider`);
  await slider.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await slider.boundingBox();
  await page.mouse.move(x + width * fractions[0], y + height / 2);
  await page.mouse.down();
  for (const fraction of fractions.slice(1)) {
    await page.mouse.move(x + width * fraction, y + height / 2, { steps: 12 });
  }
}

export async function dragSlider(page: Page, label: string, fractions: number[]) {
  await startSliderDrag(page, label, fractions);
  await page.mouse.up();
}

export async function askQuestion(page: Page, question: string) {
  await getField(page, 'Your question').fill(question);
  await pressButton(page, 'Send');
}

export async function pickBackupFile(page: Page, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Restore a backup/);
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

export async function selectPlansToCompare(page: Page, planCount: number) {
  await openTab(page, 'Saved');
  await pressButton(page, 'Compare');
  for (let index = 0; index < planCount; index++) {
    await page.getByRole('checkbox').nth(index).click();
  }
}

export async function swipeLeft(row: Locator) {
  await row.hover();
  const { mouse } = row.page();
  const { x, y, height } = await row.boundingBox();
  await mouse.down();
  await mouse.move(x + 10, y + height / 2, { steps: 12 });
  await mouse.up();
}
