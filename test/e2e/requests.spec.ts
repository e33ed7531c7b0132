import { createRequest } from '../support/actions';
import { loadDemoRecords } from './support/demoRecords';
import { expect, test } from './support/fixtures';
import { getButton, getField, getRadio, getTab, getText } from './support/locators';
import { attachPhotos, recordNotifications } from './support/steps';

const DESCRIPTION = 'The kitchen tap drips';

async function fillRequestForm(page) {
  await getButton(page, 'Call a tradesperson').click();
  await getRadio(page, 'Plumbing').click();
  await getField(page, 'What happened').fill(DESCRIPTION);
}

test('acceptance 6: a plumbing request with two photos appears as new for staff', async ({
  openAs,
}) => {
  const staff = await openAs('staff');
  await getTab(staff, 'Requests').click();
  const resident = await openAs('resident');

  await fillRequestForm(resident);
  await attachPhotos(resident, 2);
  await expect(getButton(resident, 'Remove the photo')).toHaveCount(2);
  await getButton(resident, 'Send request').click();

  await expect(getButton(resident, 'Cancel request')).toBeVisible();
  await getButton(staff, new RegExp(`^${DESCRIPTION}.*New$`)).click();
  await expect(getButton(staff, /^Photo \d of 2/).locator('img')).toHaveCount(2);
});

test('acceptance 7: a finished job notifies the resident, whose rating is saved', async ({
  demo,
  openAs,
}) => {
  const { apartment } = await loadDemoRecords(demo);
  await createRequest(
    { resident: await demo.createClient('resident'), apartment },
    { description: DESCRIPTION },
  );
  const resident = await openAs('resident');
  const notifications = await recordNotifications(resident);

  const staff = await openAs('staff');
  await getButton(staff, new RegExp(DESCRIPTION)).click();
  await getButton(staff, 'Assign a tradesperson').click();
  await getRadio(staff, /Igor Kuznetsov/).click();
  await getButton(staff, 'Assign').click();

  const plumber = await openAs('plumber');
  await getButton(plumber, new RegExp(DESCRIPTION)).click();
  await getButton(plumber, 'Start').click();
  await getField(plumber, 'Work report').fill('Replaced the cartridge');
  await attachPhotos(plumber, 1);
  await getButton(plumber, 'Remove the photo').waitFor();
  await getButton(plumber, 'Done').click();

  await expect.poll(() => notifications.join()).toMatch(/done/i);
  await getButton(resident.getByRole('alert'), /done/i).click();
  await expect(getText(resident, 'Replaced the cartridge')).toBeVisible();
  await getRadio(resident, '4 stars').click();
  await getButton(resident, 'Rate').click();
  await expect(getText(resident, 'Rated 4 of 5')).toBeVisible();
  await expect(getButton(resident, 'Rate')).toBeHidden();
});

test('an offline request is queued and sent once on reconnect', async ({ demo, openAs }) => {
  const page = await openAs('resident');
  await fillRequestForm(page);

  await page.context().setOffline(true);
  await getButton(page, 'Send request').click();
  await expect(getText(page, 'Queued')).toBeVisible();
  await page.context().setOffline(false);

  await expect(getButton(page, new RegExp(`^${DESCRIPTION}.*New$`))).toBeVisible();
  const { requests } = await loadDemoRecords(demo);
  expect(requests.filter(({ description }) => description === DESCRIPTION)).toHaveLength(1);
});

test('leaving a filled form asks before discarding the text', async ({ openAs }) => {
  const page = await openAs('resident');
  await fillRequestForm(page);

  await getButton(page, 'Close').click();
  await getButton(page.getByRole('dialog'), 'Cancel').click();

  await expect(getField(page, 'What happened')).toHaveValue(DESCRIPTION);
});
