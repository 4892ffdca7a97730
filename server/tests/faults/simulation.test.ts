import { expect, test } from 'vitest';
import { findBreaches } from '../../verify';
import { startServer } from '../support';
import { carriesId, endpointOf } from '../support/client';
import { loadTours } from '../support/tours';
import { count, lendAndPayStaff, produce, receive, reprice, transfer } from './office-steps';
import {
  race,
  sell,
  sellOffline,
  sendNonsense,
  settleDebt,
  sync,
  takeBack,
  voidSale,
} from './till-steps';
import { openWorld } from './world';

const SEED = process.env.SEED ?? '1';
const STEPS = Number(process.env.STEPS ?? 900);
const MONTHS = ['2031-02', '2031-03', '2031-04'];
const DAYS = ['02', '10', '18', '26'];

const businesses = [
  { currency: 'USD', timeZone: 'America/Los_Angeles' },
  { currency: 'JPY', timeZone: 'Asia/Tokyo' },
  { currency: 'KWD', timeZone: 'Asia/Kuwait' },
];
const often = (step, weight) => Array(weight).fill(step);
const steps = [
  ...often(sell, 10),
  ...often(sellOffline, 4),
  ...often(takeBack, 2),
  ...often(receive, 2),
  sync,
  race,
  voidSale,
  settleDebt,
  sendNonsense,
  transfer,
  count,
  reprice,
  produce,
];

test(
  `months of trade agree with the model, from seed ${SEED}`,
  { timeout: 600_000 + STEPS * 50 },
  async ({ onTestFinished }) => {
    const server = await startServer();
    onTestFinished(() => server.close());
    server.clock.set('2031-01-20T12:00:00Z');
    let calls = 0;
    server.beforeCall = () => calls++;
    // Every seventh reply is lost, and its call sent again.
    server.afterCall = async (request, client, { body }) => {
      if (calls % 7 > 0 || !carriesId(endpointOf(request))) return;
      calls++;
      expect((await client.send(request)).body).toEqual(body);
    };

    const worlds = await Promise.all(
      businesses.map((details) => openWorld(server, `${SEED} ${details.currency}`, details)),
    );
    async function trade(world) {
      for (let left = STEPS / (worlds.length * MONTHS.length * DAYS.length); left > 0; left--) {
        server.clock.advance({ minutes: 0.001 });
        await world.roll.pick(steps)(world, world.roll.pick(world.tills));
      }
    }
    /** Every other route is used meanwhile, in the first business's older branches. */
    async function tourEverything() {
      for (const { tour } of await loadTours()) await tour(worlds[0].shop);
    }

    await Promise.all([tourEverything(), ...worlds.map(trade)]);
    for (const month of MONTHS) {
      for (const day of DAYS) {
        server.clock.set(`${month}-${day}T12:00:00Z`);
        await Promise.all([server.runJobs(), ...worlds.map(trade)]);
      }
      for (const world of worlds) {
        await lendAndPayStaff(world, month);
        await world.compare();
      }
      expect(await findBreaches(server.engine)).toEqual([]);
    }
    console.log(`Seed ${SEED}: ${calls} calls`);
  },
);
