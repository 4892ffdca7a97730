import { daysBetween, shiftDay } from '../calendar';
import { daysOfPeriod, partsOfPeriod, periodAround, shiftPeriod } from './review-periods';

const DAYS_OF_NOTICE = 3;

/** Reminders fall three days before the due date, on it, and weekly after. This is the latest. */
export function lastReminderDay(dueDate: string, today: string): string | undefined {
  const overdue = daysBetween(dueDate, today);
  if (overdue < -DAYS_OF_NOTICE) return undefined;
  return shiftDay(dueDate, overdue < 0 ? -DAYS_OF_NOTICE : overdue - (overdue % 7));
}

/** The period that a repeating cycle covers next. Periods that are already over are passed by. */
export function periodToRepeat(period: string, today: string) {
  const next = shiftPeriod(period, 1);
  return daysOfPeriod(next).to < today ? periodAround(today, partsOfPeriod(period).kind) : next;
}

/** A repeat opens once its period's facts are complete. */
export const openingDayOf = (period: string) => shiftDay(daysOfPeriod(period).to, 1);
