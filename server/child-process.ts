import { fork } from 'node:child_process';
import { createRequire } from 'node:module';
import { extname } from 'node:path';
import { pathToFileURL } from 'node:url';

type Outcome<Output> = { output: Output } | { error: Error };

// From source a child needs TypeScript's loader. In the bundle it lies beside dist/main.js.
const extension = extname(import.meta.url);
const loader = () => pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

/**
 * Does heavy work in a process of its own, so that tills do not wait and its memory is given back.
 * `module` is `new URL('./NAME.child', import.meta.url)`, a file that calls `answerParent`.
 */
export function runInChild<Output>(module: URL, input: unknown, signal?: AbortSignal) {
  const child = fork(new URL(module.href + extension), {
    execArgv: extension === '.ts' ? ['--import', loader()] : [],
    serialization: 'advanced',
    signal,
  });
  return new Promise<Output>((resolve, reject) => {
    child.on('error', reject);
    child.once('close', (code, cause) =>
      reject(new Error(`A child process ended with ${cause ?? code}`)),
    );
    child.once('message', (outcome: Outcome<Output>) => {
      if ('error' in outcome) reject(outcome.error);
      else resolve(outcome.output);
      child.disconnect();
    });
    child.send({ input });
  });
}

export function answerParent<Input>(work: (input: Input) => Promise<unknown>) {
  process.once('disconnect', () => process.exit());
  process.once('message', ({ input }: { input: Input }) => {
    work(input).then(
      (output) => process.send?.({ output }),
      (error: unknown) => process.send?.({ error }),
    );
  });
}
