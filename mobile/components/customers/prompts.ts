import { customersApi } from '@erp/core/api/customers';
import { debtsApi } from '@erp/core/api/debts';
import type { Customer } from '@erp/core/schemas/customers';
import { paymentMethods, type OpenDebt } from '@erp/core/schemas/debts';
import { promptForm, reasonField } from '@/components/form';
import { commonText } from '@/i18n/common';
import { customersText, debtLabel } from '@/i18n/customers';
import { shiftIdAt } from '@/services/shifts';

const { t } = customersText;
const common = commonText.t;

export const askCustomer = (customer?: Customer) =>
  promptForm(customer ? customersApi.update : customersApi.create, {
    title: t(customer ? 'edit' : 'new'),
    params: customer && { id: customer.id },
    initial: customer,
    fields: [
      { name: 'name', label: common('name'), autoFocus: !customer },
      { name: 'phone', type: 'phone', label: t('phone') },
    ],
  });

interface PaymentPrompt {
  /** The sale's, or for a lump sum the customer's. */
  id: string;
  text: string;
  owed: string;
  branchId?: string;
  /** Whether the member has branches to choose between. */
  asksBranch: boolean;
}

export const askPayment = (
  endpoint: typeof debtsApi.paySale | typeof debtsApi.payLumpSum,
  { id, text, owed, branchId, asksBranch }: PaymentPrompt,
) =>
  promptForm(endpoint, {
    title: t('takePayment'),
    text,
    submitLabel: t('recordPayment'),
    savedText: t('paymentRecorded'),
    params: { id },
    initial: { amount: owed, method: 'cash', branchId },
    fixed: { branchId },
    toBody: (body) => ({ ...body, shiftId: body.branchId && shiftIdAt(body.branchId) }),
    fields: [
      { name: 'amount', type: 'decimal', label: common('amount'), hint: t('owedHint', { owed }) },
      {
        name: 'method',
        type: 'choice',
        label: t('paidBy'),
        optional: false,
        options: paymentMethods.map((value) => ({ value, label: common(value) })),
      },
      asksBranch && { name: 'branchId', type: 'branch', label: t('takenAt'), optional: false },
    ],
  });

export const askWriteOff = ({ saleId, number, owed }: OpenDebt) =>
  promptForm(debtsApi.writeOff, {
    title: debtLabel(number),
    text: t('writeOffHelp'),
    submitLabel: t('writeOff'),
    danger: true,
    params: { id: saleId },
    initial: { amount: owed },
    fields: [
      { name: 'amount', type: 'decimal', label: common('amount'), optional: false },
      reasonField(),
    ],
  });
