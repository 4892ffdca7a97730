import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

type Environment = Record<string, string | undefined>;

const BUILT = [
  process.execPath,
  fileURLToPath(new URL('../../../bin/cloud-retail-erp.js', import.meta.url)),
];

export const scratchFolder = (parent = tmpdir()) => fs.mkdtempSync(join(parent, 'erp-'));

/** Starts the built command with these settings alone, so that it never meets anyone's real data. */
function launch(args: string[], env: Environment, [program = '', ...first] = BUILT) {
  const child = spawn(program, [...first, ...args], {
    env: { PATH: process.env.PATH, PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const kill = () => child.kill('SIGKILL');
  process.on('exit', kill);
  const run = {
    child,
    output: '',
    ended: once(child, 'close').then(() => (process.off('exit', kill), child.exitCode)),
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (run.output += text));
  }
  return run;
}

export async function runCommand(args: string[], env: Environment = {}, command?: string[]) {
  const run = launch(args, env, command);
  return { status: await run.ended, output: run.output };
}

/** A real server process, once it takes calls. */
export async function startProcess(env: Environment, command?: string[]) {
  const run = launch([], env, command);

  /** Waits for output that matches, and returns its first group. */
  async function printed(pattern: RegExp, since = 0) {
    for (;;) {
      const match = pattern.exec(run.output.slice(since));
      if (match) return match[1] ?? match[0];
      if (run.child.stdout.closed) throw new Error(`The server ended:\n${run.output}`);
      await sleep(5);
    }
  }

  const url = await printed(/running at (\S+)\n/);
  return {
    url,
    pid: Number(run.child.pid),
    output: () => run.output,
    printed,
    /** Asks for a sign-in code, and reads it off the server's output. */
    async codeFor(email: string) {
      const since = run.output.length;
      await fetch(`${url}/api/auth/code`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ email }),
      });
      return printed(new RegExp(`Sign-in code for ${email}: (\\d{6})`), since);
    },
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      run.child.kill(signal);
      return run.ended;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startProcess>>;
