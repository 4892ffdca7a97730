import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import { clusterFolder, DATA_FORMAT, recordFormat } from '../../db/engines/data-directory';
import { withConnection } from '../../db/engines/driver';
import { startParams } from '../../db/engines/durable-pglite';
import { engineOver, migratePglite } from '../../db/engines/embedded';
import type { Engine } from '../../db/engines/engine';
import { knownMigrations } from '../../db/engines/migrate';
import { openPostgres } from '../../db/engines/postgres';

const small = { startParams: startParams('shared_buffers=16MB') };

/** The PostgreSQL server that this run tests against, if it does. */
export const testServerUrl =
  process.env.TEST_ENGINE === 'postgres' ? process.env.TEST_DATABASE_URL : undefined;

/** A migrated cluster, kept between runs because making one takes seconds. */
async function template() {
  const hashes = knownMigrations().map(({ hash, folderMillis }) => hash + folderMillis);
  const key = createHash('sha256').update(hashes.join()).digest('hex').slice(0, 16);
  const file = fileURLToPath(new URL(`../../../.cache/${DATA_FORMAT}-${key}.tar`, import.meta.url));
  if (!fs.existsSync(file)) {
    const pglite = await PGlite.create(small);
    await migratePglite(pglite);
    await pglite.exec('checkpoint');
    const archive = await pglite.dumpDataDir('none');
    await pglite.close();
    const draft = `${file}.${randomUUID()}`;
    fs.mkdirSync(dirname(file), { recursive: true });
    fs.writeFileSync(draft, Buffer.from(await archive.arrayBuffer()));
    fs.renameSync(draft, file);
  }
  return new Blob([fs.readFileSync(file)]);
}

export async function openInMemory(): Promise<Engine> {
  const pglite = await PGlite.create({ loadDataDir: await template(), ...small });
  await migratePglite(pglite);
  return engineOver(pglite);
}

/** Puts a migrated cluster in a data folder, far sooner than a first start would. */
export async function copyTemplateTo(dataDir: string) {
  const folder = clusterFolder(dataDir);
  await (await PGlite.create(folder, { loadDataDir: await template(), ...small })).close();
  recordFormat(folder);
}

/** An empty database on the given server. */
export async function createDatabase(serverUrl: string) {
  const name = `erp_test_${randomUUID().replaceAll('-', '')}`;
  const run = (statement: string) =>
    withConnection({ connectionString: serverUrl }, (client) => client.query(statement));
  await run(`create database ${name}`);
  return {
    name,
    url: Object.assign(new URL(serverUrl), { pathname: name }).href,
    drop: () => run(`drop database ${name} with (force)`),
  };
}

/** A fresh database of the engine under test, which is gone once closed. */
export async function openTestEngine(): Promise<Engine> {
  if (!testServerUrl) return openInMemory();
  const database = await createDatabase(testServerUrl);
  const engine = await openPostgres(database.url);
  return {
    ...engine,
    async close() {
      await engine.close();
      await database.drop();
    },
  };
}
