import { permissions } from '@erp/core/permissions';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { routes } from '../routes';
import { findBreaches } from '../verify';
import { Client, openShop, startServer } from './support';
import { carriesId, endpointOf } from './support/client';
import { loadTours } from './support/tours';

// Just before each call of each tour, while it would succeed, it is tried by those who must fail.

const UUIDS = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const nameOf = ({ method, path }) => `${method} ${path}`;

/** The routes that may name a branch to a member of another. */
const SHOWS_OTHER_BRANCHES = [
  /^GET \/returns\/sale$/,
  /^GET \/(me|branches|members|stock|catalogue\/levels)(\/:id)?$/,
  /^(GET|PATCH) \/items(\/:id)?$/,
];

const swept = new Set();
let server, shop, rival, outsider, lacking;

beforeAll(async () => {
  server = await startServer();
  server.afterCall = (request) => swept.add(endpointOf(request));
  [shop, rival] = [await openShop(server), await openShop(server)];
  const far = await shop.owner.post('/branches', { name: 'Far away' });
  outsider = await shop.hire([...permissions], [far.id]);
  lacking = await shop.hire([], [shop.main, shop.harbour]);
  lacking.roleId = (await lacking.get('/me')).member.roleId;
});
afterAll(() => server.close());

async function withoutPermission(request, access) {
  const others = permissions.filter((permission) => !access.includes(permission));
  await shop.owner.send({
    method: 'PATCH',
    path: `/roles/${lacking.roleId}`,
    body: { permissions: others },
  });
  expect
    .soft((await lacking.send(request)).status, `${nameOf(request)} without permission`)
    .toBe(403);
}

async function fromAnotherBusiness(request, namedIds) {
  if (request.method !== 'GET' && namedIds.length === 0) return;
  const { status, body } = await rival.owner.send(request);
  const what = `${nameOf(request)} from another business`;
  if (request.method !== 'GET' || request.path.split('?')[0].match(UUIDS))
    expect.soft(status, what).toBe(404);
  for (const id of [...namedIds, shop.business.id, shop.main])
    expect.soft(JSON.stringify(body ?? ''), what).not.toContain(id);
}

async function fromAnotherBranch(request, endpoint, namedIds) {
  if (SHOWS_OTHER_BRANCHES.some((pattern) => pattern.test(nameOf(endpoint)))) return;
  const what = `${nameOf(request)} from another branch`;
  if (namedIds.includes(shop.main)) {
    expect.soft((await outsider.send(request)).status, what).toBeOneOf([403, 404]);
  } else if (request.method === 'GET') {
    expect
      .soft(JSON.stringify((await outsider.send(request)).body ?? ''), what)
      .not.toContain(shop.main);
  }
}

const tried = new Set();

async function tryAsStrangers(request) {
  const endpoint = endpointOf(request);
  const shape = JSON.stringify([
    nameOf(request).replace(UUIDS, ''),
    Object.keys(request.body ?? {}),
  ]);
  if (endpoint.access === 'public' || tried.has(shape)) return;
  tried.add(shape);
  const namedIds =
    JSON.stringify([request.path, { ...request.body, id: undefined }]).match(UUIDS) ?? [];

  expect
    .soft((await new Client(server).send(request)).status, `${nameOf(request)} without a token`)
    .toBe(401);
  if (Array.isArray(endpoint.access)) await withoutPermission(request, endpoint.access);
  const before = request.method !== 'GET' && (await shop.snapshot());
  await fromAnotherBusiness(request, namedIds);
  await fromAnotherBranch(request, endpoint, namedIds);
  if (before) expect.soft(await shop.snapshot(), `${nameOf(request)} refused`).toBe(before);
}

const repeated = new Set();

async function sendAgain(request, client, first) {
  const endpoint = endpointOf(request);
  swept.add(endpoint);
  if (!carriesId(endpoint) || repeated.has(endpoint)) return;
  repeated.add(endpoint);
  const before = await shop.snapshot();
  expect.soft((await client.send(request)).body, `${nameOf(request)} again`).toEqual(first.body);
  expect.soft(await shop.snapshot(), `${nameOf(request)} again`).toBe(before);
}

test.each(await loadTours())(
  'the routes of $area refuse strangers, and do nothing new when repeated',
  async ({ tour }) => {
    Object.assign(server, { beforeCall: tryAsStrangers, afterCall: sendAgain });
    await tour(shop);
    expect(await findBreaches(server.engine)).toEqual([]);
  },
);

test('every route is on a tour', () => {
  const missed = routes.map(({ endpoint }) => endpoint).filter((endpoint) => !swept.has(endpoint));
  expect(missed.map(nameOf)).toEqual([]);
});
