import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';
import { installIfStale } from './install.js';
import { root, run } from './run.js';

const parts = {
  server: {
    title: 'the server',
    script: 'scripts/bundle-server.js',
    sources: ['core', 'server'],
    output: 'dist/main.js',
  },
  web: {
    title: 'the web app (about a minute)',
    script: 'scripts/export-web.js',
    sources: ['core', 'mobile'],
    output: 'dist/web/index.html',
  },
};

const NOT_SOURCE = /^(\..*|node_modules|dist|tests|expo-env\.d\.ts|.*\.tsbuildinfo)$/;

const filesUnder = (folder) =>
  fs
    .readdirSync(join(root, folder), { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? filesUnder(join(folder, entry.name)) : join(folder, entry.name),
    );

function fingerprint({ script, sources }) {
  const hash = createHash('sha256');
  for (const file of [script, 'package-lock.json', ...sources.flatMap(filesUnder)]) {
    hash.update(file).update(fs.readFileSync(join(root, file)));
  }
  return hash.digest('hex');
}

/** Installs, then builds each named part whose sources have changed since it was last built. */
export async function buildIfStale(names = Object.keys(parts)) {
  installIfStale();
  const { waitForLock } = await import('fs-native-extensions');
  fs.mkdirSync(join(root, '.cache/built'), { recursive: true });
  for (const name of names) {
    const part = parts[name];
    const stamp = fs.openSync(join(root, '.cache/built', name), 'a+');
    await waitForLock(stamp); // Servers started together build once.
    const current = fingerprint(part);
    const built = fs.readFileSync(stamp, 'utf8').split('\n').at(-1);
    if (built !== current || !fs.existsSync(join(root, part.output))) {
      console.log(`Building ${part.title}…`);
      fs.appendFileSync(stamp, '\n');
      run(`node ${part.script}`);
      fs.appendFileSync(stamp, current);
    }
    fs.closeSync(stamp);
  }
}
