// npm runs this before it packs the project, also for an install from a git URL. It runs it after
// an install within the checkout too, where building can wait for `npm start`.
import { execFileSync } from 'node:child_process';
import { relative } from 'node:path';
import { root } from './lib/run.js';

const { npm_command: command = '', npm_config_local_prefix: project = root } = process.env;
if (['pack', 'publish'].includes(command) || relative(project, root) !== '') {
  // Progress goes to standard error, since callers read the archive's name from standard output.
  execFileSync(process.execPath, ['scripts/build.js'], { cwd: root, stdio: ['ignore', 2, 2] });
}
