import { defineConfig } from '@playwright/test';
import { systemChromium } from '../../scripts/lib/chromium';

export default defineConfig({
  testDir: 'tests/mobile',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 3,
  retries: 0,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-IE',
    // A worker would hide calls from `page.route`. The tests of installing allow it.
    serviceWorkers: 'block',
    actionTimeout: 45_000,
    launchOptions: {
      executablePath: systemChromium(),
      // WebGL in software is slow, so only streets.spec and the tour's pictures have it.
      args: process.env.SCREENSHOTS ? [] : ['--disable-3d-apis'],
    },
    screenshot: 'only-on-failure',
  },
});
