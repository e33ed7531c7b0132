import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { DEMO_WEB_DIRECTORY, NATIVE_BUNDLE_DIRECTORY } from '../support/appBuilds';
import { ROOT_DIRECTORY } from '../support/serverProcess';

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

async function findDevMarkers(directory: string) {
  const fileNames = (await readdir(directory, { recursive: true })).filter((name) =>
    /\.(js|map)$/.test(name),
  );
  expect(fileNames).not.toEqual([]);
  const contents = await Promise.all(fileNames.map((name) => readFile(join(directory, name))));
  return DEV_MARKERS.filter((marker) => contents.some((content) => content.includes(marker)));
}

const PRODUCTION_DIRECTORIES = {
  server: join(ROOT_DIRECTORY, 'server/dist'),
  web: join(ROOT_DIRECTORY, 'app/dist'),
  iOS: join(NATIVE_BUNDLE_DIRECTORY, '_expo/static/js/ios'),
  Android: join(NATIVE_BUNDLE_DIRECTORY, '_expo/static/js/android'),
};

for (const [name, directory] of Object.entries(PRODUCTION_DIRECTORIES)) {
  test(`the production ${name} bundle contains nothing of dev/`, async () => {
    expect(await findDevMarkers(directory)).toEqual([]);
  });
}

test('the markers do identify the demo bundle', async () => {
  expect(await findDevMarkers(DEMO_WEB_DIRECTORY)).toContain('Demo accounts');
});

test('the phone bundles carry three text fonts and one icon font', async () => {
  const { fileMetadata } = JSON.parse(
    await readFile(join(NATIVE_BUNDLE_DIRECTORY, 'metadata.json'), 'utf8'),
  );

  for (const platform of ['ios', 'android'])
    expect(fileMetadata[platform].assets.filter(({ ext }) => ext === 'ttf')).toHaveLength(4);
});
