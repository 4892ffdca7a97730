import type { Sale } from '../schemas/sales';
import { westernDigits } from './typed-text';

// Crockford's alphabet leaves out the letters that are misread as digits.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** The code on a receipt. It follows from the sale's id, so a till can print it offline. */
export function saleReference(saleId: string): string {
  const digits = parseInt(saleId.slice(-10), 16).toString(32).padStart(8, '0');
  return [...digits].map((digit) => ALPHABET.charAt(parseInt(digit, 32))).join('');
}

/** A receipt's code as someone typed it, in the form that `saleReference` gives. */
export const readSaleReference = (typed: string) =>
  westernDigits(typed)
    .toUpperCase()
    .replace(/[\s#-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

/** Overdue is never stored, so that it shows as soon as the business's day turns. */
export function saleStatus(
  sale: { status: 'paid' | 'open' | 'void'; dueDate: string | null },
  today: string,
): Sale['status'] {
  const late = sale.status === 'open' && sale.dueDate !== null && sale.dueDate < today;
  return late ? 'overdue' : sale.status;
}
