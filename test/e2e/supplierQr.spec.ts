import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { chromium } from '@playwright/test';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { SAMPLE_SUPPLIER_PAYLOAD } from '../../dev/src/demoValues';
import { findChromiumPath } from '../support/chromium';
import { expect, test } from './support/fixtures';
import { getButton, getField, getText } from './support/locators';
import { chooseFiles, enterCard } from './support/steps';

const renderQrCode = (content) => QRCode.toBuffer(content, { width: 720, margin: 8 });

const cameraTest = test.extend({
  async cameraPage({}, use, testInfo) {
    const videoPath = testInfo.outputPath('qr.mjpeg');
    await mkdir(dirname(videoPath), { recursive: true });
    await sharp(await renderQrCode(SAMPLE_SUPPLIER_PAYLOAD))
      .jpeg()
      .toFile(videoPath);
    const browser = await chromium.launch({
      executablePath: findChromiumPath(),
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${videoPath}`,
      ],
    });
    await use(await browser.newPage({ permissions: ['camera'] }));
    await browser.close();
  },
});

cameraTest(
  'acceptance 9: the camera reads a supplier code with Sum=150000',
  async ({ demo, cameraPage: page }) => {
    await page.goto(demo.url);
    await getButton(page, /resident@example.com/).click();

    await getButton(page, 'Scan QR').click();

    await expect(getText(page, 'City Water Utility')).toBeVisible();
    await expect(getText(page, '1,500.00')).toBeVisible();
  },
);

test('a windows-1251 code in a picture shows its Cyrillic payee', async ({ openAs }) => {
  const page = await openAs('resident');
  const payload = SAMPLE_SUPPLIER_PAYLOAD.replace('ST00012', 'ST00011').replace(
    'City Water Utility',
    '\xcc\xd3\xcf "\xc3\xee\xf0\xe2\xee\xe4\xee\xea\xe0\xed\xe0\xeb"',
  );
  const buffer = await renderQrCode([{ mode: 'byte', data: Buffer.from(payload, 'latin1') }]);
  await getButton(page, 'Scan QR').click();

  await chooseFiles(getButton(page, /Choose a picture/), {
    name: 'bill.png',
    mimeType: 'image/png',
    buffer,
  });

  await expect(getText(page, 'МУП "Горводоканал"')).toBeVisible();
});

test('a pasted code is paid when the camera is denied', async ({ openAs }) => {
  const page = await openAs('resident');
  await getButton(page, 'Scan QR').click();
  await expect(getText(page, 'No access to the camera')).toBeVisible();

  await getField(page, 'Text of the code').fill(SAMPLE_SUPPLIER_PAYLOAD);
  await getButton(page, 'Continue').click();
  await getText(page, 'Check the details').waitFor();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Pay 1,500.00 ₽').click();
  await enterCard(page);

  await expect(getText(page, 'Payment successful')).toBeVisible();
  await expect(getText(page, 'City Water Utility')).toBeVisible();
});

test('other text is refused as not a payment bill', async ({ openAs }) => {
  const page = await openAs('resident');
  await getButton(page, 'Scan QR').click();

  await getField(page, 'Text of the code').fill('https://example.com');
  await getButton(page, 'Continue').click();

  await expect(getText(page, 'This code is not a payment bill')).toBeVisible();
});
