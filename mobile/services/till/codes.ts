import { ZERO } from '@erp/core/money';
import { readScaleLabel, weighAmount } from '@erp/core/rules/scale-labels';
import type { Business } from '@erp/core/schemas/business';
import type { Line } from './cart';
import type { Items } from './known-items';

/** The line that a barcode, a SKU or a scale's label stands for. An item's own code comes first. */
export function lineForCode(
  code: string,
  items: Pick<Items, 'byCode'>,
  { scaleLabels, decimals }: Business,
): Omit<Line, 'key'> | undefined {
  const own = items.byCode(code);
  if (own) return { item: own, qty: '1' };

  const label = scaleLabels && readScaleLabel(code, scaleLabels, decimals);
  if (!label) return undefined;
  const item = items.byCode(label.itemCode) ?? items.byCode(label.itemCode.replace(/^0+(?=.)/, ''));
  if (!item) return undefined;
  if ('qty' in label) return { item, qty: label.qty, weighed: true };
  const unpriced = item.priceAtTill || ZERO.eq(item.price);
  const terms = unpriced
    ? { qty: '1', price: label.amount }
    : weighAmount(label.amount, item.price, decimals);
  return { item, ...terms, weighed: true };
}
