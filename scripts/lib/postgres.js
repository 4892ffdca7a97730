import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { findProgram } from './programs.js';

const DEBIAN_HOME = '/usr/lib/postgresql';

export const INSTALL_POSTGRES =
  'install PostgreSQL 15 or later (apt install postgresql, brew install postgresql), or set TEST_DATABASE_URL';

/** The folder of PostgreSQL's programs, which Debian keeps off the path. */
export function findPostgres() {
  const versions = fs.existsSync(DEBIAN_HOME) ? fs.readdirSync(DEBIAN_HOME).reverse() : [];
  const folders = versions.map((version) => join(DEBIAN_HOME, version, 'bin'));
  const program = findProgram(['postgres'], folders);
  return program && dirname(fs.realpathSync(program));
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return Number(port);
}

/** PostgreSQL refuses to run as root. */
function account() {
  if (process.getuid?.() !== 0) return {};
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/**
 * Starts a server on a free loopback port, which lasts at most as long as this process.
 * @param {string} programs
 */
export async function startPostgres(programs, { durable = false, parent = tmpdir() } = {}) {
  const folder = fs.mkdtempSync(join(parent, 'erp-postgres-'));
  const user = account();
  if (user.uid) fs.chownSync(folder, user.uid, user.gid);
  const call = (program, ...args) =>
    execFileSync(join(programs, program), ['-D', 'data', ...args], { cwd: folder, ...user });

  const port = await freePort();
  call(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  );
  fs.appendFileSync(
    join(folder, 'data/postgresql.conf'),
    `port = ${port}\nlisten_addresses = '127.0.0.1'\nunix_socket_directories = ''\nmax_connections = 300\nfsync = ${durable}\n`,
  );
  call('pg_ctl', '--log=log', '--wait', 'start');
  function remove() {
    process.off('exit', remove);
    call('pg_ctl', '--mode=immediate', 'stop');
    fs.rmSync(folder, { recursive: true });
  }
  process.once('exit', remove);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    restart: (mode) => call('pg_ctl', '--log=log', `--mode=${mode}`, '--wait', 'restart'),
    remove,
  };
}
