import which from 'which';

// The headless shell comes first, since it draws no browser window around each page.
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome-stable',
  'google-chrome',
];

/** The Chromium that CHROMIUM_PATH names or that is on the PATH, if there is one. */
export function systemChromium(): string | undefined {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  return NAMES.map((name) => which.sync(name, { nothrow: true })).find((path) => path !== null);
}
