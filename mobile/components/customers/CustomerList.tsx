import { customersApi } from '@erp/core/api/customers';
import { ZERO } from '@erp/core/money';
import { useLocalSearchParams } from 'expo-router';
import { ImportButton } from '@/components/imports/ImportButton';
import { ListScreen } from '@/components/layout';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { customersText, phoneLabel } from '@/i18n/customers';
import { CustomerAccount } from './CustomerAccount';
import { askCustomer } from './prompts';

export function CustomerList() {
  const t = useText(customersText);
  const common = useText(commonText);
  const format = useFormat();
  const { show } = useLocalSearchParams<{ show?: 'overdue' }>();
  const settled = (title: string) => ({ icon: 'check-circle-outline' as const, title });
  return (
    <ListScreen
      key={show}
      title={t('title')}
      endpoint={customersApi.list}
      actions={<ImportButton kind="customers" />}
      filters={[
        { label: common('all') },
        { label: t('owing'), query: { owing: true }, empty: settled(t('nobodyOwes')) },
        { label: t('overdue'), query: { overdue: true }, empty: settled(t('nothingOverdue')) },
      ]}
      initialFilter={show === 'overdue' ? 2 : 0}
      row={({ id, name, phone, balance, overdue }) => ({
        title: name,
        subtitle: phoneLabel(phone),
        value: ZERO.eq(balance) ? null : format.money(balance),
        pill: overdue && { label: t('overdue'), tone: 'bad' },
        href: `/customers/${id}`,
      })}
      pane={({ id }) => <CustomerAccount id={id} />}
      create={{ label: t('new'), access: customersApi.create, onPress: () => askCustomer() }}
      empty={{ icon: 'account-cash-outline', title: t('none'), text: t('noneHelp') }}
    />
  );
}
