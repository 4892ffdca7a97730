import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { createApiClient } from '../../../mobile/services/api/client';
import { addLine, billOf, emptyCart } from '../../../mobile/services/till/cart';
import { receiptOf } from '../../../mobile/services/till/receipt';
import { createTill } from '../../../mobile/services/till/till';
import { startSession } from '../../domains/auth/sessions';
import { memoryStore } from './memory-store';

const PATIENT = {
  shortWaitMs: 60_000,
  freshenMs: 60_000,
  abandonedMs: 60_000,
  firstRetryMs: 5,
  lastRetryMs: 20,
};

const answerWith = (status) => (_serve, response) =>
  response
    .writeHead(status, { 'content-type': 'application/json' })
    .end(JSON.stringify({ error: { code: 'busy', message: 'Not now' } }));

/** What can befall a request on its way. */
export const mishaps = {
  dropped: (_serve, response) => response.destroy(),
  replyLost(serve, response) {
    response.end = () => response.destroy();
    serve();
  },
  overloaded: answerWith(503),
  throttled: answerWith(429),
  hotspotPage: (_serve, response) => response.end('<h1>Accept the terms to go online</h1>'),
  proxyPage: (_serve, response) => response.writeHead(404).end('<h1>No such site</h1>'),
};

const devices = new Map();

/** For `useServer`: puts each device's own network between it and the app. */
export const throughNetworks = (app) => (request, response) => {
  const [, name, url = request.url] = /^\/device\/([^/]+)(.*)/.exec(request.url) ?? [];
  request.url = url;
  const serve = () => app(request, response);
  const mishap = devices.get(name)?.network(request);
  return mishap ? mishap(serve, response) : serve();
};

const never = () => new Promise(() => {});

/** A phone that runs the app's own till code. Its storage and sign-ins outlive a restart. */
export class Device {
  name = randomUUID();
  online = true;
  diskFull = false;
  /** Gives the mishap, if any, that befalls a request. */
  network = (_request) => undefined;
  disk = new Map();
  sessions = new Map();

  constructor(shop, timing = {}) {
    this.shop = shop;
    this.timing = { ...PATIENT, ...timing };
    devices.set(this.name, this);
    onTestFinished(() => this.kill());
  }

  static async of(shop, client, timing) {
    const device = new Device(shop, timing);
    await device.signIn(client);
    await device.start();
    return device;
  }

  async signIn(client) {
    const { userId } = client;
    this.profile = await client.get('/me');
    const tokens = await startSession(this.shop.server.services, {
      userId,
      currentBusinessId: this.shop.business.id,
    });
    this.sessions.set(userId, { member: this.profile.member, tokens });
  }

  #clientFor(userId, isAlive) {
    const { sessions } = this;
    return createApiClient({
      address: () => `${this.shop.server.url}/device/${this.name}`,
      vault: {
        read: async () => (isAlive() ? (sessions.get(userId)?.tokens ?? null) : never()),
        async write(tokens) {
          if (!isAlive()) await never();
          if (tokens) sessions.get(userId).tokens = tokens;
          else sessions.delete(userId);
        },
      },
    });
  }

  /** Starts the app. The copy that was running stops dead at its next write or call. */
  async start() {
    this.kill();
    let alive = true;
    const store = memoryStore(this.disk);
    const guarded = {
      ...store,
      multiRemove: (keys) => (alive ? store.multiRemove(keys) : never()),
      multiSet: async (pairs) => {
        if (this.diskFull) throw new Error('The disk is full');
        return alive ? store.multiSet(pairs) : never();
      },
    };
    const clients = {};
    this.till = createTill({
      businessId: this.shop.business.id,
      durable: guarded,
      bulk: guarded,
      members: () => [...this.sessions.values()].map(({ member }) => member),
      clientFor: (userId) => (clients[userId] ??= this.#clientFor(userId, () => alive)),
      isOnline: () => this.online,
      exclusively: (_name, job) => job(),
      timing: this.timing,
    });
    const stop = this.till.run();
    this.kill = () => {
      alive = false;
      stop();
    };
    await Promise.all([this.till.opened, this.till.catalogue.refresh()]);
  }

  kill = () => {};

  get items() {
    return this.till.catalogue.items.state.getState();
  }
  get entries() {
    return this.till.queue.state.getState().entries;
  }
  get counter() {
    return this.till.counter.state.getState();
  }

  ringUp({ id }, line = {}) {
    this.till.counter.change((cart) =>
      addLine(cart, { item: this.items.byId(id), qty: '1', ...line }),
    );
  }

  /** Pays for the cart as whoever signed in last, and returns the receipt. */
  async pay(payment = { payment: 'cash' }) {
    const { till } = this;
    const { business, member, branches } = this.profile;
    await till.sell(billOf(this.counter.cart, this.items, business), payment, {
      member,
      branches,
      branchId: member.branchIds[0],
    });
    return receiptOf(till.counter.state.getState().lastSold, business.decimals);
  }

  sell(item, line) {
    this.till.counter.change(emptyCart);
    this.ringUp(item, line);
    return this.pay();
  }

  async reconnect() {
    this.online = true;
    await this.till.queue.replay();
  }
}
