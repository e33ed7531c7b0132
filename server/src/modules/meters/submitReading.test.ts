import { createMeter, getMeter, submitReading } from '@test/support/actions';
import { createHousehold, createResident } from '@test/support/factories';
import { startTestServer } from '@test/support/testServer';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
const FIFTH_OF_FEBRUARY = new Date('2027-02-05T09:00:00Z');
const TWENTIETH_OF_FEBRUARY = new Date('2027-02-20T09:00:00Z');

let household, resident, meter;
beforeEach(async () => {
  household = await createHousehold(server, { timeZone: 'Asia/Kamchatka' });
  resident = household.resident;
  meter = await createMeter(household);
});

test('a typed value is normalized and measured against the previous one', async () => {
  expect(await submitReading(resident, meter, '00 124,730')).toMatchObject({
    value: '124.73',
    consumption: '4.23',
    status: 'accepted',
    month: '2027-01',
  });
});

test('a lower value is refused', async () => {
  await expect(submitReading(resident, meter, '118')).rejects.toMatchObject({
    status: 422,
    code: 'reading_lower_than_previous',
  });
});

test("the window closes at midnight in the company's time zone", async () => {
  server.clock.setTime(new Date('2027-01-25T11:59:00Z'));
  await submitReading(resident, meter, '121');
  server.clock.setTime(new Date('2027-01-25T12:00:00Z'));
  await expect(submitReading(resident, meter, '122')).rejects.toMatchObject({
    code: 'reading_window_closed',
    params: { startDate: '2027-02-15', endDate: '2027-02-25' },
  });
});

test('a reading queued in an earlier window is refused in the next one', async () => {
  server.clock.setTime(TWENTIETH_OF_FEBRUARY);
  await expect(submitReading(resident, meter, '122', { month: '2027-01' })).rejects.toMatchObject({
    code: 'reading_window_closed',
  });
});

test('a known client key returns the stored reading even after the window closed', async () => {
  const reading = await submitReading(resident, meter, '125', { clientKey: 'key' });
  server.clock.setTime(FIFTH_OF_FEBRUARY);
  expect(await submitReading(resident, meter, '125', { clientKey: 'key' })).toEqual(reading);
});

test('concurrent requests with one client key store one reading', async () => {
  const readings = await Promise.all(
    Array.from({ length: 8 }, () => submitReading(resident, meter, '125', { clientKey: 'key' })),
  );
  expect(new Set(readings.map(({ id }) => id)).size).toBe(1);
});

test('concurrent submissions never store a lower value after a higher one', async () => {
  const residents = [resident, await createResident(server, household)];
  await Promise.allSettled(
    [127, 122, 129, 124, 131, 121, 130, 126].map((value, index) =>
      submitReading(residents[index % 2], meter, String(value)),
    ),
  );
  const values = (await resident.listAll(`/meters/${meter.id}/readings`)).map(({ value }) =>
    Number(value),
  );
  expect(values).toEqual(values.toSorted((left, right) => right - left));
  expect(values[0]).toBe(131);
});

test('a spike needs confirmation, and then heads the staff list', async () => {
  await submitReading(resident, meter, '124.5');
  server.clock.setTime(TWENTIETH_OF_FEBRUARY);
  await expect(submitReading(resident, meter, '165')).rejects.toMatchObject({
    code: 'spike_confirmation_required',
  });
  await submitReading(resident, meter, '165', { isSpikeConfirmed: true });
  expect((await household.admin.listAll('/company/readings'))[0]).toMatchObject({
    value: '165',
    previousValue: '124.5',
    needsReview: true,
  });
});

test('staff enter a reading outside the window for the window that opened last', async () => {
  server.clock.setTime(FIFTH_OF_FEBRUARY);
  const reading = await household.admin.post(`/company/meters/${meter.id}/readings`, {
    value: '125',
    clientKey: 'key',
  });
  expect(reading).toMatchObject({ status: 'accepted', source: 'staff', month: '2027-01' });
});

test('a retired meter takes no readings', async () => {
  await household.admin.put(`/company/meters/${meter.id}`, { ...meter, isRetired: true });
  await expect(submitReading(resident, meter, '125')).rejects.toMatchObject({
    code: 'meter_retired',
  });
});

test('a withdrawn typo can be replaced by a lower value', async () => {
  const typo = await submitReading(resident, meter, '1250');
  await resident.post(`/readings/${typo.id}/withdraw`);
  await submitReading(resident, meter, '125');
  expect((await getMeter(household)).history).toMatchObject([
    { month: '2027-01', consumption: '4.5' },
  ]);
});

test('a reading cannot be withdrawn after its window closed', async () => {
  const reading = await submitReading(resident, meter, '125');
  server.clock.setTime(FIFTH_OF_FEBRUARY);
  await expect(resident.post(`/readings/${reading.id}/withdraw`)).rejects.toMatchObject({
    code: 'reading_not_withdrawable',
  });
});

test("a building's progress counts the meter once it reports", async () => {
  const listUnreported = () =>
    household.admin.listAll(`/company/buildings/${household.buildingId}/unreported-meters`);
  expect(await listUnreported()).toMatchObject([{ id: meter.id }]);
  await submitReading(resident, meter, '125');
  expect(await listUnreported()).toEqual([]);
  expect(await household.admin.listAll('/company/reading-progress')).toMatchObject([
    { meterCount: 1, reportedCount: 1 },
  ]);
});
