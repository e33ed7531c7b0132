import { expect, test } from './support/fixtures';
import { getButton, getField, getTab, getText } from './support/locators';
import { requestLink, signUp } from './support/steps';

const APARTMENT = {
  search: '14 sadovaya',
  address: '14 Sadovaya St',
  number: '61',
  account: '0010000103',
};

async function openAsNewcomer(demo, openPage) {
  const page = await openPage(demo.url);
  await signUp(page, demo, 'newcomer@example.com', 'Nina Belova');
  await expect(getText(page, 'Link apartment')).toBeVisible();
  await requestLink(page, APARTMENT);
  await expect(getText(page, 'Waiting for approval')).toBeVisible();
  return page;
}

test('acceptance 1: a new user links an apartment, and Home shows it after approval', async ({
  demo,
  openPage,
  openAs,
}) => {
  const newcomer = await openAsNewcomer(demo, openPage);
  const staff = await openAs('staff');

  await expect(getText(staff, 'Nina Belova')).toBeVisible();
  await getButton(staff, /^Approve/)
    .last()
    .click();

  await expect(getButton(newcomer, /^(My apartments: )?14 Sadovaya St, apt 61/)).toBeVisible();
  await expect(getTab(newcomer, 'Home')).toHaveAttribute('aria-selected', 'true');
});

test('a rejected link is shown to the waiting user', async ({ demo, openPage }) => {
  const newcomer = await openAsNewcomer(demo, openPage);
  const staff = await demo.createClient('staff');

  const link = (await staff.listAll('/company/links')).at(-1);
  await staff.put(`/company/links/${link.id}`, { status: 'rejected' });

  await expect(getText(newcomer, 'The request was declined')).toBeVisible();
});

test('an ended session returns the user to sign-in', async ({ demo, openAs }) => {
  const page = await openAs('resident');
  await getTab(page, 'Home').waitFor();

  await demo.context.db.$client.query('delete from sessions');
  await page.reload();

  await expect(getButton(page, 'Get a code')).toBeVisible();
});

test('sign-in explains an unreachable server', async ({ demo, openPage }) => {
  const page = await openPage(demo.url);
  await getField(page, 'Phone or e-mail').fill('newcomer@example.com');

  await page.route(`${demo.url}/auth/start`, (route) => route.abort());
  await getButton(page, 'Get a code').click();

  await expect(getText(page, /try again/i)).toBeVisible();
});

test('the next user of a phone sees none of the previous user’s data', async ({ openAs }) => {
  const page = await openAs('resident');
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Sadovaya');

  await getButton(page, 'Profile').click();
  await getButton(page, 'Sign out').click();
  await getButton(page, /neighbour@example.com/).click();

  await expect(getText(page, '3 Lipovaya Ave, apt 88')).toBeVisible();
  expect(await readStorage()).not.toContain('Sadovaya');
});
