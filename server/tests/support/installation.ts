import fs from 'node:fs';
import { onTestFinished } from 'vitest';
import { withConnection } from '../../db/engines/driver';
import { openEngine } from '../../db/engines/open';
import { readSettings } from '../../settings';
import { Client } from './client';
import { copyTemplateTo, createDatabase, testServerUrl } from './engine';
import { scratchFolder, startProcess } from './process';
import { startServer } from './server';

// All of these are cleared away when the test that made them ends.

export const asSuperuser = (statement) =>
  withConnection({ connectionString: testServerUrl }, (client) => client.query(statement));

export function folder() {
  const path = scratchFolder();
  onTestFinished(() => fs.rmSync(path, { recursive: true }));
  return path;
}

export async function embeddedPlace() {
  const DATA_DIR = folder();
  await copyTemplateTo(DATA_DIR);
  return { DATA_DIR };
}

/** An empty database whose owner is no superuser and cannot create roles. */
export async function postgresPlace() {
  const { name, url, drop } = await createDatabase(testServerUrl);
  await asSuperuser(
    `create role ${name} login password '${name}'; alter database ${name} owner to ${name}`,
  );
  onTestFinished(() => drop().then(() => asSuperuser(`drop role ${name}`)));
  return {
    DATA_DIR: folder(),
    DATABASE_URL: Object.assign(new URL(url), { username: name, password: name }).href,
  };
}

/** The settings of a place for data, on the engine under test. */
export const newPlace = testServerUrl ? postgresPlace : embeddedPlace;

/** The same without even a schema, as a restore needs it. */
export const emptyPlace = testServerUrl ? postgresPlace : () => ({ DATA_DIR: folder() });

/** The app in this process, with a test clock, over the data that the settings name. */
export async function serverAt(env, options) {
  const engine = await openEngine(readSettings(env));
  const server = await startServer({ env, engine, ...options });
  onTestFinished(() => server.close().then(() => engine.close()));
  return server;
}

/** The built command in a process of its own. `openShop` works on it. */
export async function processAt(env, command) {
  const server = await startProcess(env, command);
  onTestFinished(() => server.stop());
  return Object.assign(server, {
    async signIn(email) {
      const client = new Client(server);
      client.tokens = await client.post('/auth/verify', {
        email,
        code: await server.codeFor(email),
      });
      return Object.assign(client, { email });
    },
  });
}
