import type { Locator, Page } from '@playwright/test';
import { createImage, waitUntil } from '../../support/actions';
import { getButton, getField, getTab } from './locators';

export async function signUp(page: Page, server, contact: string, name: string) {
  await getField(page, /e-mail/i).fill(contact);
  await getButton(page, 'Get a code').click();
  await getField(page, 'Sign-in code').fill(await waitUntil(() => server.getSignInCode(contact)));
  await getField(page, 'Full name').fill(name);
  await getButton(page, 'Continue').click();
}

export async function requestLink(page: Page, { search, address, number, account }) {
  await page.getByLabel('Street and house number').fill(search);
  await getButton(page, new RegExp(address)).click();
  await getField(page, 'Apartment number').fill(number);
  await getField(page, 'Account number').fill(account);
  await getButton(page, 'Send for approval').click();
}

/** The bank's form is framed by the server's sheet, which the app frames. */
export function getCardField(page: Page) {
  return page.frameLocator('iframe').frameLocator('iframe').locator('#card');
}

export async function enterCard(page: Page, cardNumber = '4242') {
  await getCardField(page).fill(cardNumber);
  await getCardField(page).press('Enter');
}

export async function openCardSheet(page: Page) {
  await getTab(page, 'Home').click();
  await getButton(page, 'Pay').click();
  await getButton(page, /^Pay \d/).click();
}

export async function openReadingForm(page: Page, meterName = 'Cold water') {
  await getTab(page, 'Meters').click();
  await getButton(page, `Submit: ${meterName}`).click();
}

export async function enterReading(page: Page, value: string) {
  await getField(page, 'Reading').fill(value);
  await getButton(page, 'Submit reading').click();
}

export async function chooseFiles(button: Locator, files) {
  const fileChooser = button.page().waitForEvent('filechooser');
  await button.click();
  await (await fileChooser).setFiles(files);
}

export function createCsvFile(name: string, lines: string[]) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

export async function attachPhotos(page: Page, photoCount: number) {
  const buffer = await createImage().toBuffer();
  const files = Array.from({ length: photoCount }, (_, index) => ({
    name: `photo-${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await getButton(page, /Add a photo|Photo of the meter/).click();
  await chooseFiles(getButton(page, 'Choose from the gallery'), files);
}

/** Restarts the app with notification permission. The returned array receives each notification. */
export async function recordNotifications(page: Page) {
  const notifications: string[] = [];
  await page.exposeFunction('recordNotification', (text: string) => notifications.push(text));
  await page.addInitScript(() => {
    window.Notification = Object.assign(
      function (title, options) {
        window.recordNotification(`${title} ${options?.body}`);
      },
      { permission: 'granted' },
    );
  });
  const firstFrame = page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived'));
  await page.reload();
  await firstFrame;
  return notifications;
}
