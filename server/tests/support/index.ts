import { afterAll, beforeAll, expect } from 'vitest';
import { findBreaches } from '../../verify';
import { startServer } from './server';

export { Client } from './client';
export { startServer } from './server';
export { openShop, someEmail } from './shop';

/** One server for a test file. At the end, all that must always be true is checked on its data. */
export function useServer(options) {
  const server = {};
  beforeAll(async () => {
    Object.setPrototypeOf(server, await startServer(options));
  });
  afterAll(async () => {
    const breaches = await findBreaches(server.engine);
    await server.close();
    expect(breaches).toEqual([]);
  });
  return server;
}

export const times = (count, act) =>
  Promise.allSettled(Array.from({ length: count }, (_, index) => act(index)));
export const accepted = (outcomes) =>
  outcomes.filter(({ status }) => status === 'fulfilled').map(({ value }) => value);
