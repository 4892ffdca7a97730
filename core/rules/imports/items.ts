import { COST_PLACES, PRICE_PLACES, QUANTITY_PLACES } from '../../money';
import { barcodeKey, hasGtinCheckDigit } from '../barcodes';
import { westernDigits } from '../typed-text';
import {
  nameKey,
  refuseRepeats,
  type MatchedRow,
  type RowRules,
  type StoredRecord,
  type Surroundings,
} from './plan';
import type { RowReader } from './row-reader';
import type { Source } from './source';
import { keywords, textOf } from './table';
import { taxRateReader } from './tax-rates';

export interface ItemValues {
  name?: string;
  sku?: string;
  barcode?: string;
  category?: string;
  price?: string;
  priceAtTill?: boolean;
  cost?: string;
  qty?: string;
  taxRate?: string;
  unit?: string;
  reorderLevel?: string | null;
  targetLevel?: string;
  supplier?: string;
  packSize?: string;
  leadTimeDays?: number;
  isRaw?: boolean;
  tracked?: boolean;
  archived?: boolean;
}

const MAX_NAME = 300;
const isVariable = keywords('variable|open|متغير');
const isOff = keywords('off|desactivado|إيقاف');
const isService = keywords('service|servicio|consumable|consumible|خدمة');
// What Shopify and Square call the only variant of an item that has no options.
const isPlaceholder = keywords('default title|regular');

/** Other products write 0 for a figure that was never set. */
const unlessZero = (figure?: string) => (figure === '0' ? undefined : figure);

const optionsOf = (row: RowReader) =>
  row.shown('variant') ||
  [row.shown('option1'), row.shown('option2'), row.shown('option3')].filter(Boolean).join(' / ');

function priceOf(row: RowReader): Pick<ItemValues, 'price' | 'priceAtTill'> {
  const field = row.shown('price') ? 'price' : 'defaultPrice';
  if (isVariable(row.shown(field))) return { priceAtTill: true };
  const price = row.number(field, PRICE_PLACES);
  return { price, priceAtTill: row.flag('priceAtTill') ?? (price ? false : undefined) };
}

function barcodeOf(row: RowReader) {
  const code = westernDigits(row.code('barcode', 128) ?? '');
  // What `8.85E+12` turns into when it is formatted as a number again.
  const lostDigits = /^[1-9]\d{4,6}0{7}$/.test(code) && !hasGtinCheckDigit(code);
  return lostDigits ? row.remark('partial', 'shortened_code', 'barcode') : code || undefined;
}

/** Makes the function that reads rows in order, since a variant leans on the row of its parent. */
function itemReader(source: Source) {
  const taxRateOf = taxRateReader(source);
  const namesakes = new Map<string, number>();
  for (const name of source.cellsOf('name').map(textOf)) {
    namesakes.set(name, (namesakes.get(name) ?? 0) + 1);
  }
  // Square has no column for it: an item whose stock it does not count has no quantity.
  const blankIsUntracked = /^current quantity ./i.test(source.titleOf('qty') ?? '');
  const parents = new Map<string, ItemValues>();

  return (row: RowReader): ItemValues => {
    const [handle, options] = [row.shown('handle'), optionsOf(row)];
    const ownName = row.text('name', MAX_NAME);
    const parent = !ownName && (handle || options) ? parents.get(handle) : undefined;
    const inUse = row.inUse();
    const hasNoStock = isService(row.shown('itemType')) || (blankIsUntracked && !row.shown('qty'));
    const shared = {
      name: ownName ?? parent?.name,
      category: row.text('category') ?? parent?.category,
      supplier: row.text('supplier') ?? parent?.supplier,
      unit: row.text('unit', 30) ?? parent?.unit,
      taxRate: row.shown('taxRate') ? taxRateOf(row) : parent?.taxRate,
      tracked: row.flag('tracked') ?? (hasNoStock ? false : parent?.tracked),
      archived: row.flag('archived') ?? (inUse === undefined ? parent?.archived : !inUse),
    };
    if (ownName) parents.set(handle, shared);

    const isVariant = options && !(isPlaceholder(options) && namesakes.get(ownName ?? '') === 1);
    const own = {
      name:
        shared.name && isVariant
          ? row.text('name', MAX_NAME, `${shared.name} - ${options}`)
          : shared.name,
      sku: row.code('sku', 100),
      barcode: barcodeOf(row),
      cost: row.number('cost', COST_PLACES),
      qty: row.number('qty', QUANTITY_PLACES, { ifNegative: 'negative_stock' }),
      reorderLevel: isOff(row.shown('reorderLevel'))
        ? null
        : row.number('reorderLevel', QUANTITY_PLACES),
      targetLevel: unlessZero(row.number('targetLevel', QUANTITY_PLACES)),
      packSize: unlessZero(row.number('packSize', QUANTITY_PLACES)),
      leadTimeDays: Number(row.number('leadTimeDays', 0, { max: '365' })) || undefined,
      isRaw: row.flag('isRaw'),
    };
    return Object.assign(priceOf(row), shared, own);
  };
}

function keepBarcodesWithFirstOwners(rows: MatchedRow<ItemValues>[], records: StoredRecord[]) {
  const owners = new Map<string, { id: string; name?: string }>();
  for (const record of records) if (record.barcode) owners.set(barcodeKey(record.barcode), record);

  for (const { id, reader, values } of rows) {
    if (!values.barcode || reader.refused) continue;
    const key = barcodeKey(values.barcode);
    const owner = owners.get(key) ?? { id, name: values.name ?? values.sku };
    owners.set(key, owner);
    if (owner.id === id) continue;
    reader.remark('partial', 'barcode_taken', 'barcode', { name: owner.name ?? '' });
    values.barcode = undefined;
  }
}

export const itemRules = (source: Source, { records }: Surroundings): RowRules<ItemValues> => ({
  read: itemReader(source),
  identify: ({ name, sku, barcode }) => ({
    code: nameKey(sku),
    name: nameKey(name),
    mark: barcode ? barcodeKey(barcode) : undefined,
  }),
  fileIdOf: (row) => (row.shown('handle') ? `${row.shown('handle')} ${optionsOf(row)}` : undefined),
  check(rows) {
    refuseRepeats(rows, ({ sku }) => nameKey(sku), 'repeated_sku', 'sku');
    for (const { reader, values, isNew } of rows) {
      if (!isNew || reader.refused) continue;
      if (!values.name) reader.remark('refused', 'no_name', 'name');
      else if (!values.price && !values.priceAtTill) {
        reader.remark('refused', source.titleOf('price') ? 'no_price' : 'no_price_column', 'price');
      }
    }
    keepBarcodesWithFirstOwners(rows, records);
  },
});
