// Run for each release: npx tsx server/tests/support/store-backup.ts
import fs from 'node:fs';
import { join } from 'node:path';
import { version } from '../../../package.json';
import { backUp } from '../../backup/back-up';
import { openEmbedded } from '../../db/engines/embedded';
import { scratchFolder } from './process';
import { startServer } from './server';
import { figuresOf, STORED_BACKUPS } from './stored-backups';
import { openFullShop } from './tours';

const dataDir = scratchFolder();
const engine = await openEmbedded(dataDir);
const server = await startServer({ engine });
const { owner } = await openFullShop(server);

const file = join(STORED_BACKUPS, `${version}.jsonl.gz`);
fs.rmSync(file, { force: true });
await backUp({ dataDir, file });
const expected = { email: owner.email, figures: await figuresOf(owner) };
fs.writeFileSync(join(STORED_BACKUPS, `${version}.json`), `${JSON.stringify(expected, null, 2)}\n`);

await server.close();
await engine.close();
fs.rmSync(dataDir, { recursive: true });
console.log(`Stored ${file}`);
