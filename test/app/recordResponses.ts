import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { addMonths } from '@podyezd/domain';
import { loadDemoRecords } from '../e2e/support/demoRecords';
import { createDemoTemplate, startDemoServer } from '../e2e/support/demoServer';
import { checkFile, getSupplierPayload, readFixture, startPayment } from '../support/actions';
import { ROOT_DIRECTORY } from '../support/serverProcess';

// Records the real server's responses for the stand-in backend, so their shapes cannot drift.

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'test/app/dist');
const QUERY_STRINGS = { '/company/imports': '?kind=charges' };

async function recordAccount(client, paths: string[]) {
  const responses = {};
  for (const path of paths) {
    const { status, body } = await client.send('GET', path + (QUERY_STRINGS[path] ?? ''));
    // Only the first page of a list is recorded.
    if (status === 200) responses[`GET ${path}`] = body.items ? { ...body, next: null } : body;
  }
  return responses;
}

async function recordDemo(demo) {
  const [resident, staff, plumber] = await Promise.all(
    ['resident', 'staff', 'plumber'].map(demo.createClient),
  );
  const { apartment, periods, meters, requests, notices, payments } = await loadDemoRecords(demo);
  const importOptions = { kind: 'charges', month: addMonths(periods[0].period, 1) };
  const records = {
    apartments: apartment,
    buildings: { id: apartment.buildingId },
    periods: periods[0],
    meters: meters[0],
    requests: requests.find(({ status }) => status === 'done'),
    notices: notices[0],
    payments: payments[0],
    threads: await resident.get(`/apartments/${apartment.id}/thread`),
    readings: (await staff.get('/company/readings')).items[0],
    imports: await checkFile(staff, readFixture('charges/clean.csv'), importOptions),
  };
  const ids = Object.fromEntries(Object.entries(records).map(([name, { id }]) => [name, id]));

  const paths = Object.keys((await resident.get('/openapi.json')).paths)
    .map((path) =>
      path.replace(/(\w+)\/{id}/, (_, collection) => `${collection}/${ids[collection]}`),
    )
    .filter((path) => !path.endsWith('/receipt'));
  const supplierPayload = getSupplierPayload('plain');
  return {
    ids,
    supplierPayload,
    serverTime: demo.clock.now(),
    plumber: await recordAccount(plumber, paths),
    staff: {
      ...(await recordAccount(staff, paths)),
      'POST /company/notice-reach': await staff.post('/company/notice-reach', {
        buildingIds: null,
      }),
    },
    resident: {
      ...(await recordAccount(resident, paths)),
      'POST /supplier-codes/check': await resident.post('/supplier-codes/check', {
        payload: supplierPayload,
      }),
      'POST /payments': await startPayment(resident, periods[0]),
    },
  };
}

const template = await createDemoTemplate();
const demo = await startDemoServer();
try {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(join(OUTPUT_DIRECTORY, 'recording.json'), JSON.stringify(await recordDemo(demo)));
} finally {
  await demo.stop();
  await template.remove();
}
