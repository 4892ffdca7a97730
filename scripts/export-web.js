import { createHash } from 'node:crypto';
import fs from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { run } from './lib/run.js';

const draft = 'mobile/.expo/web-export';
const destination = 'dist/web';
const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|wasm)$/;
const brotli = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

/** The server sends these copies as they are, so that it never compresses the app itself. */
async function compress(file) {
  const bytes = await fs.readFile(file);
  await fs.writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, brotli));
  await fs.writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: 9 }));
}

/** The service worker keeps every file of the build, so that the app opens with no network. */
async function addServiceWorker() {
  const files = (await fs.readdir(draft, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map(
      ({ parentPath, name }) => `/${relative(draft, join(parentPath, name)).replaceAll(sep, '/')}`,
    );
  // The other files are named by their content.
  const page = await fs.readFile(join(draft, 'index.html'));
  const name = createHash('sha256').update(page).update(files.join()).digest('hex');
  const worker = await fs.readFile('mobile/service-worker.js', 'utf8');
  await fs.writeFile(
    join(draft, 'service-worker.js'),
    `const BUILD = ${JSON.stringify({ name, files })};\n${worker}`,
  );
}

run('expo export --platform web --output-dir .expo/web-export', { cwd: 'mobile', quiet: true });
await addServiceWorker();
const names = (await fs.readdir(draft, { recursive: true })).filter((name) =>
  COMPRESSIBLE.test(name),
);
await Promise.all(names.map((name) => compress(join(draft, name))));
await fs.rm(destination, { recursive: true, force: true });
await fs.mkdir('dist', { recursive: true });
await fs.rename(draft, destination);
