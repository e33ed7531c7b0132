import { expect, test } from './support/fixtures';
import { getButton, getField, getTab, getText } from './support/locators';
import { recordNotifications } from './support/steps';

test('acceptance 8: a water outage notifies its building and no other', async ({
  demo,
  openAs,
}) => {
  const resident = await openAs('resident');
  const neighbour = await openAs('neighbour');
  const residentNotifications = await recordNotifications(resident);
  const neighbourNotifications = await recordNotifications(neighbour);
  const staff = await openAs('staff');

  await getTab(staff, 'Notices').click();
  await getButton(staff, 'New notice').click();
  await getField(staff, 'Title').fill('Burst main');
  await getField(staff, 'Text').fill('No water until the evening.');
  await staff.getByRole('checkbox', { name: '14 Sadovaya St' }).click();
  await expect(getText(staff, 'Reaches 3 residents')).toBeVisible();
  await getButton(staff, 'Publish').click();
  await expect.poll(() => residentNotifications.join()).toContain('Burst main');
  await getButton(resident.getByRole('alert'), /Burst main/).click();
  await expect(getButton(resident, 'Ask in the chat')).toBeVisible();

  // Events arrive in order, so a later notice to everyone proves that the first was never sent.
  const staffClient = await demo.createClient('staff');
  await staffClient.post('/company/notices', {
    kind: 'news',
    title: 'Spring fair',
    body: 'On Sunday',
    buildingIds: null,
  });
  await expect.poll(() => neighbourNotifications).toEqual([expect.stringContaining('Spring fair')]);
});

test('Home offers to enable alerts while permission is missing', async ({ openAs }) => {
  const page = await openAs('resident');

  await expect(getText(page, 'Enable alerts')).toBeVisible();
});
