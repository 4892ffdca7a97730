import { dec, type Decimal } from '@erp/core/money';
import { lineGross } from '@erp/core/rules/cart';
import type { CatalogueItem } from '@erp/core/schemas/catalogue';
import {
  decimalInput,
  problem,
  quantity,
  tooManyDecimals,
  unitPrice,
} from '@erp/core/schemas/common';
import { z } from 'zod';
import { useBusiness, useCan } from '@/hooks';
import { commonText } from '@/i18n/common';
import { tillText } from '@/i18n/till';
import { useKeys } from '@/platform/keys';
import {
  changeLine,
  removeLine,
  type Bill,
  type BillLine,
  type Discount,
} from '@/services/till/cart';
import { FormDialog, promptValues, useLocalForm, type Field } from '../form';
import { present } from '../overlays';
import { Button } from '../ui';
import { useTill } from './useTill';

const { t } = tillText;

const discountValues = z.object({
  off: decimalInput({ places: 4 }).optional(),
  kind: z.enum(['amount', 'percent']).default('percent'),
});
type DiscountValues = z.output<typeof discountValues>;

const discountFields = (autoFocus: boolean): Field<keyof DiscountValues>[] => [
  {
    name: 'kind',
    type: 'choice',
    label: t('discountAs'),
    optional: false,
    options: [
      { value: 'percent', label: t('percent') },
      { value: 'amount', label: commonText.t('amount') },
    ],
  },
  { name: 'off', type: 'decimal', label: t('discount'), autoFocus },
];

const asValues = (discount?: Discount) => ({
  off: discount?.value,
  kind: discount?.kind ?? 'percent',
});
const asDiscount = ({ off = '0', kind }: DiscountValues) =>
  off === '0' ? undefined : { kind, value: off };

function checkDiscount(
  { off = '0', kind }: DiscountValues,
  base: Decimal,
  places: number,
  context: z.RefinementCtx,
) {
  const refuse = (fault: ReturnType<typeof problem>) =>
    context.addIssue({ code: 'custom', path: ['off'], ...fault });
  if (dec(off).gt(kind === 'percent' ? 100 : base))
    refuse(problem('discount_too_large', 'The discount is more than the price'));
  if (kind === 'amount' && !dec(off).round(places).eq(off)) refuse(tooManyDecimals(places));
}

export async function askPrice(item: CatalogueItem) {
  const answer = await promptValues(z.object({ price: unitPrice }), {
    title: item.name,
    submitLabel: commonText.t('add'),
    fields: [{ name: 'price', type: 'decimal', label: t('price'), autoFocus: true }],
  });
  return answer?.price;
}

function LineEditor({
  line: { entered, item, ...line },
  close,
}: {
  line: BillLine;
  close: () => void;
}) {
  const { counter } = useTill();
  const { decimals } = useBusiness();
  const mayDiscount = useCan()('pos.discount');
  const mayPrice = mayDiscount || item.priceAtTill;
  const schema = discountValues
    .extend({ qty: quantity, price: unitPrice.default(line.price) })
    .superRefine((values, context) =>
      checkDiscount(values, lineGross(values, decimals), decimals, context),
    );

  const form = useLocalForm(schema, {
    initial: { qty: line.qty, price: line.price, ...asValues(entered.discount) },
    fields: [
      {
        name: 'qty',
        type: 'decimal',
        label: commonText.t('quantity'),
        autoFocus: true,
        half: true,
      },
      mayPrice && {
        name: 'price',
        type: 'decimal',
        label: t('price'),
        optional: false,
        half: true,
      },
      ...(mayDiscount ? discountFields(false) : []),
    ],
    onSubmit({ qty, ...values }) {
      const isOwnPrice = item.priceAtTill || (mayDiscount && !dec(values.price).eq(item.price));
      const price = isOwnPrice ? values.price : undefined;
      counter.change((cart) =>
        changeLine(cart, entered.key, { qty, price, discount: asDiscount(values) }),
      );
      close();
    },
  });

  // Most edits end with the quantity, so Enter saves from any field.
  useKeys(({ key, on }) => {
    const saves = key === 'Enter' && on === 'field';
    if (saves) void form.submit();
    return saves;
  });

  function remove() {
    counter.change((cart) => removeLine(cart, entered.key));
    close();
  }

  return (
    <FormDialog title={item.name} form={form} onClose={close}>
      <Button
        kind="danger"
        small
        icon="trash-can-outline"
        label={t('removeLine')}
        onPress={remove}
      />
    </FormDialog>
  );
}

export const editLine = (line: BillLine) =>
  present<undefined>((close) => <LineEditor line={line} close={close} />);

function SaleDiscount({ bill, close }: { bill: Bill; close: () => void }) {
  const { counter } = useTill();
  const { decimals } = useBusiness();
  const schema = discountValues.superRefine((values, context) =>
    checkDiscount(values, bill.subtotal, decimals, context),
  );
  const form = useLocalForm(schema, {
    initial: asValues(bill.cart.discount),
    fields: discountFields(true),
    onSubmit(values) {
      counter.change((cart) => ({ ...cart, discount: asDiscount(values) }));
      close();
    },
  });
  return <FormDialog title={t('saleDiscount')} form={form} onClose={close} />;
}

export const editSaleDiscount = (bill: Bill) =>
  present<undefined>((close) => <SaleDiscount bill={bill} close={close} />);
