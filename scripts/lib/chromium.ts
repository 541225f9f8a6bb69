import which from 'which';

const WHOLE_BROWSERS = ['chromium', 'chromium-browser', 'google-chrome-stable', 'google-chrome'];

function find(names: string[]): string | undefined {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  return names.map((name) => which.sync(name, { nothrow: true })).find((path) => path !== null);
}

/** The Chromium that CHROMIUM_PATH names or that is on the PATH. Only a whole one installs apps. */
export function wholeChromium(): string | undefined {
  return find(WHOLE_BROWSERS);
}

/** The headless shell comes first, since it draws no browser window around each page. */
export function systemChromium(): string | undefined {
  return find(['chromium-headless-shell', ...WHOLE_BROWSERS]);
}
