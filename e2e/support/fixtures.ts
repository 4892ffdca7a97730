import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { startSession } from '../../server/domains/auth/sessions';
import type { Client } from '../../server/tests/support/client';
import { openShop } from '../../server/tests/support/shop';
import { startStandIn } from '../../server/tests/support/stand-in';

type StandIn = Awaited<ReturnType<typeof startStandIn>>;

interface DeviceOptions extends BrowserContextOptions {
  language?: 'en' | 'ar';
  /** The branch chosen on the dashboard. */
  branchId?: string;
}

interface Fixtures {
  server: StandIn;
  shop: Awaited<ReturnType<typeof openShop>>;
  /** Opens a path on a new device, signed in as the client's user, or as nobody. */
  open: (client: Client | null, path?: string, options?: DeviceOptions) => Promise<Page>;
}

/** What a device has stored once its user has signed in. It gets a session of its own. */
async function storedOnDevice(
  server: StandIn,
  client: Client | null,
  { language, branchId }: DeviceOptions,
) {
  const persisted = (state: object) => ({ state, version: 0 });
  if (!client) return { preferences: persisted({ language }) };
  const profile = await client.get('/me');
  const userId = profile.user.id;
  const businessId = profile.business?.id;
  return {
    preferences: persisted({ language, branches: { [businessId]: { branchId, all: !branchId } } }),
    sessions: persisted({ profiles: { [userId]: profile }, activeUserId: userId }),
    [`tokens.${userId}`]: await startSession(server.services, {
      userId,
      currentBusinessId: businessId,
    }),
  };
}

export const test = base.extend<Fixtures, { standIn: StandIn }>({
  standIn: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from it.
    async ({}, provide) => {
      const standIn = await startStandIn();
      await provide(standIn);
      await standIn.close();
    },
    { scope: 'worker' },
  ],

  async server({ standIn }, provide) {
    standIn.clock.set(new Date());
    standIn.failWith(null);
    await provide(standIn);
  },

  shop: async ({ server }, provide) => provide(await openShop(server)),

  async open({ browser, server }, provide) {
    const contexts = [];
    const faults = [];

    await provide(async (client, path = '/', { language, branchId, ...options } = {}) => {
      const stored = await storedOnDevice(server, client, { language, branchId });
      const localStorage = Object.entries(stored).map(([name, value]) => ({
        name,
        value: JSON.stringify(value),
      }));
      const context = await browser.newContext({
        baseURL: server.url,
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (thrown) =>
        faults.push(thrown.error().stack ?? thrown.error().message),
      );
      context.on('request', (request) => {
        const { hostname } = new URL(request.url());
        if (hostname && hostname !== '127.0.0.1') faults.push(`Asked for ${request.url()}`);
      });
      // The browser refuses such a request before it is made, and says so only here.
      context.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) faults.push(message.text());
      });

      const time = server.clock.now();
      if (Math.abs(+time - Date.now()) > 60_000) await context.clock.install({ time });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(faults, 'page errors and requests to outside hosts').toEqual([]);
  },
});
