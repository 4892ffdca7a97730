import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { shellOptions } from './run.js';

async function runStep({ name, command, ...options }) {
  const started = Date.now();
  const child = spawn(command, { ...shellOptions(options), stdio: ['ignore', 'pipe', 'pipe'] });
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (part) => output.push(part));
  const [status] = await once(child, 'close');
  const seconds = Math.round((Date.now() - started) / 1000);
  if (status !== 0) console.log(`\n$ ${command}\n${Buffer.concat(output)}`);
  console.log(`${status === 0 ? 'passed' : 'FAILED'}  ${name} (${seconds} s)`);
  return status === 0;
}

/** Runs the steps in order, `lanes` at a time, and returns the names of those that failed. */
export async function runSteps(steps, lanes) {
  const waiting = steps.values();
  const failed = [];
  const lane = async () => {
    for (const step of waiting) if (!(await runStep(step))) failed.push(step.name);
  };
  await Promise.all(Array.from({ length: lanes }, lane));
  return failed;
}
