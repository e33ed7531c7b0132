import { createMeter, getMeter, submitReading } from '@test/support/actions';
import { createHousehold } from '@test/support/factories';
import { startTestServer } from '@test/support/testServer';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
const dialChange = {
  kind: 'replacement',
  serial: 'NEW-2',
  startValue: '0.2',
  oldFinalValue: '123.0',
};

let household, meter;
beforeEach(async () => {
  household = await createHousehold(server);
  meter = await createMeter(household);
});

const fileReplacement = () => submitReading(household.resident, meter, '1.8', { dialChange });
const reviewReading = (reading, decision: string, body = {}) =>
  household.admin.post(`/company/readings/${reading.id}/${decision}`, body);

test('a pending replacement does not count', async () => {
  await fileReplacement();
  expect(await getMeter(household)).toMatchObject({
    serial: 'OLD-1',
    lastReading: { value: '120.5' },
    unacceptedReading: { status: 'pending' },
    history: [],
  });
});

test('a pending replacement blocks other readings', async () => {
  await fileReplacement();
  await expect(submitReading(household.resident, meter, '125')).rejects.toMatchObject({
    status: 409,
    code: 'reading_pending',
  });
});

test('an accepted replacement adds both devices and installs the new serial', async () => {
  await reviewReading(await fileReplacement(), 'accept');
  expect(await getMeter(household)).toMatchObject({
    serial: 'NEW-2',
    history: [{ consumption: '4.1', hasReplacement: true }],
  });
});

test('staff can correct the details of a replacement', async () => {
  await reviewReading(await fileReplacement(), 'accept', {
    dialChange: { ...dialChange, oldFinalValue: '124' },
  });
  expect((await getMeter(household)).lastReading.consumption).toBe('5.1');
});

test('rejecting an accepted replacement restores the old device', async () => {
  const reading = await fileReplacement();
  await reviewReading(reading, 'accept');
  await reviewReading(reading, 'reject', { reason: 'No seal' });
  expect(await getMeter(household)).toMatchObject({
    serial: 'OLD-1',
    lastReading: { value: '120.5' },
    unacceptedReading: { reviewReason: 'No seal' },
  });
});

test('a correction requires a reason', async () => {
  const reading = await submitReading(household.resident, meter, '152');
  await expect(reviewReading(reading, 'accept', { value: '125' })).rejects.toMatchObject({
    code: 'correction_reason_required',
  });
});

test('a correction keeps the original value and alerts the resident', async () => {
  await reviewReading(await submitReading(household.resident, meter, '152'), 'accept', {
    value: '125',
    reason: 'Per photo',
  });
  expect((await getMeter(household)).lastReading).toMatchObject({
    value: '125',
    originalValue: '152',
    consumption: '4.5',
  });
  expect(await server.listDeliveredTexts(household.resident.authId)).toContain(
    'Reading corrected: Meter No. OLD-1',
  );
});

test('only the newest reading can be rejected', async () => {
  const older = await submitReading(household.resident, meter, '122');
  await submitReading(household.resident, meter, '123');
  await expect(reviewReading(older, 'reject', { reason: 'Wrong' })).rejects.toMatchObject({
    code: 'reading_not_newest',
  });
});
