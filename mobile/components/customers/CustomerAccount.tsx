import { customersApi } from '@erp/core/api/customers';
import { debtsApi } from '@erp/core/api/debts';
import type { OpenDebt, Statement } from '@erp/core/schemas/debts';
import { router } from 'expo-router';
import { DetailScreen, LongRows, PagedRows } from '@/components/layout';
import { pickOption } from '@/components/overlays';
import { Actions, Button, IconButton, Section, Summary } from '@/components/ui';
import { useApiQuery, useBranches, useBusiness, useCan, useFormat, usePagedQuery } from '@/hooks';
import { useText } from '@/i18n';
import { customersText, debtLabel, methodLabel, phoneLabel } from '@/i18n/customers';
import { dotted } from '@/i18n/format';
import { sharePdf } from '@/platform/print';
import { shareText } from '@/platform/share';
import { askCustomer, askPayment, askWriteOff } from './prompts';
import { reminderText, statementDocument } from './statement';

function Debts({ statement }: { statement: Statement }) {
  const t = useText(customersText);
  const format = useFormat();
  const can = useCan();
  const business = useBusiness();
  const { mine, selectedId, nameOf } = useBranches();
  const asksBranch = mine.length > 1;
  const [oldest] = statement.debts;
  const takenAt = ({ branchId }: OpenDebt) => ({
    asksBranch,
    branchId: selectedId ?? mine.find(({ id }) => id === branchId)?.id,
  });

  async function actOn(debt: OpenDebt) {
    const { saleId: id, number, owed } = debt;
    const text = debtLabel(number);
    const actions = [
      can(debtsApi.paySale) && {
        label: t('payThis'),
        value: () => askPayment(debtsApi.paySale, { id, text, owed, ...takenAt(debt) }),
      },
      can(debtsApi.writeOff) && { label: t('writeOff'), value: () => askWriteOff(debt) },
      number !== null && { label: t('openSale'), value: () => router.push(`/sales/${id}`) },
    ].filter((action) => !!action);
    if (actions.length > 0) await (await pickOption<() => unknown>(text, actions))?.value();
  }

  return (
    <>
      {oldest && (
        <>
          <Button
            label={t('takePayment')}
            icon="cash-plus"
            access={debtsApi.payLumpSum}
            onPress={() =>
              askPayment(debtsApi.payLumpSum, {
                id: statement.id,
                text: t('lumpSumHelp'),
                owed: statement.balance,
                ...takenAt(oldest),
              })
            }
          />
          <Actions
            actions={[
              {
                label: t('remind'),
                icon: 'message-text-outline',
                onPress: () => shareText(reminderText(statement, business)),
              },
              {
                label: t('statement'),
                icon: 'file-pdf-box',
                onPress: () => sharePdf(statementDocument(statement, business)),
              },
            ]}
          />
        </>
      )}
      <Section title={t('unpaid')}>
        <LongRows
          records={statement.debts}
          emptyText={t('owesNothing')}
          row={(debt) => ({
            title: debtLabel(debt.number),
            subtitle: dotted(t('dueOn', debt), asksBranch && nameOf(debt.branchId)),
            value: format.money(debt.owed),
            note: debt.owed === debt.total ? null : t('ofTotal', debt),
            pill: debt.overdue && { label: t('overdue'), tone: 'bad' },
            onPress: () => actOn(debt),
          })}
        />
      </Section>
    </>
  );
}

function Payments({ customerId }: { customerId: string }) {
  const t = useText(customersText);
  const format = useFormat();
  return (
    <Section title={t('payments')}>
      <PagedRows
        query={usePagedQuery(debtsApi.payments, { query: { customerId } })}
        emptyText={t('noPayments')}
        row={({ id, method, date, amount, reversedAt, allocations }) => ({
          title: methodLabel(method),
          subtitle: dotted(
            format.day(date),
            allocations.length > 1
              ? t('debtCount', { count: allocations.length })
              : allocations[0] && debtLabel(allocations[0].number),
          ),
          value: format.money(amount),
          pill: reversedAt !== null && { label: t('reversed') },
          href: `/debt-payments/${id}`,
        })}
      />
    </Section>
  );
}

export function CustomerAccount({ id }: { id: string }) {
  const t = useText(customersText);
  const format = useFormat();
  const can = useCan();
  return (
    <DetailScreen
      title={t('customer')}
      access={debtsApi.statement}
      query={useApiQuery(debtsApi.statement, { params: { id } })}
      actions={(customer) => (
        <IconButton
          icon="pencil-outline"
          label={t('edit')}
          access={customersApi.update}
          onPress={() => askCustomer(customer)}
        />
      )}
    >
      {(statement) => (
        <>
          <Summary
            title={statement.name}
            subtitle={phoneLabel(statement.phone)}
            pill={statement.overdue && { label: t('overdue'), tone: 'bad' }}
            valueLabel={t('owed')}
            value={format.money(statement.balance)}
          />
          <Debts statement={statement} />
          {can(debtsApi.payments) && <Payments customerId={id} />}
        </>
      )}
    </DetailScreen>
  );
}
