import { firstDayOf, lastDayOf, monthOf, shiftMonth } from '@erp/core/calendar';
import { reportsText } from '@/i18n/reports';

export interface Period {
  from: string;
  to: string;
}

const wholeMonth = (month: string): Period => ({ from: firstDayOf(month), to: lastDayOf(month) });

export function usualPeriods(today: string) {
  const year = today.slice(0, 4);
  return {
    thisMonth: wholeMonth(monthOf(today)),
    lastMonth: wholeMonth(shiftMonth(monthOf(today), -1)),
    thisYear: { from: `${year}-01-01`, to: `${year}-12-31` },
  };
}

export const describePeriod = ({ from, to }: { from?: string; to: string }) =>
  reportsText.t(from ? 'range' : 'asAt', { from, to });
