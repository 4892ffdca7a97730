// npm run build [server] [web]
import { buildIfStale } from './lib/build.js';

const names = process.argv.slice(2);
await buildIfStale(names.length ? names : undefined);
