import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createKannelSmsSender } from './smsSender';

async function startKannelStub(statusCode: number) {
  const queries = [];
  const server = createServer((request, response) => {
    queries.push(Object.fromEntries(new URL(request.url, 'http://localhost').searchParams));
    response.writeHead(statusCode).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}/cgi-bin/sendsms?username=u&password=p`;
  return { queries, sender: createKannelSmsSender(url) };
}

test('an SMS is sent with the configured credentials and UCS-2 coding', async () => {
  const { queries, sender } = await startKannelStub(202);
  await sender.sendSms({ to: '+79123456789', text: 'Код & 1' });
  expect(queries).toEqual([
    {
      username: 'u',
      password: 'p',
      to: '+79123456789',
      text: 'Код & 1',
      charset: 'UTF-8',
      coding: '2',
    },
  ]);
});

test('an error status rejects', async () => {
  const { sender } = await startKannelStub(403);
  await expect(sender.sendSms({ to: '+79123456789', text: 'x' })).rejects.toThrow('status 403');
});
