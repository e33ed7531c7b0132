import { loadDemoRecords } from './support/demoRecords';
import { DESKTOP, expect, test } from './support/fixtures';
import { getButton, getField, getRadio, getTab, getText } from './support/locators';

async function openAccountPage(openAs) {
  const staff = await openAs('staff', DESKTOP);
  await getTab(staff, 'Register').click();
  await staff.getByLabel('Address, apartment or account').fill('sadovaya 57');
  await expect(getButton(staff, /0010000102/)).toBeHidden();
  await getButton(staff, /0010000101/).click();
  return staff;
}

async function getAmountDue(demo) {
  const [{ total, paid }] = (await loadDemoRecords(demo)).periods;
  return total - paid;
}

async function submitReason(page, reason: string) {
  await getField(page, 'Reason').fill(reason);
  await getField(page, 'Reason').press('Enter');
}

test('staff correct a bill’s penalties by hand', async ({ demo, openAs }) => {
  const staff = await openAccountPage(openAs);

  await getButton(staff, /Unpaid/).click();
  await getButton(staff, 'Correct').click();
  await getField(staff, /^Penalties/).fill('101,42');
  await getButton(staff, 'Publish').click();

  await expect(getText(staff, 'Revised')).toBeVisible();
  expect(await getAmountDue(demo)).toBe(355000);
});

test('a bank payment counts until it is voided', async ({ demo, openAs }) => {
  const staff = await openAs('staff', DESKTOP);
  await getTab(staff, 'Payments').click();

  await getButton(staff, 'Enter a payment').click();
  await getButton(staff.getByRole('dialog'), /0010000101/).click();
  await getField(staff, 'Amount, ₽').fill('1 234,56');
  await getField(staff, 'Bank’s reference').fill('B-77');
  await getButton(staff, 'Save').click();
  await expect.poll(() => getAmountDue(demo)).toBe(221544);

  await getButton(staff, /1,234.56/).click();
  await getButton(staff, 'Void').click();
  await submitReason(staff, 'Refunded at the bank');
  await expect.poll(() => getAmountDue(demo)).toBe(345000);
});

test('the resident sees why staff rejected a reading', async ({ demo, openAs }) => {
  const { meters } = await loadDemoRecords(demo);
  const residentClient = await demo.createClient('resident');
  await residentClient.post(`/meters/${meters[0].id}/readings`, {
    value: '130',
    clientKey: 'a-client-key',
  });
  const resident = await openAs('resident');
  await getTab(resident, 'Meters').click();
  const staff = await openAs('staff');

  await getButton(staff, /^Cold water 14 Sadovaya St, apt 57/).click();
  await getButton(staff, 'Reject').click();
  await submitReason(staff, 'The photo shows 123');

  await expect(getText(resident, /^The photo shows 123$/)).toBeVisible();
  await expect(getButton(resident, 'Submit: Cold water')).toBeVisible();
});

test('an invited resident joins the team as a tradesperson', async ({ openAs }) => {
  const staff = await openAs('staff', DESKTOP);
  await getTab(staff, 'Team').click();
  await getButton(staff, 'Invite').click();
  await getField(staff, 'Phone or e-mail').fill('Neighbour@example.com');
  await getRadio(staff, 'Tradesperson').click();
  await getButton(staff, 'Send').click();
  await getText(staff, 'Invited').waitFor();

  const neighbour = await openAs('neighbour');
  await getButton(neighbour, 'Join').click();

  await expect(getText(neighbour, 'My jobs')).toBeVisible();
});
