import { spawnSync } from 'node:child_process';
import { delimiter, join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/** How to spawn a command line with the project's tools at hand and Expo kept off the network. */
export const shellOptions = ({ cwd = '.', env = {} } = {}) => ({
  shell: true,
  cwd: resolve(root, cwd),
  env: {
    ...process.env,
    PATH: [join(root, 'node_modules/.bin'), process.env.PATH].join(delimiter),
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...env,
  },
});

/** Runs a command line, and ends this process if it fails. A quiet one is shown only then. */
export function run(command, { quiet = false, ...options } = {}) {
  const stdio = ['inherit', quiet ? 'pipe' : 'inherit', 'inherit'];
  const { status, stdout } = spawnSync(command, { ...shellOptions(options), stdio });
  if (status === 0) return;
  console.error(`${stdout ?? ''}Failed: ${command}`);
  process.exit(status ?? 1);
}

/** npm passes a SIGTERM on to its shell alone, which would leave this process running. */
export function stopWithParent() {
  const parent = process.ppid;
  setInterval(() => process.ppid !== parent && process.kill(process.pid), 100).unref();
}
