import { currentLanguage } from '@/i18n';
import { formatFor } from '@/i18n/format';
import { activeProfile } from './sessions';

/** `useFormat` for code outside components. */
export function currentFormat() {
  const business = activeProfile()?.business;
  if (!business) throw new Error('Amounts and days are formatted only within a business');
  return formatFor(business, currentLanguage());
}
