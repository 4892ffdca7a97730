import { meApi } from '@erp/core/api/auth';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApiClient, memoryVault } from '@/services/api/client';

const expired = { token: 'expired', refreshToken: 'first' };
const renewed = { token: 'renewed', refreshToken: 'second' };
const profile = { user: { email: 'sam@shop.example' } };
const refusal = { error: { code: 'signed_out', message: 'Sign in again' } };

const reply = (response, status, body) =>
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));

let server, onRefresh, vault;

beforeEach(async () => {
  vault = memoryVault(expired);
  onRefresh = jest.fn((response) => reply(response, 200, renewed));
  server = createServer(({ url, headers }, response) => {
    if (url === '/api/auth/refresh') return onRefresh(response);
    return headers.authorization === 'Bearer renewed'
      ? reply(response, 200, profile)
      : reply(response, 401, refusal);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
});
afterEach(() => server.close().closeAllConnections());

const newClient = () =>
  createApiClient({ address: () => `http://127.0.0.1:${server.address().port}`, vault });

test('calls that are refused together share one refresh', async () => {
  const { call } = newClient();
  expect(await Promise.all([1, 2, 3].map(() => call(meApi.get)))).toEqual([
    profile,
    profile,
    profile,
  ]);
  expect(onRefresh).toHaveBeenCalledTimes(1);
  expect(await vault.read()).toEqual(renewed);
});

test.each([
  ['a dropped connection', 0, (response) => response.destroy()],
  ["a proxy's error page", 502, (response) => response.writeHead(502).end('<h1>Bad Gateway</h1>')],
  ["a hotspot's page", 0, (response) => response.end('<h1>Accept the terms</h1>')],
])('%s during a refresh signs nobody out', async (_, status, fail) => {
  const { call } = newClient();
  onRefresh.mockImplementationOnce(fail);
  await expect(call(meApi.get)).rejects.toMatchObject({ status });
  expect(await vault.read()).toEqual(expired);
  expect(await call(meApi.get)).toEqual(profile);
});

test('a refused refresh ends the session', async () => {
  onRefresh.mockImplementation((response) => reply(response, 401, refusal));
  await expect(newClient().call(meApi.get)).rejects.toMatchObject({
    status: 401,
    code: 'signed_out',
  });
  expect(await vault.read()).toBeNull();
});

test('a refresh that lost to another tab goes on with the tokens of that tab', async () => {
  onRefresh.mockImplementation((response) =>
    vault.write(renewed).then(() => reply(response, 401, refusal)),
  );
  expect(await newClient().call(meApi.get)).toEqual(profile);
});
