// npm test [step...]
import { availableParallelism } from 'node:os';
import { buildIfStale } from './lib/build.js';
import { findPostgres, INSTALL_POSTGRES, startPostgres } from './lib/postgres.js';
import { findChromium } from './lib/programs.js';
import { runSteps } from './lib/steps.js';

const cores = availableParallelism();
const workers = Math.ceil(cores / 2);
const postgres = findPostgres();

// The longest come first, so that the cores finish together.
const steps = [
  {
    name: 'browser',
    command: `node scripts/build.js web && playwright test --config e2e --workers ${workers}`,
    missing: !findChromium() && 'install Chromium (apt install chromium), or set CHROMIUM_PATH',
  },
  {
    name: 'embedded',
    command: `vitest run --maxWorkers ${workers}`,
    env: { TEST_ENGINE: 'embedded' },
  },
  {
    name: 'postgres',
    command: `vitest run server/ --maxWorkers ${workers}`,
    env: { TEST_ENGINE: 'postgres' },
    missing: !postgres && !process.env.TEST_DATABASE_URL && INSTALL_POSTGRES,
  },
  { name: 'lint', command: 'eslint --max-warnings 0' },
  {
    name: 'bundles',
    command: 'expo export -p ios -p android --no-bytecode --output-dir .expo/native-export',
    cwd: 'mobile',
  },
  { name: 'screens', command: `jest --maxWorkers ${workers}`, cwd: 'mobile' },
  {
    name: 'types',
    command: 'tsc -p core && tsc -p server && tsc -p bench && tsc -p demo && tsc -p mobile',
  },
  { name: 'format', command: 'prettier --check --log-level warn .' },
];

const asked = process.argv.slice(2);
const names = steps.map(({ name }) => name);
if (!asked.every((name) => names.includes(name))) {
  console.error(`The steps are: ${names.join(', ')}.`);
  process.exit(2);
}
const chosen = steps.filter(({ name }) => !asked.length || asked.includes(name));
const leftOut = chosen.filter(({ missing }) => missing);
const runnable = chosen.filter(({ missing }) => !missing);

await buildIfStale(['server']);
if (runnable.some(({ name }) => name === 'postgres')) {
  process.env.TEST_DATABASE_URL ||= (await startPostgres(postgres)).url;
}
console.log(`Running on ${cores} cores: ${runnable.map(({ name }) => name).join(', ')}`);
const failed = await runSteps(runnable, cores);

for (const { name, missing } of leftOut) console.log(`LEFT OUT  ${name}: ${missing}`);
if (process.env.CI) failed.push(...leftOut.map(({ name }) => name));
console.log(failed.length ? `Failed: ${failed.join(', ')}` : 'All that ran has passed.');
process.exitCode = failed.length ? 1 : 0;
