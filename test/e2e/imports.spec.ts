import { getFixturePath } from '../support/actions';
import { DESKTOP, expect, test } from './support/fixtures';
import { getButton, getTab, getText } from './support/locators';
import { chooseFiles, enterCard, openCardSheet } from './support/steps';

async function uploadCharges(staff, fileName: string) {
  await getTab(staff, 'Charges').click();
  await chooseFiles(getButton(staff, 'Choose a file'), getFixturePath(`charges/${fileName}`));
}

test('an imported month becomes a bill of 12,605.93 that the resident pays', async ({ openAs }) => {
  const resident = await openAs('resident');
  const staff = await openAs('staff', DESKTOP);

  await uploadCharges(staff, 'clean.csv');
  for (const total of ['24,153.16', '9,155.93', '3,565.46', '11,431.77'])
    await expect(getText(staff, total)).toBeVisible();
  await getButton(staff, 'Publish').click();

  await expect(getText(resident, '12,605.93')).toBeVisible();
  await openCardSheet(resident);
  await enterCard(resident);
  await expect(getText(resident, 'Payment successful')).toBeVisible();
  await expect(getText(resident, /^Paid$/)).toBeVisible();
});

test('a windows-1251 file is read with one tap and no second upload', async ({ openAs }) => {
  const staff = await openAs('staff', DESKTOP);
  await uploadCharges(staff, 'windows-1251-russian-headers.csv');

  await getButton(staff, 'Read as Windows-1251').click();

  await expect(getText(staff, '24,153.16')).toBeVisible();
});

test('a faulty cell blocks publishing, also after a reload', async ({ openAs }) => {
  const staff = await openAs('staff', DESKTOP);
  await uploadCharges(staff, 'refused-amount-formula-error.csv');
  await staff.waitForURL(/imports/);

  await staff.reload();

  await expect(getText(staff, 'Amount: not a number')).toBeVisible();
  await expect(getButton(staff, 'Publish')).toBeDisabled();
});

test('withdrawing an import restores the amount due', async ({ openAs }) => {
  const resident = await openAs('resident');
  const staff = await openAs('staff', DESKTOP);
  await uploadCharges(staff, 'clean.csv');
  await getButton(staff, 'Publish').click();
  await expect(getText(resident, '12,605.93')).toBeVisible();

  await getButton(staff, 'Withdraw these bills').click();
  await getButton(staff, 'Withdraw').click();

  await expect(getText(resident, '3,450.00')).toBeVisible();
});
