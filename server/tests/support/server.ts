import { once } from 'node:events';
import { createServer } from 'node:http';
import { pino } from 'pino';
import { openEventHub } from '../../adapters/events';
import { createApp } from '../../app';
import { randomSignInCode } from '../../domains/auth/secrets';
import { jobs } from '../../jobs';
import { readSettings } from '../../settings';
import { Client } from './client';
import { openTestEngine } from './engine';

/** Runs on like the real clock, from wherever it was last set. */
function testClock() {
  let ahead = 0;
  return {
    now: () => new Date(Date.now() + ahead),
    set: (instant) => (ahead = new Date(instant) - Date.now()),
    advance: ({ days = 0, minutes = 0 }) => (ahead += (days * 24 * 60 + minutes) * 60_000),
  };
}

function mailbox() {
  return {
    sent: [],
    codes: new Map(),
    async send(mail) {
      this.sent.push(mail);
    },
    async sendSignInCode(email, code) {
      this.codes.set(email, code);
    },
  };
}

/** The real app on a port of its own and a fresh database. Any service can be replaced. */
export async function startServer({ env = {}, around = (app) => app, ...replaced } = {}) {
  const engine = replaced.engine ?? (await openTestEngine());
  const log = replaced.log ?? pino({ level: 'error' });
  const services = {
    settings: readSettings(env),
    engine,
    log,
    clock: testClock(),
    mail: mailbox(),
    events: await openEventHub(engine, log),
    newSignInCode: randomSignInCode,
    ...replaced,
  };
  const listener = createServer({ keepAliveTimeout: 120_000 }, around(createApp(services))).listen(
    0,
    '127.0.0.1',
  );
  await once(listener, 'listening');

  const server = {
    ...services,
    services,
    url: `http://127.0.0.1:${listener.address().port}`,
    async signIn(email) {
      const client = new Client(server);
      await client.post('/auth/code', { email });
      client.tokens = await client.post('/auth/verify', {
        email,
        code: services.mail.codes.get(email.toLowerCase()),
      });
      const { user, member } = await client.get('/me');
      return Object.assign(client, { email, userId: user.id, memberId: member?.id });
    },
    /** All of them, or the one named. */
    async runJobs(name) {
      for (const job of jobs) if (!name || job.name === name) await job.run(services);
    },
    async close() {
      listener.close().closeAllConnections();
      if (!replaced.engine) await engine.close();
    },
  };
  return server;
}
