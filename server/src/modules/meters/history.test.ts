import { addMonths } from '@podyezd/domain';
import { createMeter, getMeter, submitReading } from '@test/support/actions';
import { createHousehold } from '@test/support/factories';
import { startTestServer } from '@test/support/testServer';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const server = await startTestServer();

/** The model counts in thousandths on a three-digit dial. */
const DIAL_CAPACITY = 1_000_000;
const toReadingValue = (thousandths: number) => (thousandths / 1000).toFixed(3);

function buildReading(dialValue: number, { usage, isReplaced }, serial: string) {
  if (isReplaced) {
    const oldDeviceUsage = Math.floor(usage / 3);
    const dialChange = {
      kind: 'replacement',
      serial,
      startValue: '0.2',
      oldFinalValue: toReadingValue(dialValue + oldDeviceUsage),
    };
    return { value: 200 + usage - oldDeviceUsage, dialChange };
  }
  const dialChange =
    dialValue + usage >= DIAL_CAPACITY ? { kind: 'rollover', digitCount: 3 } : null;
  return { value: (dialValue + usage) % DIAL_CAPACITY, dialChange };
}

async function checkHistory(steps) {
  let month = '2027-01';
  server.clock.setTime(new Date(`${month}-20T09:00:00Z`));
  const household = await createHousehold(server);
  const { resident, admin } = household;
  await server.queryRows("update sessions set expires_at = '2099-01-01'");
  let [dialValue, measuredUsage] = [900_000, 0];
  const meter = await createMeter(household, toReadingValue(dialValue));

  for (const [index, step] of steps.entries()) {
    month = addMonths(month, step.monthGap);
    server.clock.setTime(new Date(`${month}-20T09:00:00Z`));
    const { value, dialChange } = buildReading(dialValue, step, `S-${index}`);
    const { id } = await submitReading(resident, meter, toReadingValue(value), {
      dialChange,
      isSpikeConfirmed: true,
    });
    if (step.outcome === 'withdraw') await resident.post(`/readings/${id}/withdraw`);
    else await admin.post(`/company/readings/${id}/${step.outcome}`, { reason: 'Checked' });
    if (step.outcome === 'accept') [dialValue, measuredUsage] = [value, measuredUsage + step.usage];
  }

  const monthlyUsage = (await getMeter(household)).history.map(({ consumption }) =>
    Math.round(consumption * 1000),
  );
  expect(monthlyUsage.filter((usage) => usage < 0)).toEqual([]);
  expect(monthlyUsage.reduce((sum, usage) => sum + usage, 0)).toBe(measuredUsage);
}

test('monthly consumption is never negative and sums to what the dials measured', async () => {
  const step = fc.record({
    monthGap: fc.constantFrom(0, 1, 1, 2, 3),
    usage: fc.nat(400_000),
    isReplaced: fc.constantFrom(false, false, false, true),
    outcome: fc.constantFrom('accept', 'accept', 'accept', 'withdraw', 'reject'),
  });
  // Seven steps span at most 22 months, which fits in the 24 months of history.
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 7 }), checkHistory), {
    seed: 4,
    numRuns: 40,
  });
});
