import { expect, test } from './support/fixtures';
import { getButton, getField, getTab, getText } from './support/locators';

async function sendMessage(page, text: string) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}

test('acceptance 11: a resident’s message reaches staff with an unread badge', async ({
  openAs,
}) => {
  const staff = await openAs('staff');
  await expect(getTab(staff, 'Chat, 1')).toBeVisible();
  const resident = await openAs('resident');

  await getTab(resident, 'Chat').click();
  await sendMessage(resident, 'When is the <b>lift</b> fixed?');

  await getTab(staff, 'Chat, 2').click();
  await getButton(staff, /apt 57 When is the <b>lift<\/b> fixed\?.* 1$/).click();
  await expect(resident.getByLabel('Sent', { exact: true })).toHaveCount(0);
  await sendMessage(staff, 'On Tuesday');
  await expect(getText(resident, 'On Tuesday')).toBeVisible();
});

test('sending is blocked offline and the draft survives a restart', async ({ openAs }) => {
  const page = await openAs('resident');
  await getTab(page, 'Chat').click();
  await getField(page, 'Message').fill('Half a thought');

  await page.context().setOffline(true);
  await expect(getButton(page, 'Send')).toBeDisabled();
  await page.context().setOffline(false);
  await page.reload();

  await expect(getField(page, 'Message')).toHaveValue('Half a thought');
});
