import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { RUNNING_IMPORT_STATUSES } from '@podyezd/domain';
import sharp from 'sharp';

export function getFixturePath(name: string) {
  return fileURLToPath(new URL(`../fixtures/${name}`, import.meta.url));
}

export function readFixture(name: string) {
  return readFileSync(getFixturePath(name));
}

export function getSupplierPayload(id: string) {
  return JSON.parse(readFixture('supplier-qr.json').toString()).find((entry) => entry.id === id)
    .payload;
}

/** Resolves to the first truthy result of `getResult`. */
export async function waitUntil(getResult, timeoutMs = 30_000) {
  const startTime = Date.now();
  for (let elapsedMs = 0; elapsedMs < timeoutMs; elapsedMs = Date.now() - startTime) {
    const result = await getResult();
    if (result) return result;
    // Backing off keeps the polling from slowing a long operation.
    await sleep(25 + elapsedMs / 50);
  }
  throw new Error(`Condition not met within timeoutMs=${timeoutMs}: ${getResult}`);
}

export function listPeriods({ admin, apartment }) {
  return admin.listAll(`/apartments/${apartment.id}/periods`);
}

export async function publishBill(
  { admin, apartment },
  month = '2026-12',
  amount = 345000,
  penalties = 0,
) {
  const lines = [{ service: 'Maintenance', tariff: null, volume: null, unit: null, amount }];
  await admin.put(`/company/apartments/${apartment.id}/periods/${month}`, { lines, penalties });
  return (await listPeriods({ admin, apartment })).find(({ period }) => period === month);
}

export function startPayment(payer, period, values = {}) {
  return payer.post('/payments', {
    periodId: period.id,
    amount: period.total,
    idempotencyKey: randomUUID(),
    ...values,
  });
}

/** Submits the form that the card sheet frames, as a browser would. */
export async function submitCard(payment, card = '4242') {
  const sheet = await (await fetch(payment.sheetUrl)).text();
  const formUrl = /<iframe\s+src="([^"]+)"/.exec(sheet)![1];
  await fetch(formUrl, { method: 'POST', body: new URLSearchParams({ card }), redirect: 'manual' });
}

export function waitForFinalStatus(payer, { id }) {
  return waitUntil(async () => {
    const payment = await payer.get(`/payments/${id}`);
    return ['succeeded', 'failed'].includes(payment.status) && payment;
  });
}

export async function payByCard(payer, period, { card = '4242', ...values } = {}) {
  const payment = await startPayment(payer, period, values);
  await submitCard(payment, card);
  return waitForFinalStatus(payer, payment);
}

export async function enterBankPayment(
  { admin, apartment },
  amount: number,
  bankReference: string = randomUUID(),
) {
  await admin.post('/company/payments', {
    apartmentId: apartment.id,
    amount,
    bankReference,
    paidOn: '2027-01-05',
  });
  return (await admin.get('/company/payments')).items[0];
}

export async function getMeter({ admin, apartment }) {
  return (await admin.get(`/apartments/${apartment.id}/meters`)).items[0];
}

export async function createMeter({ admin, apartment }, initialValue: string | null = '120.5') {
  await admin.post(`/company/apartments/${apartment.id}/meters`, {
    type: 'cold_water',
    serial: 'OLD-1',
    verifiedUntil: null,
    initialValue,
  });
  return getMeter({ admin, apartment });
}

export function submitReading(resident, meter, value: string, values = {}) {
  return resident.post(`/meters/${meter.id}/readings`, {
    value,
    clientKey: randomUUID(),
    ...values,
  });
}

export function createRequest({ resident, apartment }, values = {}) {
  const defaults = {
    type: 'work',
    category: 'plumbing',
    description: 'Течёт сифон под мойкой',
    clientKey: randomUUID(),
  };
  return resident.post('/requests', { ...defaults, apartmentId: apartment.id, ...values });
}

export function transitionRequest(user, request, action: string, values = {}) {
  return user.post(`/requests/${request.id}/transitions`, { action, ...values });
}

export function publishNotice({ admin, buildingId }, values = {}) {
  return admin.post('/company/notices', {
    kind: 'water_outage',
    title: 'No hot water',
    body: 'Valve repair',
    buildingIds: [buildingId],
    ...values,
  });
}

export function createImage() {
  return sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } }).jpeg();
}

export async function createPhotoForm(bytes?: Uint8Array) {
  const form = new FormData();
  form.set('file', new Blob([bytes ?? (await createImage().toBuffer())]), 'photo.jpg');
  return form;
}

export async function uploadPhoto(user, bytes?: Uint8Array) {
  return (await user.post('/uploads', await createPhotoForm(bytes))).url;
}

export function waitForImport(staff, { id }, timeoutMs?: number) {
  return waitUntil(async () => {
    const fileImport = await staff.get(`/company/imports/${id}`);
    return !RUNNING_IMPORT_STATUSES.includes(fileImport.status) && fileImport;
  }, timeoutMs);
}

/** Uploads a file and returns the checked import with its problems. */
export async function checkFile(staff, content: string | Buffer, options, timeoutMs?: number) {
  const query = new URLSearchParams({ fileName: 'file.csv', ...options });
  const fileImport = await waitForImport(
    staff,
    await staff.post(`/company/imports?${query}`, Buffer.from(content)),
    timeoutMs,
  );
  return {
    ...fileImport,
    problems: await staff.listAll(`/company/imports/${fileImport.id}/problems`),
  };
}

/** Checks and publishes a file, giving every confirmation that it requires. */
export async function importFile(staff, content: string | Buffer, options, timeoutMs?: number) {
  const checked = await checkFile(staff, content, options, timeoutMs);
  await staff.post(`/company/imports/${checked.id}/publish`, {
    confirmations: checked.preview.requiredConfirmations,
  });
  return { ...checked, ...(await waitForImport(staff, checked, timeoutMs)) };
}
