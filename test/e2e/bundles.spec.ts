import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { DEMO_WEB_DIRECTORY } from '../support/appBuilds';
import { ROOT_DIRECTORY } from '../support/serverProcess';
import { findDevMarkers } from './support/devMarkers';

for (const directory of ['server/dist', 'app/dist']) {
  test(`the production bundle in ${directory} contains nothing of dev/`, async () => {
    expect(await findDevMarkers(join(ROOT_DIRECTORY, directory))).toEqual([]);
  });
}

test('the markers do identify the demo bundle', async () => {
  expect(await findDevMarkers(DEMO_WEB_DIRECTORY)).toContain('Demo accounts');
});
