import { debtsApi } from '@erp/core/api/debts';
import { router } from 'expo-router';
import { promptForm, reasonField } from '@/components/form';
import { DetailScreen, LongRows, useRouteId } from '@/components/layout';
import { Actions, Facts, Section, Summary } from '@/components/ui';
import { useApiQuery, useBranches, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { customersText, debtLabel, methodLabel } from '@/i18n/customers';

export function DebtPaymentDetail() {
  const t = useText(customersText);
  const common = useText(commonText);
  const format = useFormat();
  const { nameOf } = useBranches();
  const params = { id: useRouteId() };
  const query = useApiQuery(debtsApi.payment, { params });

  const reverse = () =>
    promptForm(debtsApi.reverse, {
      title: t('reverseTitle'),
      text: t('reverseHelp'),
      submitLabel: t('confirmReversal'),
      danger: true,
      params,
      fields: [reasonField()],
    });

  return (
    <DetailScreen
      title={t(query.data?.method === 'write_off' ? 'writtenOff' : 'payment')}
      access={debtsApi.payment}
      query={query}
    >
      {(payment) => (
        <>
          <Summary
            title={payment.customerName}
            subtitle={format.instant(payment.at)}
            pill={payment.reversedAt !== null && { label: t('reversed') }}
            valueLabel={methodLabel(payment.method)}
            value={format.money(payment.amount)}
          />
          <Actions
            actions={[
              {
                label: t('openCustomer'),
                onPress: () => router.push(`/customers/${payment.customerId}`),
              },
              !payment.reversedAt && {
                label: t('reverse'),
                kind: 'danger',
                access: debtsApi.reverse,
                onPress: reverse,
              },
            ]}
          />
          <Facts
            facts={[
              { label: common('branch'), value: nameOf(payment.branchId) },
              { label: t('recordedBy'), value: payment.byName },
              { label: common('reason'), value: payment.reason },
              {
                label: t('reversed'),
                value: payment.reversedAt && format.instant(payment.reversedAt),
              },
              { label: t('reversedBecause'), value: payment.reversalReason },
            ]}
          />
          <Section title={t('setAgainst')}>
            <LongRows
              records={payment.allocations}
              row={({ saleId, number, amount }) => ({
                title: debtLabel(number),
                value: format.money(amount),
                href: number === null ? undefined : `/sales/${saleId}`,
              })}
            />
          </Section>
        </>
      )}
    </DetailScreen>
  );
}
