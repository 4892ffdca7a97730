import { shiftDay } from '@erp/core/calendar';
import type { Decimal } from '@erp/core/money';
import { hasGtinCheckDigit } from '@erp/core/rules/barcodes';
import { day, decimalInput, problem } from '@erp/core/schemas/common';
import { z } from 'zod';
import { useBusiness, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { payingText } from '@/i18n/paying';
import type { Bill } from '@/services/till/cart';
import type { Payment } from '@/services/till/till';
import { useLocalForm, type FieldList } from '../form';

export const methods = ['cash', 'card', 'split', 'credit'] as const;
export type Method = (typeof methods)[number];

const USUAL_CREDIT_DAYS = 30;

/** A keyboard-style scanner types into whichever field has the focus. */
const isScannedCode = (value: string, total: Decimal) =>
  value.length > 6 && total.times(100).lt(value) && hasGtinCheckDigit(value.padStart(14, '0'));

function paymentValues(total: Decimal, places: number, today: string) {
  const amount = decimalInput({ places });
  const part = amount.refine(
    (value) => total.gt(value),
    problem('part_too_large', 'Must be less than the total'),
  );
  return z
    .object({
      tendered: amount
        .refine(
          (value) => total.lte(value),
          problem('tendered_short', 'This is less than the total'),
        )
        .refine(
          (value) => !isScannedCode(value, total),
          problem('tendered_barcode', 'This looks like a barcode'),
        ),
      cashPart: part,
      dueDate: day.refine(
        (date) => date >= today,
        problem('due_date_past', 'The due date cannot be before the sale'),
      ),
      downPayment: part,
      downMethod: z.enum(['cashAmount', 'cardAmount']),
    })
    .partial();
}
type Values = z.output<ReturnType<typeof paymentValues>>;

function paymentOf(method: Method, values: Values): Payment {
  const { tendered, cashPart, dueDate, downPayment, downMethod = 'cashAmount' } = values;
  if (method === 'split') return { payment: 'card', cashAmount: cashPart };
  if (method === 'credit') return { payment: method, dueDate, [downMethod]: downPayment };
  return { payment: method, tendered };
}

export function usePaymentForm(
  bill: Bill,
  { method, byKeyboard }: { method: Method; byKeyboard: boolean },
  onPay: (payment: Payment) => Promise<void>,
) {
  const t = useText(payingText);
  const common = useText(commonText);
  const today = useFormat().today();

  const fieldsFor = (hasDownPayment: boolean): Record<Method, FieldList<Values>> => ({
    cash: [{ name: 'tendered', type: 'decimal', label: t('received'), autoFocus: byKeyboard }],
    card: [],
    split: [
      { name: 'cashPart', type: 'decimal', label: t('cashPart'), optional: false, autoFocus: true },
    ],
    credit: [
      { name: 'dueDate', type: 'date', label: t('dueDate'), min: today, optional: false },
      { name: 'downPayment', type: 'decimal', label: t('downPayment') },
      hasDownPayment && {
        name: 'downMethod',
        type: 'choice',
        label: t('downMethod'),
        optional: false,
        options: [
          { value: 'cashAmount', label: common('cash') },
          { value: 'cardAmount', label: common('card') },
        ],
      },
    ],
  });

  return useLocalForm(paymentValues(bill.total, useBusiness().decimals, today), {
    initial: { dueDate: shiftDay(today, USUAL_CREDIT_DAYS), downMethod: 'cashAmount' },
    fields: ({ downPayment }) => fieldsFor(Boolean(downPayment))[method],
    check: () => ({
      customer: method === 'credit' && !bill.cart.customer && t('error.customer_required'),
    }),
    onSubmit: (values) => onPay(paymentOf(method, values)),
  });
}
