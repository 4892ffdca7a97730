// npm run demo [-- --fresh]
import fs from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { explain } from '@erp/server/cli/explain';
import { clusterFolder, lockDataDirectory } from '@erp/server/db/engines/data-directory';
import { openEmbedded } from '@erp/server/db/engines/embedded';
import { listen } from '@erp/server/http/listener';
import { jobs } from '@erp/server/jobs/index';
import { startJobs } from '@erp/server/jobs/scheduler';
import { readSettings } from '@erp/server/settings';
import { openDemo } from './app';
import { emailOf, SIGN_IN_CODE, waysIn } from './people';
import { tellStory } from './story';

// DATA_DIR and DATABASE_URL are not read, so the demo can never touch a real business.
const dataDir = join(import.meta.dirname, 'data');
const finished = join(dataDir, 'FINISHED');

function discardData() {
  const unlock = lockDataDirectory(dataDir);
  for (const path of [finished, clusterFolder(dataDir)])
    fs.rmSync(path, { recursive: true, force: true });
  unlock();
}

const greeting = (url: string) =>
  [
    `The demo is running. Choose a role at ${url}/demo/`,
    `Or sign in with the code ${SIGN_IN_CODE} as:`,
    ...waysIn.map(({ role, person }) => `  ${role.padEnd(20)}${emailOf(person)}`),
    `Its data is in ${dataDir}. To start over: npm run demo -- --fresh`,
  ].join('\n');

async function runDemo() {
  const { fresh } = parseArgs({ options: { fresh: { type: 'boolean' } } }).values;
  const { PORT = '4100', HOST } = process.env;
  const listener = await listen(readSettings({ PORT, HOST }));

  if (fresh || !fs.existsSync(finished)) discardData();
  const engine = await openEmbedded(dataDir);
  const demo = await openDemo(engine);
  if (!fs.existsSync(finished)) {
    console.log('Making three months of trade…');
    await tellStory(demo);
    fs.writeFileSync(finished, '');
  }

  listener.answerWith(demo.app);
  const stopJobs = startJobs(demo.services, jobs);
  console.log(greeting(`http://127.0.0.1:${listener.port}`));
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await Promise.all([listener.close(), stopJobs()]);
  await engine.close();
}

await runDemo().catch((error: unknown) => {
  console.error(explain(error) ?? error);
  process.exit(1);
});
