import pg from 'pg';
import { startSession } from './row-security';

// A lost connection also fails its queries, which is where it is handled. Unheard, it would crash.
const ignore = () => {};

export function createPool(config: pg.PoolConfig) {
  // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits the hook, whatever its types say
  const pool = new pg.Pool({ ...config, pipeline: true, onConnect: startSession });
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

/** A connection outside the pool, with all the rights of the login. */
export async function connect(config: pg.ClientConfig) {
  const client = new pg.Client(config).on('error', ignore);
  await client.connect();
  return client;
}

export async function withConnection<T>(
  config: pg.ClientConfig,
  work: (client: pg.Client) => Promise<T>,
) {
  const client = await connect(config);
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}
