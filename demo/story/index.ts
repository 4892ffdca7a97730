import { authApi } from '@erp/core/api/auth';
import { notificationsApi } from '@erp/core/api/notifications';
import {
  dayIn,
  daysBetween,
  firstDayOf,
  monthOf,
  shiftDay,
  shiftMonth,
  startOfDayIn,
} from '@erp/core/calendar';
import { listen } from '@erp/server/http/listener';
import type { Demo } from '../app';
import { bookEvents, openBooks, payBills, visitBank } from './books';
import { foundFirm, type Day, type Firm } from './firm';
import { cook, fitKitchen, kitchenEvents } from './kitchen';
import { loanEvents, markAttendance, runPayroll } from './pay';
import { projectEvents } from './projects';
import { addTemplates, reviewEveryone, startReviewing } from './reviews';
import { stockEvents, takeDeliveries } from './stock';
import { collectDebts, OPENING_HOUR, PRESENT_HOUR, trade } from './trade';

const HOUR_MS = 3_600_000;

/** From the first of a month about three months back, up to today. */
function daysOfStory({ setClock }: Demo, timeZone: string): [Day, ...Day[]] {
  const now = new Date();
  const today = dayIn(timeZone, now);
  const length = daysBetween(firstDayOf(monthOf(shiftDay(today, -75))), today);
  const dayOf = (ago: number): Day => {
    const date = shiftDay(today, -ago);
    const midnight = +startOfDayIn(timeZone, date);
    // Early in the day, today's hours are shortened to fit into the time that has passed.
    const hourMs = Math.min(HOUR_MS, (+now - midnight) / PRESENT_HOUR);
    return { date, ago, at: (hour) => setClock(midnight + hour * hourMs) };
  };
  return [dayOf(length), ...Array.from({ length }, (_, index) => dayOf(length - 1 - index))];
}

async function keepRoutine(firm: Firm, day: Day) {
  const { date, ago } = day;
  if (ago % 7 === 0) await takeDeliveries(firm, day, 'suppliers');
  if (ago % 14 === 4) await cook(firm);
  if (ago % 14 === 9) await collectDebts(firm, day);
  if (ago % 14 === 2) await visitBank(firm, day);
  if (date.endsWith('-25')) await payBills(firm, day);
  if (date.endsWith('-01')) {
    const isThisMonth = monthOf(shiftDay(date, ago)) === monthOf(date);
    await runPayroll(firm, shiftMonth(monthOf(date), -1));
    await (isThisMonth ? startReviewing : reviewEveryone)(firm, day);
  }
  if (ago === 3) {
    for (const person of Object.values(firm.as))
      await person(notificationsApi.markAllRead, { body: {} });
  }
}

/** Fills an empty server through its API, day by day. The tills run on the last `tradingDays`. */
export async function tellStory(
  demo: Demo,
  { tradingDays = Infinity, timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone } = {},
) {
  // A port of its own keeps visitors out while the clock jumps.
  const listener = await listen({ host: '127.0.0.1', port: 0 });
  listener.answerWith(demo.app);
  const url = `http://127.0.0.1:${listener.port}`;

  const [first, ...days] = daysOfStory(demo, timeZone);
  first.at(OPENING_HOUR);
  const firm = await foundFirm(url, demo.services.clock, timeZone, first.date);
  await openBooks(firm, first);
  await takeDeliveries(firm, first, 'opening');
  await fitKitchen(firm);
  await cook(firm);
  await addTemplates(firm);
  const plots = [
    stockEvents(firm),
    kitchenEvents(firm),
    bookEvents(firm),
    await projectEvents(firm),
    await loanEvents(firm),
  ];

  for (const day of days) {
    day.at(OPENING_HOUR - 1);
    await keepRoutine(firm, day);
    for (const events of plots) await events[day.ago]?.(day);
    if (day.ago >= tradingDays) continue;
    if (day.ago > 0) await markAttendance(firm, day);
    await trade(firm, day);
    if (day.ago % 20 === 0) await demo.services.engine.maintain();
  }

  for (const person of Object.values(firm.as)) await person(authApi.signOut, {});
  await listener.close();
  demo.setClock(Date.now());
}
