import { salesApi } from '@erp/core/api/sales';
import { dec } from '@erp/core/money';
import type { Sale } from '@erp/core/schemas/sales';
import { useApiQuery, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { dotted } from '@/i18n/format';
import { salesText } from '@/i18n/sales';
import { DetailScreen, useRouteId } from '../layout';
import { ReceiptActions } from '../receipts/ReceiptActions';
import { ReferenceCode } from '../receipts/ReceiptPaper';
import { useReceiptWords } from '../receipts/useReceiptWords';
import { undoActions } from '../returns/sale-actions';
import { SaleReturns } from '../returns/SaleReturns';
import { Actions, Card, Fact, Facts, Notice, Row, Rows, Summary } from '../ui';
import { paymentName, salePill, saleTitle } from './sale-row';

function SaleRecord({ sale }: { sale: Sale }) {
  const t = useText(salesText);
  const format = useFormat();
  const words = useReceiptWords(sale);
  const owes = sale.status === 'open' || sale.status === 'overdue';

  return (
    <>
      <Summary
        title={saleTitle(sale)}
        subtitle={dotted(paymentName(sale), sale.queuedAt && t('soldOffline'))}
        pill={salePill(sale.status)}
        value={format.money(sale.total)}
      >
        {owes && (
          <Fact
            label={t('stillOwed')}
            tone={salePill(sale.status).tone}
            value={format.money(dec(sale.total).minus(sale.paidAmount))}
          />
        )}
        {dec(sale.writtenOff).gt(0) && (
          <Fact label={t('writtenOff')} value={format.money(sale.writtenOff)} />
        )}
      </Summary>
      {!!sale.voidReason && <Notice tone="neutral" title={t('voided')} text={sale.voidReason} />}
      {sale.number !== null && <ReceiptActions receipt={sale} />}
      <Actions actions={undoActions(sale)} />
      <Rows>
        {!!sale.customerName && (
          <Row
            icon="account-outline"
            title={sale.customerName}
            href={`/customers/${sale.customerId}`}
          />
        )}
      </Rows>
      <Rows>
        {sale.lines.map(({ id, name, returnedQty }, index) => (
          <Row
            key={id}
            title={name}
            subtitle={words.lines[index]?.terms}
            value={words.lines[index]?.amount}
            pill={
              sale.status !== 'void' &&
              dec(returnedQty).gt(0) && {
                label: t('returned', { qty: returnedQty }),
                tone: 'warning',
              }
            }
          />
        ))}
      </Rows>
      <Facts facts={[...words.totals, ...words.payments]} />
      <SaleReturns saleId={sale.id} />
      <Card>
        {words.facts.map((fact) => (
          <Fact key={fact.label} {...fact} />
        ))}
        <ReferenceCode reference={sale.reference} />
      </Card>
    </>
  );
}

export function SaleDetail({ id }: { id: string }) {
  return (
    <DetailScreen
      title={useText(salesText)('sale')}
      access={salesApi.get}
      query={useApiQuery(salesApi.get, { params: { id } })}
    >
      {(sale) => <SaleRecord sale={sale} />}
    </DetailScreen>
  );
}

export const SaleRoute = () => <SaleDetail id={useRouteId()} />;
