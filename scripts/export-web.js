import fs from 'node:fs/promises';
import { join } from 'node:path';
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

run('expo export --platform web --output-dir .expo/web-export', { cwd: 'mobile', quiet: true });
const names = (await fs.readdir(draft, { recursive: true })).filter((name) =>
  COMPRESSIBLE.test(name),
);
await Promise.all(names.map((name) => compress(join(draft, name))));
await fs.rm(destination, { recursive: true, force: true });
await fs.mkdir('dist', { recursive: true });
await fs.rename(draft, destination);
