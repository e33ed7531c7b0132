import { loadDemoRecords } from './support/demoRecords';
import { expect, test } from './support/fixtures';
import { getButton, getField, getTab, getText } from './support/locators';
import { attachPhotos, enterReading, openReadingForm } from './support/steps';

async function getColdWaterReading(demo) {
  return (await loadDemoRecords(demo)).meters[0].lastReading;
}

async function returnToMeters(page) {
  await getText(page, 'Hot water, m³').waitFor();
  await getButton(page, 'Back').click();
}

test('acceptance 4: 118 after 120.5 is rejected as lower than previous', async ({
  demo,
  openAs,
}) => {
  const page = await openAs('resident');
  await openReadingForm(page);

  await getField(page, 'Reading').fill('118');
  await getField(page, 'Reading').press('Enter');

  await expect(getText(page, 'lower than previous')).toBeVisible();
  await expect(getButton(page, 'Submit reading')).toBeDisabled();
  expect(await getColdWaterReading(demo)).toMatchObject({ value: '120.5' });
});

test('acceptance 5: on day 5 the submit button is disabled and the window dates are shown', async ({
  demo,
  openAs,
}) => {
  await demo.clock.advanceToDay(5);
  const page = await openAs('resident');

  await getTab(page, 'Meters').click();
  await getButton(page, 'Dates: Cold water').click();

  await expect(getButton(page, 'Submit reading')).toBeDisabled();
  await expect(getText(page, /Readings from 15 to 25 \w+/)).toBeVisible();
});

test('acceptance 10: an offline reading is queued, then accepted on reconnect', async ({
  demo,
  openAs,
}) => {
  const page = await openAs('resident');
  await openReadingForm(page);

  await page.context().setOffline(true);
  await enterReading(page, '124,7');
  await returnToMeters(page);
  await expect(getText(page, /^Queued$/)).toBeVisible();

  await page.context().setOffline(false);
  await expect(getText(page, /^Accepted$/)).toBeVisible();
  expect(await getColdWaterReading(demo)).toMatchObject({ value: '124.7' });
});

test('a queued reading and its photo survive a restart without the server', async ({
  demo,
  openAs,
}) => {
  const page = await openAs('resident');
  await openReadingForm(page);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/(?=.*20481101)(?=.*Building maintenance)/y);
  await page.route(
    (url) => !url.pathname.startsWith('/app/') && url.protocol === 'http:',
    (route) => route.abort(),
  );
  await attachPhotos(page, 1);
  await getButton(page, 'Remove the photo').waitFor();
  await enterReading(page, '124.7');
  await returnToMeters(page);

  await page.goto(`${demo.url}/app/bills`);
  await expect(getText(page, /Offline. Data from/)).toBeVisible();
  await expect(getText(page, '3,450.00')).toBeVisible();
  await getTab(page, 'Meters').click();
  await expect(getText(page, /^Queued$/)).toBeVisible();

  await page.unrouteAll();
  await expect(getText(page, /^Accepted$/)).toBeVisible();
  expect(await getColdWaterReading(demo)).toMatchObject({
    value: '124.7',
    photoUrl: expect.any(String),
  });
});

test('a queued reading that misses the window is passed on in chat', async ({ demo, openAs }) => {
  const page = await openAs('resident');
  await openReadingForm(page);
  await page.context().setOffline(true);
  await enterReading(page, '124.7');
  await returnToMeters(page);

  await demo.clock.advanceToDay(5);
  await page.context().setOffline(false);
  await getButton(page, 'Send it in the chat').click();

  await expect(getField(page, 'Message')).toHaveValue(/124\.7/);
});

test('four meters take four numbers and four taps', async ({ openAs }) => {
  const page = await openAs('resident');
  await openReadingForm(page);
  const valuesByMeter = {
    'Cold water, m³': '124',
    'Hot water, m³': '15',
    'Electricity, day, kWh': '8490',
    'Electricity, night, kWh': '3140',
  };

  for (const [meter, value] of Object.entries(valuesByMeter)) {
    await getText(page, meter).waitFor();
    await enterReading(page, value);
  }

  await expect(getText(page, '4 of 4 sent')).toBeVisible();
});

test('a confirmed spike can be withdrawn as a typo', async ({ demo, openAs }) => {
  const page = await openAs('resident');
  await openReadingForm(page);
  await enterReading(page, '1247');
  await getButton(page, 'It is correct, submit').click();
  await returnToMeters(page);
  expect(await getColdWaterReading(demo)).toMatchObject({ value: '1247' });

  await getButton(page, /^Cold water/).click();
  await getButton(page, 'Withdraw this reading').click();
  await getButton(page.getByRole('dialog'), /^Withdraw/).click();

  await expect(getText(page, 'Withdrawn')).toBeVisible();
  expect(await getColdWaterReading(demo)).toMatchObject({ value: '120.5' });
});

test('a replacement runs from the resident’s tick to an unbroken chart', async ({ openAs }) => {
  const resident = await openAs('resident');
  await openReadingForm(resident);
  await resident.getByRole('checkbox', { name: 'Meter replaced' }).click();
  await getField(resident, 'New meter’s serial number').fill('NEW-7');
  await getField(resident, 'New meter’s starting value').fill('0.2');
  await getField(resident, 'Old meter’s final value').fill('123');
  await enterReading(resident, '1.8');
  await returnToMeters(resident);
  await expect(getText(resident, 'In review')).toBeVisible();

  const staff = await openAs('staff');
  await getButton(staff, /^Cold water 14 Sadovaya St, apt 57/)
    .first()
    .click();
  await getButton(staff, 'Accept').click();

  await getButton(resident, /^Cold water/).click();
  await expect(resident.getByLabel(/4\.1\sm³.*Meter replaced/)).toBeVisible();
  await expect(resident.getByLabel(/^\w+ \d{4}.*m³/)).toHaveCount(12);
});
