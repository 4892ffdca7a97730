import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { findPostgres, freePort, startPostgres } from '../../../scripts/lib/postgres.js';
import { Client } from '../support';
import { testServerUrl } from '../support/engine';
import { runCommand, scratchFolder, startProcess } from '../support/process';
import { dice } from './dice';

const KILLS = Number(process.env.KILLS ?? 3);
/** A folder on a small file system of its own, which the test fills. */
const { SMALL_DISK } = process.env;
const STOCK = 10_000_000;
const patiently = { timeout: 90_000 };

/** A real server process, with four tills that send each sale until it is confirmed. */
async function sellingSite(parent) {
  const cluster = testServerUrl && (await startPostgres(findPostgres(), { durable: true, parent }));
  const env = {
    PORT: String(await freePort()),
    DATA_DIR: scratchFolder(parent),
    DATABASE_URL: cluster?.url,
    BACKUP_DAILY: 'off',
    LOG_LEVEL: 'silent',
  };
  const site = { env, cluster, server: await startProcess(env), confirmed: new Map(), failures: 0 };
  let selling = true;
  let abandoned = false;
  onTestFinished(async () => {
    abandoned = true;
    await site.server.stop('SIGKILL');
    cluster?.remove();
    fs.rmSync(env.DATA_DIR, { recursive: true });
  });

  const email = 'owner@shop.example';
  const owner = new Client(site.server);
  owner.tokens = await owner.post('/auth/verify', {
    email,
    code: await site.server.codeFor(email),
  });
  await owner.post('/business', { name: 'Shop', currency: 'USD', branchName: 'Main' });
  const [{ id: branchId }] = await owner.all('/branches');
  const { id: itemId } = await owner.post('/items', { name: 'Tea', price: 2, cost: 1 });
  await owner.post('/stock/receive', { branchId, lines: [{ itemId, qty: STOCK }] });

  async function till() {
    while (selling && !abandoned) {
      const sale = { id: randomUUID(), branchId, payment: 'cash', lines: [{ itemId, qty: 1 }] };
      while (!site.confirmed.has(sale.id) && !abandoned) {
        await owner.post('/sales', sale).then(
          ({ id, number }) => site.confirmed.set(id, number),
          () => sleep(50, site.failures++),
        );
      }
    }
  }
  const tills = Promise.all([till(), till(), till(), till()]);

  return Object.assign(site, {
    async sellsAgain() {
      const before = site.confirmed.size;
      await expect.poll(() => site.confirmed.size, patiently).toBeGreaterThan(before + 4);
    },
    async hasEachConfirmedSaleOnce() {
      selling = false;
      await tills;
      expect(new Map((await owner.all('/sales')).map(({ id, number }) => [id, number]))).toEqual(
        site.confirmed,
      );
      expect((await owner.all('/stock'))[0].qty).toBe(String(STOCK - site.confirmed.size));
      await site.server.stop();
      expect(await runCommand(['verify'], env)).toMatchObject({ status: 0 });
    },
  });
}

test(
  `no confirmed sale is lost or doubled over ${KILLS} kills of the server`,
  { timeout: 120_000 + KILLS * 30_000 },
  async () => {
    const site = await sellingSite();
    const roll = dice(KILLS);
    for (let kill = 0; kill < KILLS; kill++) {
      await site.sellsAgain();
      await sleep(roll.int(0, 200));
      await site.server.stop('SIGKILL');
      site.server = await startProcess(site.env);
    }
    await site.hasEachConfirmedSaleOnce();
  },
);

test.runIf(testServerUrl)(
  'service returns by itself after PostgreSQL restarts or crashes',
  async () => {
    const site = await sellingSite();
    for (const mode of ['fast', 'immediate']) {
      await site.sellsAgain();
      site.cluster.restart(mode);
    }
    await site.sellsAgain();
    await site.hasEachConfirmedSaleOnce();
  },
);

test.runIf(SMALL_DISK)(
  'service returns by itself once a full disk has room again',
  { timeout: 600_000 },
  async () => {
    const site = await sellingSite(SMALL_DISK);
    const filler = join(SMALL_DISK, 'filler');
    await site.sellsAgain();
    expect(() => {
      for (;;) fs.appendFileSync(filler, Buffer.alloc(1 << 20));
    }).toThrow('ENOSPC');
    await expect
      .poll(() => site.failures, patiently)
      .toBeGreaterThan(100)
      .finally(() => fs.rmSync(filler));
    await site.sellsAgain();
    await site.hasEachConfirmedSaleOnce();
  },
);
