import { commonText } from '@/i18n/common';

/** What a void, reversal or write-off asks for. */
export const reasonField = () =>
  ({ name: 'reason', label: commonText.t('reason'), autoFocus: true }) as const;
