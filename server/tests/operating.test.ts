import { once } from 'node:events';
import fs from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import express from 'express';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { webApp } from '../http/web-app';
import { routes } from '../routes';
import { readSettings } from '../settings';
import { Client, openShop, startServer, useServer } from './support';
import { folder, newPlace, processAt } from './support/installation';
import { runCommand } from './support/process';

const logged = [];
const log = pino({ level: 'debug', base: null }, { write: (line) => logged.push(line) });
const server = useServer({ log });

test('a fault in the surroundings ends the start with plain words and no stack', async () => {
  const { port } = new URL(server.url);
  const cases = [
    [
      [],
      { PORT: 'eighty', SIGN_UP: 'no' },
      /^PORT must be a whole number.*\nSIGN_UP must be one of.*\n$/,
    ],
    [[], { PORT: port }, /^Port \d+ is already in use.*\n$/],
    [
      [],
      { DATABASE_URL: `postgres://me:secret@/erp?host=${folder()}` },
      /^The database in DATABASE_URL cannot be reached(?!.*secret).*\n$/,
    ],
    [['backup'], {}, /holds no database.*\n$/],
    [['--colour'], {}, /^Unknown option '--colour'. See --help.\n$/],
  ];
  for (const [args, env, message] of cases) {
    expect(await runCommand(args, { DATA_DIR: folder(), ...env })).toEqual({
      status: 1,
      output: expect.stringMatching(message),
    });
  }
});

test('settings are read as people write them', () => {
  expect(
    readSettings({ PORT: '', SIGN_UP: 'Invited ', OWNER_EMAILS: 'A@x.example; b@x.example,' }),
  ).toMatchObject({
    port: 4000,
    signUp: 'invited',
    ownerEmails: ['a@x.example', 'b@x.example'],
  });
});

test('a shutdown ends event streams, finishes the call in progress and exits cleanly', async () => {
  const running = await processAt(await newPlace());
  const events = await (await openShop(running)).owner.listen();
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const call = request(`${running.url}/api/auth/code`, { method: 'POST', headers });
  await once(call, 'continue');

  const stopped = running.stop();
  await expect.poll(() => events, { timeout: 5000 }).toContainEqual({ topic: 'ended' });
  const [response] = await once(call.end('{"email":"late@shop.example"}'), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await stopped).toBe(0);
});

test('the log names routes, and holds no token, email or salary', async () => {
  const { owner, main } = await openShop(server);
  await owner.post('/employees', { branchId: main, name: 'Porter', salary: '4321.09' });
  await expect
    .poll(() => JSON.parse(logged.at(-1)))
    .toMatchObject({ method: 'POST', route: '/employees', status: 200 });
  for (const secret of [owner.tokens.token, owner.tokens.refreshToken, owner.email, '4321.09']) {
    expect(logged.join()).not.toContain(secret);
  }
});

test.each([
  [undefined, '203.0.113.9'],
  ['10.0.0.0/8', '127.0.0.1'],
])(
  'with TRUST_PROXY %s, a call forwarded over loopback is from %s',
  async (TRUST_PROXY, client) => {
    const behind = await startServer({ engine: server.engine, log, env: { TRUST_PROXY } });
    await fetch(`${behind.url}/api/health`, {
      headers: { 'x-forwarded-for': '198.51.100.1, 203.0.113.9' },
    });
    await expect.poll(() => JSON.parse(logged.at(-1))).toMatchObject({ route: '/health', client });
    await behind.close();
  },
);

test('replies carry security headers that leave plain HTTP working', async () => {
  const { headers } = await fetch(`${server.url}/api/health`);
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('content-security-policy')).toContain("script-src 'self'");
  expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
});

test('the web app is sent compressed, and only files named by their content are cached', async () => {
  const web = folder();
  const script = `entry-${'a1'.repeat(16)}.js`;
  fs.writeFileSync(join(web, 'index.html'), 'page');
  fs.writeFileSync(join(web, `${script}.br`), brotliCompressSync('script'));
  const site = await startServer({
    engine: server.engine,
    around: () => express().use(webApp(web)),
  });
  async function get(path) {
    const response = await fetch(site.url + path, { headers: { 'accept-encoding': 'gzip, br' } });
    return [response.status, await response.text(), response.headers.get('cache-control')];
  }
  expect(await get('/sales/new')).toEqual([200, 'page', 'no-cache']);
  expect(await get(`/${script}`)).toEqual([200, 'script', expect.stringContaining('immutable')]);
  expect((await get('/gone.js'))[0]).toBe(404);
  await site.close();
});

test('the OpenAPI document has every route, with its fields and who may call it', async () => {
  const { paths } = (await new Client(server).send({ method: 'GET', path: '/openapi.json' })).body;
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(routes.length);
  const { description, requestBody } = paths['/sales'].post;
  expect(description).toContain('pos.sell');
  expect(requestBody.content['application/json'].schema.required).toEqual([
    'id',
    'branchId',
    'lines',
    'payment',
  ]);
});
