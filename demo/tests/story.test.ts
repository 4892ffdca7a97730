import { listen } from '@erp/server/http/listener';
import { Client } from '@erp/server/tests/support/client';
import { openInMemory } from '@erp/server/tests/support/engine';
import { findBreaches } from '@erp/server/verify/index';
import { expect, onTestFinished, test } from 'vitest';
import { openDemo } from '../app';
import { emailOf, SIGN_IN_CODE, waysIn } from '../people';
import { tellStory } from '../story';

test('the demo has a way in for each role, records in each module, and books that agree', async () => {
  const engine = await openInMemory();
  const listener = await listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => listener.close().then(() => engine.close()));
  const demo = await openDemo(engine);
  await tellStory(demo, { tradingDays: 2 });
  listener.answerWith(demo.app);
  const server = { url: `http://127.0.0.1:${listener.port}` };

  async function enter(person) {
    const email = emailOf(person);
    await new Client(server).post('/auth/code', { email });
    return new Client(
      server,
      await new Client(server).post('/auth/verify', { email, code: SIGN_IN_CODE }),
    );
  }
  for (const { role, person } of waysIn) {
    expect((await enter(person)).tokens.roles).toMatchObject([{ name: role }]);
  }
  const owner = await enter('owner');
  const lists = 'sales shifts orders reconciliations payroll loans reviews certificates workorders';
  for (const list of lists.split(' ')) expect(await owner.all(`/${list}`), list).not.toEqual([]);
  expect(await findBreaches(engine)).toEqual([]);
});
