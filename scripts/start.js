import { buildIfStale } from './lib/build.js';

await buildIfStale();
await import('../bin/cloud-retail-erp.js');
