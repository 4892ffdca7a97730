import { dec, round } from '@erp/core/money';
import type { Outlook, Place, Standing } from '@erp/core/schemas/outlook';
import { outlookText } from '@/i18n/outlook';
import { currentFormat } from '@/services/current-format';

const { t } = outlookText;

export const standingPath = ({ itemId, branchId }: Place) =>
  `/items/${itemId}/outlook?branchId=${branchId}` as const;

/** A forecast is rough, so it shows no more digits than it deserves. */
export const roughly = (value: string) =>
  currentFormat().quantity(dec(value).lt(10) ? dec(value).prec(2) : round(value, 0));

/** How long the stock lasts or, with none left, how fast it goes. */
export function coverInWords({ qty, dailyDemand, daysOfCover }: Outlook) {
  if (dailyDemand === null) return t('tooNew');
  if (daysOfCover === null) return t('noDemand');
  if (dec(qty).lte(0)) return t('perDay', { rate: roughly(dailyDemand) });
  if (dec(daysOfCover).lt(1)) return t('lastsHours');
  const count = round(daysOfCover, 0).toNumber();
  return count > 365 ? t('lastsLong') : t('lastsDays', { count });
}

export function reasonInWords(standing: Standing, branch: string) {
  const { verdict, qty, dailyDemand, runsOutOn } = standing;
  const reason = t(`verdict.${verdict}`, { ...standing, branch });
  if (!dailyDemand || !runsOutOn) return reason;
  const pace = { rate: roughly(dailyDemand), date: currentFormat().day(runsOutOn) };
  return `${reason} ${t(dec(qty).gt(0) ? 'willRunOut' : 'usuallyGoes', pace)}`;
}

export const levelInWords = (outlook: Outlook) =>
  t(outlook.reorderLevel ? 'levelIs' : 'off', outlook);
