import { useCurrentLanguage } from '@/i18n';
import { formatFor } from '@/i18n/format';
import { useBusiness } from './useMembership';

/** Words amounts, quantities and times in the business's currency and zone. */
export const useFormat = () => formatFor(useBusiness(), useCurrentLanguage());
