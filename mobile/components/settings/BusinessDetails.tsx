import { businessApi } from '@erp/core/api/business';
import { getCalendars } from 'expo-localization';
import { currencyOptions } from '@/components/auth/currency-options';
import { FormScreen, useApiForm } from '@/components/form';
import { goBack } from '@/components/layout';
import { useBusiness } from '@/hooks';
import { useText } from '@/i18n';
import { authText } from '@/i18n/auth';
import { payrollText } from '@/i18n/payroll';
import { settingsText } from '@/i18n/settings';
import { refreshProfile } from '@/services/auth';

export function BusinessDetails() {
  const t = useText(settingsText);
  const auth = useText(authText);
  const payroll = useText(payrollText);
  const deviceZone = getCalendars()[0]?.timeZone;
  const form = useApiForm(businessApi.update, {
    initial: useBusiness(),
    fields: ({ timeZone }) => [
      { name: 'name', label: auth('businessName') },
      {
        name: 'currency',
        type: 'choice',
        label: auth('currency'),
        hint: t('currencyHelp'),
        options: currencyOptions,
      },
      {
        name: 'timeZone',
        type: 'code',
        label: t('timeZone'),
        hint: t('timeZoneHelp'),
        suggestions: deviceZone && deviceZone !== timeZone ? [deviceZone] : [],
      },
      {
        name: 'pricesIncludeTax',
        type: 'switch',
        label: t('pricesIncludeTax'),
        hint: t('pricesIncludeTaxHelp'),
      },

      { name: 'address', label: t('address'), section: t('receipts') },
      { name: 'phone', type: 'phone', label: t('phone') },
      { name: 'taxNumber', type: 'code', label: t('taxNumber') },
      { name: 'receiptFooter', type: 'multiline', label: t('receiptFooter') },

      {
        name: 'reminderLeadDays',
        type: 'integer',
        label: t('leadDays'),
        hint: t('leadDaysHelp'),
        section: t('reminders'),
      },
      {
        name: 'workingDays',
        type: 'integer',
        label: payroll('workingDays'),
        hint: payroll('workingDaysHelp'),
        section: payroll('title'),
      },
    ],
    onSaved: () => refreshProfile().then(goBack),
  });
  return <FormScreen title={t('details')} form={form} />;
}
