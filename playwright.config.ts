import { defineConfig } from '@playwright/test';
import { sync as findExecutable } from 'which';

const PORT = 4173;
const PHONE_VIEWPORT = { width: 390, height: 844 };

const SCREENSHOT_DEVICES = [
  { name: '320', viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { name: '390', viewport: PHONE_VIEWPORT, insets: { top: 47, bottom: 20 } },
  { name: 'tablet', viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  { name: 'large-text', viewport: PHONE_VIEWPORT, insets: { top: 47, bottom: 20 }, fontScale: 2 },
];

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: PHONE_VIEWPORT,
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 30_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findExecutable('chromium') },
  },
  webServer: { command: `sirv dev/dist --quiet --host 127.0.0.1 --port ${PORT}`, port: PORT },
  projects: [
    { name: 'browser', testDir: 'test/browser', testMatch: '*.spec.ts' },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', timeout: 900_000 },
    ...SCREENSHOT_DEVICES.flatMap(({ name, viewport, ...metadata }) =>
      (['light', 'dark'] as const).map((colorScheme) => ({
        name: `screenshots-${name}-${colorScheme}`,
        testDir: 'test/screenshots',
        testMatch: '*.screens.ts',
        metadata,
        use: { viewport, colorScheme, deviceScaleFactor: 2 },
      })),
    ),
  ],
});
