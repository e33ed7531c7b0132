import { MINUTE_MS } from '@podyezd/domain';
import { createApiClient } from '@test/support/apiClient';
import { createUser } from '@test/support/factories';
import { startSmtpServer } from '@test/support/smtpServer';
import { openSocket } from '@test/support/socketClient';
import { startTestServer } from '@test/support/testServer';
import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { DEFAULT_RATE_LIMITS } from '../../context';
import { createSmtpMailer } from '../../gateways/mailer';

const server = await startTestServer();
const client = createApiClient(server.url);

async function requestCode(contact: string) {
  await client.post('/auth/start', { contact });
  return { contact, code: server.outbox.messages[0].text.slice(0, 6) };
}

test.each([
  ['8 (912) 345-67-89', '+79123456789'],
  ['912 345 67 80', '+79123456780'],
  ['  Anna.S@Example.ORG ', 'anna.s@example.org'],
  ['anna@пример.рф', 'anna@xn--e1afmkfd.xn--p1ai'],
])('contact %j signs in as the resident %s', async (contact, authId) => {
  const { user } = await client.post('/auth/verify', await requestCode(contact));
  expect(user).toMatchObject({ authId, role: 'resident', name: '' });
});

test.each(['12345', 'anna@', 'a@example.org, b@example.org'])(
  'contact %j is refused',
  async (contact) => {
    await expect(requestCode(contact)).rejects.toMatchObject({
      status: 422,
      code: 'contact_invalid',
    });
  },
);

test('the SMTP adapter delivers a working code to a real SMTP server', async () => {
  const smtp = await startSmtpServer();
  onTestFinished(smtp.stop);
  const replica = await server.startReplica({
    mailer: createSmtpMailer(smtp.url, 'noreply@example.org'),
  });
  const contact = 'smtp@example.org';
  await createApiClient(replica.url).post('/auth/start', { contact });

  const session = await client.post('/auth/verify', {
    contact,
    code: smtp.messages[0].text.slice(0, 6),
  });
  expect(session.user.email).toBe(smtp.messages[0].to.text);
});

test('a code works once, even for concurrent requests', async () => {
  const challenge = await requestCode('once@example.org');
  const responses = await Promise.all(
    [1, 2, 3].map(() => client.send('POST', '/auth/verify', challenge)),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
});

test('a code expires after ten minutes', async () => {
  const challenge = await requestCode('late@example.org');
  server.advanceClock(10 * MINUTE_MS);
  await expect(client.post('/auth/verify', challenge)).rejects.toMatchObject({
    code: 'code_expired',
  });
});

test('five wrong attempts invalidate the code', async () => {
  const challenge = await requestCode('attempts@example.org');
  for (let attempt = 0; attempt < 5; attempt++)
    await client.send('POST', '/auth/verify', { ...challenge, code: 'xxxxxx' });
  await expect(client.post('/auth/verify', challenge)).rejects.toMatchObject({
    code: 'code_expired',
  });
});

test('the sixth code for one contact within an hour is refused', async () => {
  for (let attempt = 0; attempt < 5; attempt++) await requestCode('limit@example.org');
  await expect(requestCode('LIMIT@example.org')).rejects.toMatchObject({ status: 429 });
});

test('behind a proxy, the address limit uses the address that the proxy appended', async () => {
  const replica = await server.startReplica({
    trustedProxyCount: 1,
    rateLimits: { ...DEFAULT_RATE_LIMITS, signInPerAddress: 1 },
  });
  const statuses = [];
  for (const forwardedFor of ['192.0.2.1', '192.0.2.2', '192.0.2.9, 192.0.2.1']) {
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor };
    const body = JSON.stringify({ contact: 'proxy@example.org' });
    statuses.push(
      (await fetch(`${replica.url}/auth/start`, { method: 'POST', headers, body })).status,
    );
  }
  expect(statuses).toEqual([200, 200, 429]);
});

test('a phone is refused when no SMS gateway is configured', async () => {
  const replica = await server.startReplica({ smsSender: null });
  const request = createApiClient(replica.url).post('/auth/start', { contact: '+79123456789' });
  await expect(request).rejects.toMatchObject({ code: 'sms_not_configured' });
});

test('a session token appears in neither the database nor the log', async () => {
  const user = await createUser(server);
  await openSocket(user);
  expect(server.logLines.join()).toContain('"route":"/ws"');
  expect(server.logLines.join() + (await server.dumpDatabase())).not.toContain(user.token);
});

test('signing out invalidates the token and closes its socket', async () => {
  const user = await createUser(server);
  const closing = once((await openSocket(user)).socket, 'close');
  await user.post('/auth/sign-out');
  expect((await closing)[0]).toBe(4401);
  await expect(user.get('/me')).rejects.toMatchObject({ status: 401 });
});
