import fs from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { restore } from '../backup/restore';
import { dailyBackup } from '../jobs/daily-backup';
import { readSettings } from '../settings';
import { findBreaches } from '../verify';
import { Client, openShop } from './support';
import { embeddedPlace, emptyPlace, folder, newPlace, serverAt } from './support/installation';
import { runCommand } from './support/process';
import { figuresOf, STORED_BACKUPS } from './support/stored-backups';
import { openFullShop } from './support/tours';

/** Sells at two tills for as long as the work takes, and returns how many sales that made. */
async function whileSelling(shop, item, work) {
  let [working, sold] = [true, 0];
  const till = async () => {
    for (; working; sold++) await shop.sell(item);
  };
  await Promise.all([work().finally(() => (working = false)), till(), till()]);
  return sold;
}

test('an embedded database backed up while tills sell restores with every report and photo the same', async () => {
  const env = await embeddedPlace();
  const source = await serverAt(env);
  const reads = new Set();
  source.afterCall = ({ method, path }) => method === 'GET' && reads.add(path);
  const shop = await openFullShop(source);
  source.afterCall = undefined;
  const busy = await openShop(source);
  const item = await busy.addItem({ qty: 100_000 });
  await busy.sell(item);

  const file = join(folder(), 'backup.jsonl.gz');
  const sold = await whileSelling(busy, item, async () => {
    expect(await runCommand(['backup', file], env)).toEqual({
      status: 0,
      output: `Backed up to ${file}\n`,
    });
  });
  const place = await emptyPlace();
  expect(await runCommand(['restore', file], place)).toEqual({
    status: 0,
    output: `Restored ${file}\n`,
  });

  const stopped = source.clock.now();
  source.clock.now = () => stopped;
  const restored = await serverAt(place, { clock: source.clock });
  for (const path of reads) {
    const read = (server) => new Client(server, shop.owner.tokens).send({ method: 'GET', path });
    expect.soft((await read(restored)).body, path).toEqual((await read(source)).body);
  }
  expect(await findBreaches(restored.engine)).toEqual([]);
  const kept = await new Client(restored, busy.owner.tokens).all('/sales');
  expect(kept.length).toBeGreaterThanOrEqual(1);
  expect(kept.length).toBeLessThanOrEqual(sold);
});

const releases = fs
  .readdirSync(STORED_BACKUPS)
  .flatMap((name) => name.match(/.*(?=\.jsonl\.gz$)/) ?? []);

test.each(releases)(
  'the backup of release %s opens, and nothing replaces it unasked or with less',
  async (release) => {
    const file = join(STORED_BACKUPS, `${release}.jsonl.gz`);
    const place = await emptyPlace();
    const settings = readSettings(place);
    await restore(settings, file);
    await expect(restore(settings, file)).rejects.toThrow('Add --overwrite');

    const text = gunzipSync(fs.readFileSync(file)).toString();
    const spoilt = join(folder(), 'spoilt');
    for (const [bytes, message] of [
      [gzipSync(text.replace('{"end":true}\n', '')), 'is damaged'],
      [gzipSync(text.replace(/"migrations":\d+/, '"migrations":999')), 'newer release'],
      ['name,price', 'is not a backup'],
    ]) {
      fs.writeFileSync(spoilt, bytes);
      await expect(restore(settings, spoilt, true)).rejects.toThrow(message);
    }

    const { email, figures } = JSON.parse(fs.readFileSync(join(STORED_BACKUPS, `${release}.json`)));
    const server = await serverAt(place);
    expect(await figuresOf(await server.signIn(email))).toMatchObject(figures);
    expect(await findBreaches(server.engine)).toEqual([]);
    await expect(restore(settings, file, true)).rejects.toThrow('Stop');
  },
);

test('the daily backup is made once a day, ages out, and its failure is told once', async () => {
  const backups = join(folder(), 'elsewhere');
  const server = await serverAt({
    ...(await newPlace()),
    BACKUP_DIR: backups,
    BACKUP_KEEP_DAYS: '2',
  });
  server.clock.set('2030-01-01T08:00:00Z');
  const { owner } = await openShop(server);
  const job = dailyBackup();
  const runAt = (instant) => {
    server.clock.set(instant);
    return Promise.all([job.run(server.services), job.run(server.services)]);
  };
  const kept = () => fs.readdirSync(backups).map((name) => name.slice(0, 18));

  fs.writeFileSync(backups, 'a file where the folder should be');
  await expect(runAt('2030-01-01T10:00:00Z')).rejects.toThrow(backups);
  await expect(runAt('2030-01-01T11:00:00Z')).rejects.toThrow(backups);
  expect(await owner.all('/notifications')).toMatchObject([{ kind: 'backup_failed' }]);
  expect(await owner.get('/backups/status')).toMatchObject({
    succeededAt: null,
    failedAt: expect.stringContaining('T11:00'),
  });

  fs.rmSync(backups);
  await runAt('2030-01-01T12:00:00Z');
  await runAt('2030-01-02T11:00:00Z');
  expect(kept()).toEqual(['backup-20300101T12']);
  expect(await owner.get('/backups/status')).toEqual({
    daily: true,
    keepDays: 2,
    succeededAt: expect.stringContaining('2030-01-01T12:00'),
    failedAt: null,
  });

  fs.writeFileSync(join(backups, 'a-note.txt'), '');
  await runAt('2030-01-03T13:00:00Z');
  expect(kept()).toEqual(['a-note.txt', 'backup-20300103T13']);
});
