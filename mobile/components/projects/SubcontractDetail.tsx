import { subcontractsApi } from '@erp/core/api/projects';
import { dec } from '@erp/core/money';
import { promptForm, reasonField } from '@/components/form';
import { DetailScreen, LongRows, useRouteId } from '@/components/layout';
import { Actions, Facts, IconButton, Section, Summary } from '@/components/ui';
import { useApiQuery, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { projectsText } from '@/i18n/projects';
import { methodField, promptSubcontractChanges } from './prompts';

export function SubcontractDetail() {
  const t = useText(projectsText);
  const common = useText(commonText);
  const format = useFormat();
  const params = { id: useRouteId() };

  const pay = () =>
    promptForm(subcontractsApi.pay, {
      title: t('pay'),
      params,
      initial: { method: 'bank' },
      fields: [
        { name: 'amount', type: 'decimal', label: common('amount'), autoFocus: true },
        methodField(),
      ],
    });
  const reverse = (id: string) =>
    promptForm(subcontractsApi.reversePayment, {
      title: t('reversePayment'),
      submitLabel: t('reversePayment'),
      danger: true,
      params: { id },
      fields: [reasonField()],
    });

  return (
    <DetailScreen
      title={t('subcontract')}
      access={subcontractsApi.get}
      query={useApiQuery(subcontractsApi.get, { params })}
    >
      {(subcontract) => (
        <>
          <Summary
            title={subcontract.partyName}
            subtitle={subcontract.scope}
            value={format.money(dec(subcontract.value).minus(subcontract.paid))}
            valueLabel={t('leftToPay')}
          />
          <Actions
            actions={[
              dec(subcontract.paid).lt(subcontract.value) && {
                label: t('pay'),
                kind: 'primary',
                onPress: pay,
              },
              { label: common('edit'), onPress: () => promptSubcontractChanges(subcontract) },
            ]}
          />
          <Facts
            facts={[
              { label: t('value'), value: format.money(subcontract.value) },
              { label: t('paid'), value: format.money(subcontract.paid) },
            ]}
          />
          <Section title={t('payments')}>
            <LongRows
              records={subcontract.payments}
              row={({ id, amount, method, at, reversalReason }) => ({
                title: format.money(amount),
                subtitle: dotted(format.instant(at), common(method), reversalReason),
                pill: !!reversalReason && { label: t('reversed'), tone: 'bad' },
                trailing: !reversalReason && (
                  <IconButton icon="undo" label={t('reversePayment')} onPress={() => reverse(id)} />
                ),
              })}
            />
          </Section>
        </>
      )}
    </DetailScreen>
  );
}
