import { returnsApi } from '@erp/core/api/returns';
import { least } from '@erp/core/money';
import {
  canBeReturned,
  planRefund,
  returnableQty,
  settleRefund,
  type WantedBack,
} from '@erp/core/rules/refunds';
import { newReturn } from '@erp/core/schemas/returns';
import type { Sale } from '@erp/core/schemas/sales';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FormScreen, useApiForm, type CustomControl } from '@/components/form';
import { LoadedScreen, Screen } from '@/components/layout';
import { Empty } from '@/components/ui';
import { useApiQuery, useBranches, useBusiness, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { returnsText } from '@/i18n/returns';
import { shiftIdAt } from '@/services/shifts';
import { RefundFacts } from './RefundFacts';
import { isPicked, ReturnLines } from './ReturnLines';

/** Where only one line can come back, one of it is picked already. */
function startingLines(sale: Sale): WantedBack[] {
  const open = sale.lines.filter((line) => returnableQty(line).gt(0));
  return open.map((line) => ({
    lineId: line.id,
    itemId: line.itemId,
    qty: least(returnableQty(line), open.length === 1 ? 1 : 0).toFixed(),
  }));
}

function ReturnForm({ sale }: { sale: Sale }) {
  const t = useText(returnsText);
  const common = useText(commonText);
  const format = useFormat();
  const { decimals } = useBusiness();
  const { mine, working } = useBranches();
  // Judged on arrival, so that saving the last unit does not swap the screen under the form.
  const [returnable] = useState(canBeReturned(sale));
  const planOf = (lines: unknown) =>
    planRefund(
      sale.lines,
      newReturn.shape.lines.safeParse((lines as WantedBack[]).filter(isPicked)).data ?? [],
      decimals,
    );

  const form = useApiForm(returnsApi.create, {
    fixed: { saleId: sale.id, branchId: working?.id },
    initial: { lines: startingLines(sale) },
    fields: [
      {
        name: 'lines',
        type: 'custom',
        label: t('whatComesBack'),
        render: (control: CustomControl<WantedBack[]>) => (
          <ReturnLines sold={sale.lines} {...control} />
        ),
      },
      mine.length > 1 && { name: 'branchId', type: 'branch', label: t('takenAt'), optional: false },
      {
        name: 'method',
        type: 'choice',
        label: t('method'),
        hint: t('methodHelp'),
        options: (['cash', 'card'] as const).map((value) => ({ value, label: common(value) })),
      },
      { name: 'reason', label: common('reason') },
    ],
    toBody: (body) => ({
      ...body,
      lines: (body.lines as WantedBack[]).filter(isPicked),
      shiftId: shiftIdAt(body.branchId ?? sale.branchId),
    }),
    check({ lines }) {
      const { excess } = planOf(lines);
      return excess
        ? { [`lines.${excess.index}.qty`]: t('error.return_exceeds_sold', excess) }
        : {};
    },
    savedText: t('taken'),
    onSaved: ({ id }) => router.replace(`/returns/${id}`),
  });

  const { amount, tax } = planOf(form.values.lines);
  const refund = {
    amount: amount.toFixed(),
    tax: tax.toFixed(),
    ...settleRefund(sale, amount, decimals, form.values.method ?? undefined),
  };
  const heading = {
    title: t('of.return', sale),
    subtitle: dotted(format.instant(sale.at), sale.customerName),
  };
  if (!returnable) {
    return (
      <Screen {...heading}>
        <Empty
          icon="keyboard-return"
          title={t('nothingLeft')}
          text={t(sale.status === 'void' ? 'error.sale_void' : 'nothingLeftHelp')}
        />
      </Screen>
    );
  }
  return (
    <FormScreen {...heading} form={form} submitLabel={t('refund', refund)}>
      <RefundFacts refund={refund} />
    </FormScreen>
  );
}

export function NewReturn() {
  const t = useText(returnsText);
  const { reference = '' } = useLocalSearchParams<{ reference?: string }>();
  const sale = useApiQuery(returnsApi.findSale, { query: { reference } });
  return (
    <LoadedScreen title={t('new')} access={returnsApi.create} query={sale}>
      {(found) => <ReturnForm sale={found} />}
    </LoadedScreen>
  );
}
