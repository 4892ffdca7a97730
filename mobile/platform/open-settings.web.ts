import { inform } from '@/components/overlays';
import { commonText } from '@/i18n/common';
import type * as Phone from './open-settings';

// A page cannot open the browser's settings, so it says where they are.
export const openSettings: typeof Phone.openSettings = () =>
  inform({ title: commonText.t('siteSettings'), text: commonText.t('siteSettingsHelp') });
