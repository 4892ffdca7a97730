import type { Business } from '@erp/core/schemas/business';
import type { Statement } from '@erp/core/schemas/debts';
import { commonText } from '@/i18n/common';
import { customersText, debtLabel } from '@/i18n/customers';
import { dotted } from '@/i18n/format';
import { currentFormat } from '@/services/current-format';
import { htmlTable, type PrintedDocument } from '@/services/documents';

const { t } = customersText;

export function statementDocument(statement: Statement, business: Business): PrintedDocument {
  const { day, amount, money } = currentFormat();
  const words = [t('document'), commonText.t('date'), t('dueDate')];
  const figures = [commonText.t('total'), t('settled'), t('owed')];
  return {
    title: t('statementOf', { name: statement.name }),
    subtitle: day(statement.date),
    business,
    body: htmlTable(
      [...words.map((label) => ({ label })), ...figures.map((label) => ({ label, numeric: true }))],
      statement.debts.map((debt) => [
        debtLabel(debt.number),
        day(debt.date),
        dotted(day(debt.dueDate), debt.overdue && t('overdue')),
        ...[debt.total, debt.paidAmount, debt.owed].map(amount),
      ]),
      [[t('owed'), '', '', '', '', money(statement.balance)]],
    ),
  };
}

/** A message for the customer, to send through any app on the phone. */
export const reminderText = ({ name, balance, debts }: Statement, business: Business) =>
  [
    t('reminder', { name, balance, business: business.name }),
    ...debts.map((debt) => t('reminderLine', { ...debt, debt: debtLabel(debt.number) })),
    t('reminderThanks'),
  ].join('\n');
