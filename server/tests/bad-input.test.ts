import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import { openShop, useServer } from './support';
import { endpointOf } from './support/client';
import { loadTours } from './support/tours';

// Just before each call of each tour, every field that its route declares is damaged in turn.

const server = useServer();
let shop;
beforeAll(async () => (shop = await openShop(server)));

// As JSON text, since some of these have no JavaScript value. No field takes any of them.
const DAMAGE = [
  '1e999',
  '-9e30',
  '"a\\u0000b"',
  '"\\ud800"',
  `"${'9'.repeat(30_000)}"`,
  '{"$gt":[]}',
  `${'['.repeat(5000)}${']'.repeat(5000)}`,
];
const HOLE = 'the damaged value';
const base64 = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
const CURSORS = [1, 2, 3, 4].flatMap((length) =>
  ['\0', null].map((key) => base64(Array(length).fill(key))),
);

const shapeOf = (schema) =>
  schema ? z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }) : {};

/** Copies of a value with a hole at each place that its schema allows, given or not. */
function* withHoles(shape, value) {
  yield HOLE;
  for (const { properties = {}, items } of shape.anyOf ?? shape.oneOf ?? [shape]) {
    for (const [name, part] of Object.entries(properties)) {
      for (const holed of withHoles(part, value?.[name])) yield { ...value, [name]: holed };
    }
    if (items) for (const holed of withHoles(items, value?.[0])) yield [holed];
  }
}

function* damaged(request, endpoint) {
  const [path, search] = request.path.split('?');
  const asking = (name, value) => ({
    ...request,
    path: `${path}?${new URLSearchParams({ ...Object.fromEntries(new URLSearchParams(search)), [name]: value })}`,
  });
  for (const name of [...Object.keys(shapeOf(endpoint.query).properties ?? {}), 'unheardOf']) {
    for (const value of ['a\0b', '9'.repeat(3000), ...(name === 'cursor' ? CURSORS : [])])
      yield asking(name, value);
  }
  for (const value of endpoint.path.includes(':') ? ['%00', '%E0%A4%A'] : []) {
    yield { ...request, path: endpoint.path.replace(/:\w+/g, value) };
  }
  if (!endpoint.body) return;
  for (const holed of withHoles(shapeOf(endpoint.body), request.body)) {
    for (const text of DAMAGE)
      yield { ...request, body: JSON.stringify(holed).replace(`"${HOLE}"`, () => text) };
  }
  yield { ...request, body: { ...request.body, unheardOf: randomUUID() } };
  yield { ...request, body: JSON.stringify(request.body).slice(0, -1) };
}

const tried = new Set();

async function tryDamaged(request, client) {
  const endpoint = endpointOf(request);
  if (tried.has(endpoint)) return;
  tried.add(endpoint);
  const before = request.method !== 'GET' && (await shop.snapshot());
  for (const attempt of damaged(request, endpoint)) {
    const { status, body } = await client.send(attempt);
    const what = `${attempt.method} ${attempt.path} ${attempt.body}`.replace(/(.)\1{20,}/g, '$1…');
    expect.soft([status, typeof body?.error?.message], what).toEqual([400, 'string']);
  }
  if (before) expect.soft(await shop.snapshot(), `${request.method} ${request.path}`).toBe(before);
}

test.each(await loadTours())(
  'damaged requests to $area get a clear refusal and change nothing',
  async ({ tour }) => {
    shop.owner.server.beforeCall = tryDamaged;
    await tour(shop);
  },
);

test('a request past the size limit is refused', async () => {
  expect(
    await shop.refusal(() => shop.owner.post('/customers', { name: 'x'.repeat(3_000_000) })),
  ).toMatchObject({ status: 413 });
});
