import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { connect } from './driver';

const RETRY_MS = 500;

/** Listens on a connection of its own, which it reopens when lost. Returns how to stop. */
export async function keepListening(
  config: pg.ClientConfig,
  channel: string,
  onMessage: (payload: string) => void,
  onGap: () => void,
) {
  let stopped = false;

  async function subscribe() {
    const client = await connect(config);
    client.on('notification', ({ payload = '' }) => onMessage(payload));
    await client.query(`listen ${pg.escapeIdentifier(channel)}`).catch(async (error: unknown) => {
      await client.end();
      throw error;
    });
    return client.once('end', () => void (current = resubscribe()));
  }

  async function resubscribe(): Promise<pg.Client | undefined> {
    while (!stopped) {
      const client = await subscribe().catch(() => sleep(RETRY_MS, undefined));
      if (!client) continue;
      onGap();
      return client;
    }
  }

  let current: Promise<pg.Client | undefined> = Promise.resolve(await subscribe());
  return async () => {
    stopped = true;
    await (await current)?.end();
  };
}
