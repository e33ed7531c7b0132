import { expect, test } from './support/fixtures';
import { getButton, getField, getRadio, getText } from './support/locators';

async function openProfile(openAs, account = 'resident') {
  const page = await openAs(account);
  await getButton(page, 'Profile').click();
  return page;
}

test('the chosen language survives a restart', async ({ openAs }) => {
  const page = await openProfile(openAs);

  await getRadio(page, 'Русский').click();
  await page.reload();

  await expect(getText(page, 'Профиль')).toBeVisible();
});

test('a support message is mailed to the company', async ({ demo, openAs }) => {
  const page = await openProfile(openAs);

  await getButton(page, 'Contact support').click();
  await getField(page, 'Message').fill('Please add autopay');
  await getButton(page, 'Send').click();

  await expect
    .poll(() => demo.outbox.messages[0])
    .toMatchObject({
      to: 'support@example.com',
      text: expect.stringContaining('Please add autopay'),
    });
});

test('staff switch to resident mode and back', async ({ openAs }) => {
  const page = await openProfile(openAs, 'staff');

  await getButton(page, 'Switch to resident mode').click();
  await expect(getText(page, 'Link apartment')).toBeVisible();
  await getButton(page, 'Profile').click();
  await getButton(page, 'Switch to work mode').click();

  await expect(getText(page, 'Apartment links')).toBeVisible();
});

test('a deleted account signs in again as a new user', async ({ openAs }) => {
  const page = await openProfile(openAs);

  await getButton(page, 'Delete account').click();
  await getButton(page.getByRole('dialog'), 'Delete account').click();
  await getButton(page, /Anna Sokolova resident@example.com/).click();

  await expect(getText(page, 'What is your name?')).toBeVisible();
});
