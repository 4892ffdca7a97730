import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { root } from '../../scripts/lib/run.js';
import { openShop } from './support';
import { folder, processAt } from './support/installation';
import { runCommand } from './support/process';

// As from an operator's own shell, without what this run of npm and Vitest has set.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(NODE_ENV|VITEST.*|npm_command|npm_config_local_prefix)$/.test(name),
  ),
);
const npm = (cwd, ...args) => promisify(execFile)('npm', args, { cwd, env });

const sources = {
  async 'npm pack'() {
    const destination = folder();
    await npm(root, 'pack', '--pack-destination', destination);
    return join(destination, fs.readdirSync(destination)[0]);
  },
  'a git URL': () => `git+${pathToFileURL(root)}`,
};

test.each(Object.keys(sources))(
  'installed from %s, it has no build tools, serves the app and makes a sale',
  async (source) => {
    const home = folder();
    fs.writeFileSync(join(home, 'package.json'), '{}');
    await npm(home, 'install', '--prefer-offline', '--no-audit', await sources[source]());
    const installed = fs.readdirSync(join(home, 'node_modules'));
    expect(installed.filter((name) => /expo|react|metro|typescript|esbuild/.test(name))).toEqual(
      [],
    );

    const command = [join(home, 'node_modules/.bin/cloud-retail-erp')];
    expect(await runCommand(['--help'], {}, command)).toEqual({
      status: 0,
      output: expect.stringContaining('restore FILE'),
    });
    const place = { DATA_DIR: folder() };
    const server = await processAt(place, command);
    const [script] = (await (await fetch(server.url)).text()).match(/(?<=src=")[^"]+/);
    expect((await fetch(server.url + script, { method: 'HEAD' })).status).toBe(200);

    const shop = await openShop(server);
    const item = await shop.addItem({ qty: 10 });
    expect((await shop.sell(item)).status).toBe('paid');
    expect(await shop.qty(item)).toBe('9');
    expect((await runCommand(['backup'], place, command)).status).toBe(0);
  },
  600_000,
);
