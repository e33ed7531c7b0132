import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from '@playwright/test';

const DEV_MARKERS = [
  'resident@example.com',
  '/dev/outbox',
  'Demo accounts',
  'City Water Utility',
  'test-bank-key',
  // Source map entries of Metro and of esbuild.
  '"/dev/src/',
  '../dev/src/',
];

/** Lists the texts of dev/ that occur in the bundles and source maps under `directory`. */
export async function findDevMarkers(directory: string) {
  const fileNames = (await readdir(directory, { recursive: true })).filter((name) =>
    /\.(js|map)$/.test(name),
  );
  expect(fileNames).not.toEqual([]);
  const contents = await Promise.all(fileNames.map((name) => readFile(join(directory, name))));
  return DEV_MARKERS.filter((marker) => contents.some((content) => content.includes(marker)));
}
