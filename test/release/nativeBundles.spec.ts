import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { findDevMarkers } from '../e2e/support/devMarkers';
import { NATIVE_BUNDLE_DIRECTORY } from '../support/appBuilds';

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle contains nothing of dev/`, async () => {
    const directory = join(NATIVE_BUNDLE_DIRECTORY, '_expo/static/js', platform);

    expect(await findDevMarkers(directory)).toEqual([]);
  });

  test(`the ${platform} bundle carries three text fonts and one icon font`, async () => {
    const { fileMetadata } = JSON.parse(
      await readFile(join(NATIVE_BUNDLE_DIRECTORY, 'metadata.json'), 'utf8'),
    );

    expect(fileMetadata[platform].assets.filter(({ ext }) => ext === 'ttf')).toHaveLength(4);
  });
}
