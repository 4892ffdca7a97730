import { measureKinds, type Measure } from '@erp/core/rules/review-facts';
import { namePeriod } from '@erp/core/rules/review-periods';
import { RATINGS } from '@erp/core/rules/review-scores';
import { currentLanguage } from '../../i18n';
import type { Format } from '../../i18n/format';
import { reviewsText } from '../../i18n/reviews';

export const periodLabel = (format: Format, period: string) =>
  namePeriod(period, currentLanguage(), format.month);

export const ratingLabel = (rating: number) => reviewsText.t(`rating.${RATINGS[rating - 1] ?? 3}`);

/** A figure in its measure's unit. Without a measure it is a plain number. */
export function measureValue(format: Format, measure: Measure | null, value: string) {
  const unit = measure ? measureKinds[measure].unit : 'count';
  return format[unit === 'count' ? 'quantity' : unit](value);
}
