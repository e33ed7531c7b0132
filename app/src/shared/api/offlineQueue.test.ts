import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { createStandInBackend } from '@test/app/standInBackend';
import { useQueueStore } from '@/store/queueStore';
import { startSession } from '@/store/sessionStore';
import { setAppServices } from './appServices';
import { OfflineQueue } from './offlineQueue';

const ROUTE = 'POST /meters/1/readings';
const ACCEPTED = { status: 201, data: { id: '7' } };
const REFUSED = { status: 422, data: { code: 'reading_lower_than_previous', params: {} } };

let backend;
let queue;

const signIn = (id: string) => startSession({ token: `token-${id}`, user: { id } });
const listItems = () => useQueueStore.getState().items;
const listSentKeys = () => backend.listRequests(ROUTE).map(({ body }) => body.clientKey);
const submitReading = (clientKey: string) =>
  queue.submit(
    { kind: 'reading', apartmentId: '1', meterId: '1', input: { value: '5', clientKey } },
    [],
  );

/** The server gives these responses in order, and then accepts. */
function scriptResponses(...responses) {
  backend.handleRoute(ROUTE, () => {
    const response = responses.shift() ?? ACCEPTED;
    if (response instanceof Error) throw response;
    return response;
  });
}

beforeEach(async () => {
  jest.useFakeTimers();
  backend = createStandInBackend('resident');
  setAppServices({ apiUrl: '', httpAdapter: backend.httpAdapter });
  scriptResponses();
  onlineManager.setOnline(true);
  useQueueStore.setState({ items: [] });
  await signIn('anna');
  queue = new OfflineQueue('anna', async () => undefined);
});

afterEach(() => queue.cancelRetry());

test('items queued offline are sent in order', async () => {
  onlineManager.setOnline(false);
  await submitReading('first');
  await submitReading('second');
  expect(listSentKeys()).toEqual([]);

  onlineManager.setOnline(true);
  await queue.flush();

  expect(listSentKeys()).toEqual(['first', 'second']);
});

test.each([
  ['408', { status: 408 }],
  ['429', { status: 429 }],
  ['503', { status: 503 }],
  ['a timeout', new Error('timeout')],
  ['a captive portal’s page', { status: 200, headers: {}, data: '<html>' }],
])('an item is retried with the same client key after %s', async (_name, response) => {
  scriptResponses(response);

  expect(await submitReading('key')).toBeNull();
  await jest.runOnlyPendingTimersAsync();

  expect(listSentKeys()).toEqual(['key', 'key']);
  expect(listItems()).toEqual([]);
});

test('a refused item keeps its reason and value, and does not block the next one', async () => {
  scriptResponses({ status: 503 }, REFUSED);
  await submitReading('refused');

  await submitReading('next');
  await queue.flush();

  expect(listSentKeys()).toEqual(['refused', 'refused', 'next']);
  expect(listItems()).toMatchObject([{ input: { value: '5' }, refusal: REFUSED.data }]);
});

test('a 401 holds the queue until the same user signs in', async () => {
  scriptResponses({ status: 401 });
  await submitReading('key');

  await signIn('boris');
  await queue.flush();
  await new OfflineQueue('boris', async () => undefined).flush();
  expect(listItems()).toHaveLength(1);

  await signIn('anna');
  await queue.flush();
  expect(listItems()).toEqual([]);
});

test('a queue stored in format version 1 is sent', async () => {
  await AsyncStorage.setItem(
    'podyezd.queue',
    '{"version":1,"state":{"items":[{"kind":"reading","apartmentId":"1","meterId":"1","userId":"anna","photoKeys":[],"refusal":null,"input":{"value":"5","clientKey":"stored"}}]}}',
  );

  await useQueueStore.persist.rehydrate();
  await queue.flush();

  expect(listSentKeys()).toEqual(['stored']);
});
