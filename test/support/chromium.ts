import { existsSync } from 'node:fs';
import { loadEnvFile } from '@podyezd/server/settings';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const APPLICATION_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromiumPath() {
  loadEnvFile();
  const path =
    process.env.CHROMIUM_PATH ||
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean) ||
    APPLICATION_PATHS.find(existsSync);
  if (!path) throw new Error('No Chromium or Chrome was found. Install one or set CHROMIUM_PATH.');
  return path;
}
