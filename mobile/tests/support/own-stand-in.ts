import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** A stand-in for a test file that makes it fail, as the shared one must not. Returns its controls. */
export function ownStandIn() {
  let child;
  const answer = async () => (await once(child, 'message'))[0][0];

  beforeAll(async () => {
    child = fork(join(__dirname, 'own-stand-in.child.mts'), {
      execArgv: ['--import', 'tsx'],
      cwd: join(__dirname, '../../..'),
    });
    await answer();
  });
  afterAll(() => child.disconnect());

  return (command, argument) => {
    child.send([command, argument]);
    return answer();
  };
}
