import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import backupV1 from '../fixtures/backup-v1.json';
import {
  askQuestion,
  enterFieldValue,
  getButton,
  getField,
  openApp,
  openTab,
  pickBackupFile,
  pressButton,
  swipeLeft,
} from './pageActions';

async function savePlan(page, name) {
  await pressButton(page, 'Save');
  await enterFieldValue(page, 'Plan name', name);
  await pressButton(page, 'Save plan');
  await page.getByText(`Saved “${name}”`).waitFor();
}

async function downloadFile(page, buttonName) {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await download).path());
}

test('acceptance check 6: a saved plan reopens after a reload', async ({ page, context }) => {
  await openApp(page);
  await enterFieldValue(page, 'Monthly amount', '15000');
  await savePlan(page, 'House Fund');

  await openApp(page);
  await context.setOffline(true);
  await openTab(page, 'Saved');
  await pressButton(page, /^House Fund/);

  await expect(getField(page, 'Monthly amount')).toHaveValue('₹15,000');
});

test('a swipe reveals the button that deletes a plan', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await openTab(page, 'Saved');

  await swipeLeft(getButton(page, /^College/));
  await page.getByLabel('Delete College').click();

  await expect(page.getByText('Deleted “College”')).toBeVisible();
});

test('a restored backup is exported unchanged after a reload', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await pickBackupFile(page, JSON.stringify(backupV1));
  await pressButton(page, 'Restore');
  await page.getByText('Backup restored').waitFor();

  await openApp(page);
  await openTab(page, 'Settings');
  const exportedBackup = JSON.parse(await downloadFile(page, /^Back up/));

  expect(exportedBackup).toMatchObject({
    preferences: backupV1.preferences,
    savedPlans: expect.arrayContaining(backupV1.savedPlans),
    trackedSips: expect.arrayContaining(backupV1.trackedSips),
  });
});

test('the shared card is a 1080 × 1350 PNG', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Share');

  const png = await downloadFile(page, 'Share card');

  expect({ width: png.readUInt32BE(16), height: png.readUInt32BE(20) }).toEqual({
    width: 1080,
    height: 1350,
  });
});

test('no request leaves the app’s origin', async ({ page, context, baseURL }) => {
  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));

  await openApp(page, { data: 'sample' });
  await savePlan(page, 'New car');
  for (const tab of ['My SIPs', 'Saved', 'Settings', 'Ask']) await openTab(page, tab);
  await askQuestion(page, 'How are my SIPs doing?');
  await pressButton(page, /^Ad: /);
  await pressButton(page, /^Get Pro for/);

  expect([...origins]).toEqual([baseURL]);
});
