import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell comes first: it draws no browser chrome, so it needs less CPU.
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
];

/** `CHROME_PATH`, or a Chromium or Chrome on the PATH. Undefined leaves it to Playwright's own. */
export const browserPath = () =>
  process.env.CHROME_PATH ??
  NAMES.flatMap((name) =>
    (process.env.PATH ?? '').split(path.delimiter).map((folder) => path.join(folder, name)),
  ).find((file) => existsSync(file));
