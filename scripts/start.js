import { buildIfStale } from './lib/build.js';
import { stopWithParent } from './lib/run.js';

stopWithParent();
await buildIfStale();
await import('../bin/cloud-retail-erp.js');
