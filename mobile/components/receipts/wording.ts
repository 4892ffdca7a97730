import { dec, sum, type DecimalLike } from '@erp/core/money';
import { lineGross } from '@erp/core/rules/cart';
import type { Business } from '@erp/core/schemas/business';
import { dotted, type Format } from '@/i18n/format';
import type { receiptsText } from '@/i18n/receipts';
import { changeDue, leftOnCredit, taxSummary, type Receipt } from '@/services/till/receipt';

export interface ReceiptSetting {
  business: Business;
  branchName: string;
  format: Format;
  t: typeof receiptsText.t;
}

type Label = Parameters<ReceiptSetting['t']>[0];

/** A receipt put into words, once for the screen and for paper. */
export function wordReceipt(receipt: Receipt, { business, branchName, format, t }: ReceiptSetting) {
  const fact = (label: Label, value: string | false | null, strong = false) =>
    value ? [{ label: t(label), value, strong }] : [];
  const unlessZero = (label: Label, value: DecimalLike) =>
    fact(label, !dec(value).eq(0) && format.money(value));
  const grossOf = (line: Receipt['lines'][number]) => lineGross(line, business.decimals);
  const subtotal = sum(receipt.lines.map(grossOf));

  return {
    title: t(receipt.status === 'void' ? 'voidReceipt' : 'receipt'),
    facts: [
      ...fact('number', receipt.number !== null && String(receipt.number)),
      ...fact('date', format.instant(receipt.at)),
      ...fact('branch', branchName),
      ...fact('seller', receipt.sellerName),
      ...fact('customer', receipt.customerName),
      ...fact('taxNumber', business.taxNumber),
    ],
    lines: receipt.lines.map((line) => {
      const [qty, price] = [format.quantity(line.qty), format.amount(line.price)];
      const discount = dec(line.discount).gt(0) ? format.amount(line.discount) : '';
      const terms = dotted(`${qty} × ${price}`, discount && `${t('discount')} ${discount}`);
      return {
        name: line.name,
        qty,
        price,
        discount,
        terms,
        taxRate: format.percent(line.taxRate),
        amount: format.amount(grossOf(line)),
      };
    }),
    totals: [
      ...fact(
        'subtotal',
        (!subtotal.eq(receipt.total) || dec(receipt.discount).gt(0)) && format.money(subtotal),
      ),
      ...unlessZero('discount', dec(receipt.discount).neg()),
      ...unlessZero(receipt.pricesIncludeTax ? 'taxIncluded' : 'tax', receipt.tax),
      ...fact('total', format.money(receipt.total), true),
    ],
    payments: [
      ...unlessZero('cash', receipt.tendered ?? receipt.cashAmount),
      ...unlessZero('change', changeDue(receipt)),
      ...unlessZero('card', receipt.cardAmount),
      ...unlessZero('onCredit', leftOnCredit(receipt)),
      ...fact('dueDate', receipt.dueDate && format.day(receipt.dueDate)),
    ],
    taxes: taxSummary(receipt).map(({ rate, net, tax }) => [
      format.percent(rate),
      format.amount(net),
      format.amount(tax),
    ]),
    taxColumns: [t('taxRate'), t('net'), t('tax')],
  };
}

export type ReceiptWords = ReturnType<typeof wordReceipt>;
