import { REQUEST_TIMEOUT_MS } from '@/api/client';
import { LiveSocket } from '@/api/live-socket';
import { FakeWebSocket } from '@test/fakes/web-socket';

function openSocket(apiUrl = 'http://api.test') {
  const authentication = {
    tokens: { accessToken: 'first-token', refreshToken: 'refresh-token' },
    refreshTokens: jest.fn(async () => {
      authentication.tokens = { ...authentication.tokens, accessToken: 'refreshed-token' };
    }),
  };
  const onMessage = jest.fn();
  const socket = new LiveSocket({ apiUrl, authentication, onMessage });
  socket.open();
  return { socket, authentication, onMessage };
}

async function closeConnection(code: number, elapsedMs = 0): Promise<void> {
  FakeWebSocket.getLatest().emitClose(code);
  await jest.advanceTimersByTimeAsync(elapsedMs);
}

beforeEach(() => {
  jest.useFakeTimers();
  // The longest jitter: delays are 2, 4, 8... seconds.
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => jest.clearAllTimers());

test('the token goes in the first message and not in the URL', () => {
  openSocket('https://api.test/v1/');

  FakeWebSocket.getLatest().acceptConnection();

  expect(FakeWebSocket.getLatest()).toMatchObject({
    url: 'wss://api.test/v1/live',
    sentMessages: [{ accessToken: 'first-token' }],
  });
});

test('unknown and malformed messages are ignored', () => {
  const { onMessage } = openSocket();
  const connection = FakeWebSocket.getLatest();

  connection.emitMessage('futureType');
  connection.onmessage?.({ data: 'not JSON' });
  connection.emitMessage('grants');

  expect(onMessage.mock.calls).toEqual([['grants']]);
});

test('the reconnection delay grows with each failure', async () => {
  openSocket();
  await closeConnection(1006, 2000);

  await closeConnection(1013, 3999);
  expect(FakeWebSocket.instances).toHaveLength(2);
  await jest.advanceTimersByTimeAsync(1);
  expect(FakeWebSocket.instances).toHaveLength(3);
});

test('ready resets the reconnection delay', async () => {
  openSocket();
  await closeConnection(1006, 2000);
  FakeWebSocket.getLatest().acceptConnection();

  await closeConnection(1006, 2000);

  expect(FakeWebSocket.instances).toHaveLength(3);
});

test('a connection that never becomes ready is replaced', async () => {
  openSocket();

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 2000);

  expect(FakeWebSocket.instances.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('a ready connection outlives the connection timeout', async () => {
  openSocket();
  FakeWebSocket.getLatest().acceptConnection();

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS * 2);

  expect(FakeWebSocket.instances.map(({ isClosed }) => isClosed)).toEqual([false]);
});

test('close code 4401 reconnects at once with a refreshed token', async () => {
  openSocket();

  await closeConnection(4401);
  FakeWebSocket.getLatest().acceptConnection();

  expect(FakeWebSocket.getLatest().sentMessages).toEqual([{ accessToken: 'refreshed-token' }]);
});

test('close code 4401 does not refresh a token that was already replaced', async () => {
  const { authentication } = openSocket();
  authentication.tokens = { ...authentication.tokens, accessToken: 'replaced-token' };

  await closeConnection(4401);

  expect(authentication.refreshTokens).not.toHaveBeenCalled();
  expect(FakeWebSocket.instances).toHaveLength(2);
});

test('a second consecutive 4401 backs off', async () => {
  openSocket();
  await closeConnection(4401);

  await closeConnection(4401, 1000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

test('a failed refresh is retried after the backoff delay', async () => {
  const { authentication } = openSocket();
  authentication.refreshTokens.mockRejectedValueOnce(new Error('Network Error'));

  await closeConnection(4401, 1999);
  expect(FakeWebSocket.instances).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(FakeWebSocket.instances).toHaveLength(2);
});

test('closing during a refresh prevents the reconnection', async () => {
  const { socket } = openSocket();
  FakeWebSocket.getLatest().emitClose(4401);

  socket.close();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});
