import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importLimits, importQueryFor } from '@erp/core/schemas/imports';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { afterAll, describe, expect, test } from 'vitest';
import { planFile } from '../domains/imports/plan-file';
import { picture, workbook } from './support/files';

// How files are read. What is then done with their rows is in imports.test.ts.

const folder = mkdtempSync(join(tmpdir(), 'import-test-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function read(content, { kind = 'items', currency = 'USD', decimals = 2, ...query } = {}) {
  const path = join(folder, randomUUID());
  writeFileSync(path, Array.isArray(content) ? content.join('\n') : content);
  const { report, steps } = await planFile({
    ...{ kind, path, query: importQueryFor(kind).parse(query), barred: {}, recordPages: [] },
    business: { id: randomUUID(), currency, decimals },
    branches: [{ id: 'harbour', name: 'Harbour' }],
    branchId: 'harbour',
  });
  const values = steps.flatMap((step) => JSON.parse(step)).map((row) => row.values);
  expect(values.length + report.refused + report.skipped).toBe(report.rows);
  const remarks = [...report.errors, ...report.notes].map(({ row, code }) => `${row} ${code}`);
  return { ...report, values, remarks: remarks.sort() };
}

const refusalOf = (content) =>
  read(content).catch(({ status, reply }) => `${status} ${reply.code}`);

async function editedWorkbook(rows, edit) {
  const files = unzipSync(await workbook(rows));
  const sheet = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...files, [sheet]: strToU8(edit(strFromU8(files[sheet]))) });
}

describe('a file as people save it reads like a clean one', () => {
  const clean = ['Name,SKU,Price,Stock', 'Café molido,007,1250.5,3', 'Piña en almíbar,A-2,4,1200'];
  const [header, first, second] = clean;
  const cells = [
    header.split(','),
    ['Café molido', '007', 1250.5, 3],
    ['Piña en almíbar', 'A-2', 4, 1200],
  ];

  test.each(
    Object.entries({
      'a byte-order mark and Windows line ends': `\ufeff${clean.join('\r\n')}\r\n`,
      'UTF-16 with tabs': iconv.encode(clean.join('\n').replaceAll(',', '\t'), 'utf16'),
      'Windows-1252': iconv.encode(clean.join('\n'), 'windows-1252'),
      'accents as a Mac stores them': clean.join('\n').normalize('NFD'),
      'a title, empty rows and a total': [
        'Stock,2026',
        '',
        header,
        first,
        ',,,',
        second,
        'Total,,,1203',
      ],
      'semicolons and decimal commas': [
        'Nombre;Código;Precio (€);Existencias',
        'Café molido;007;1.250,50 €;3',
        'Piña en almíbar;A-2;4;1.200',
      ],
      'dressed numbers and guarded codes': [
        'ITEM_NAME, sku, unitPrice, Qty',
        `Café molido, '007, "$1,250.50", 3 pcs`,
        'Piña  en almíbar, A-2, USD 4, "1,200"',
      ],
      'Arabic headers and digits': [
        'إسم الصنف,كود الصنف,سعر البيع,الكميه',
        'Café molido,007,١٢٥٠٫٥,٣',
        'Piña en almíbar,A-2,٤,١٬٢٠٠',
      ],
      'a workbook': workbook(cells),
      'a workbook with a cover sheet, and a code padded by its format': workbook([
        { sheet: 'Cover', data: [['Price list'], ['Spring']] },
        {
          sheet: 'Items',
          data: [[], cells[0], cells[1].with(1, { value: 7, format: '000' }), cells[2]],
        },
      ]),
    }),
  )('%s', async (_habit, content) => {
    expect((await read(await content)).values).toEqual([
      { name: 'Café molido', sku: '007', price: '1250.5', priceAtTill: false, qty: '3' },
      { name: 'Piña en almíbar', sku: 'A-2', price: '4', priceAtTill: false, qty: '1200' },
    ]);
  });
});

test('Arabic names among English columns survive the encoding that Excel saves them in', async () => {
  const text =
    'Name,Description,Price\nشاي أخضر,Green tea in a box of twenty,10\nقهوة عربية,Coffee,25';
  const { values, remarks } = await read(iconv.encode(text, 'windows-1256'));
  expect(values.map(({ name }) => name)).toEqual(['شاي أخضر', 'قهوة عربية']);
  expect(remarks).toEqual(['1 guessed_encoding']);
});

describe('other products’ exports', () => {
  test('Loyverse: variants lean on their parent, and the branch’s own store is read', async () => {
    const { values, remarks } = await read([
      'Handle,SKU,Name,Category,Option 1 value,Default price,Track stock,Price [Town],In stock [Town],Price [Harbour],In stock [Harbour],"Tax - ""VAT"" (7%)"',
      'pen,1,Pen,Office,Red,2.00,Y,9.00,1.000,2.50,58.000,Y',
      'pen,2,,,Blue,2.00,,9.00,1.000,,-3.000,',
      'wrap,3,Gift wrap,,,variable,N,,,,,N',
    ]);
    expect(values).toMatchObject([
      { name: 'Pen - Red', price: '2.5', qty: '58', taxRate: '7' },
      { name: 'Pen - Blue', price: '2', category: 'Office', tracked: true, taxRate: '7' },
      { name: 'Gift wrap', priceAtTill: true, tracked: false, taxRate: '0' },
    ]);
    expect(remarks).toEqual(['1 rival_column', '1 rival_column', '3 negative_stock']);
  });

  test('Square: a name takes its variation, and an item without a quantity is untracked', async () => {
    const { values } = await read([
      'Token,Item Name,Variation Name,Description,Price,Option Value 1,Current Quantity My Shop',
      'A,Scone,Regular,"Two\nlines",3.00,,5',
      'B,Latte,Regular,,4.00,Regular,',
      'C,Latte,Large,,5.00,Large,',
    ]);
    expect(values.map(({ name, tracked }) => [name, tracked])).toEqual([
      ['Scone', undefined],
      ['Latte - Regular', false],
      ['Latte - Large', false],
    ]);
  });

  test('Shopify: rows that hold only an image are skipped in plain sight', async () => {
    const { values, remarks } = await read([
      'Handle,Title,Option1 Value,Option2 Value,Variant Price,Variant Compare At Price,Image Src,Status',
      'ring,Ring,Gold,S,20,30,a.jpg,draft',
      'ring,,Gold,L,22,30,b.jpg,',
      'ring,,,,,,c.jpg,',
      'pin,Pin,Default Title,,5,,d.jpg,active',
    ]);
    expect(values.map(({ name, price, archived }) => [name, price, archived])).toEqual([
      ['Ring - Gold / S', '20', true],
      ['Ring - Gold / L', '22', true],
      ['Pin', '5', false],
    ]);
    expect(remarks).toEqual(['4 nothing_to_import']);
  });

  test('Odoo: a service is untracked, and a tax is read from its name', async () => {
    const { values } = await read([
      'Nombre,Precio de venta,Tipo de producto,Impuestos cliente',
      'Afinación,60,Servicio,IVA 21% (Servicios)',
    ]);
    expect(values).toMatchObject([{ tracked: false, taxRate: '21' }]);
  });
});

describe('nothing is guessed', () => {
  test('a number that reads two ways is refused until the decimal sign is chosen', async () => {
    const file = ['Name;Price', 'Rice;15.000'];
    expect((await read(file)).errors).toMatchObject([
      {
        row: 2,
        column: 'Price',
        message: expect.stringContaining('"15.000" could mark thousands'),
      },
    ]);
    expect((await read(file, { decimalSign: ',' })).values[0].price).toBe('15000');
    expect((await read(file, { currency: 'KWD', decimals: 3 })).values[0].price).toBe('15');
  });

  test('a column that mixes both signs settles nothing', async () => {
    const { remarks } = await read(['Name;Price', 'A;1,5', 'B;2.5', 'C;1,250']);
    expect(remarks).toEqual(['4 two_way_number']);
  });

  test('a date that reads two ways follows its column, or is refused', async () => {
    const dueDates = async (dates, query) => {
      const lines = ['Name;Due date', ...dates.map((date) => `Cafe;${date}`)];
      const { values, remarks } = await read(lines, { kind: 'customers', ...query });
      return [...values.map(({ dueDate }) => dueDate), ...remarks];
    };
    expect(await dueDates(['03/04/2027', '25/04/2027'])).toEqual(['2027-04-03', '2027-04-25']);
    expect(await dueDates(['3/4/27', '4/25/27 9:30 AM'])).toEqual(['2027-03-04', '2027-04-25']);
    expect(await dueDates(['4 de marzo de 2027', '4-Mar-27'])).toEqual([
      '2027-03-04',
      '2027-03-04',
    ]);
    expect(await dueDates(['03/04/2027', '31/02/2027'])).toEqual([
      '2 two_way_date',
      '3 not_a_date',
    ]);
    expect(await dueDates(['46450'])).toEqual(['2027-03-04']);
    expect(await dueDates(['03/04/2027'], { dateOrder: 'month_first' })).toEqual(['2027-03-04']);
  });

  test('each faulty row is named, and the others come in', async () => {
    const { values, remarks } = await read([
      'Name,SKU,Price,Barcode,VAT',
      'Tea,T,2,036000291452',
      'Twin,t,2',
      'Same label,S,2,0036000291452',
      'Mangled,M,2,8.85E+12',
      ',N,2',
      'Free,F,',
      'Eggs,E,2 dozen',
      'Refund,R,-5',
      'Broken,B,#REF!',
      'Taxed,X,2,,0.15',
      'Slipped,L,2,5,,,7',
      `${'Long '.repeat(70)},G,2`,
    ]);
    expect(values.map(({ name, barcode }) => [name, barcode])).toEqual([
      ['Tea', '036000291452'],
      ['Same label', undefined],
      ['Mangled', undefined],
    ]);
    expect(remarks.join(', ')).toBe(
      '10 sheet_error, 11 two_way_rate, 12 extra_cells, 13 too_long, 3 repeated_sku, ' +
        '4 barcode_taken, 5 shortened_code, 6 no_name, 7 no_price, 8 not_a_number, 9 out_of_range',
    );
  });

  test('a workbook’s cell is read as the sheet shows it', async () => {
    const file = await editedWorkbook(
      [
        ['Name', 'Price', 'Cost', 'Barcode', 'Tax'],
        ['Tea', 0.1 + 0.2, 1.125, 8850106095057, { value: 0.075, format: '0.0%' }],
        ['Lookup', 1, 999],
        ['Dated', { value: new Date('2027-05-01'), format: 'd-mmm' }],
      ],
      (xml) => xml.replace(/<c r="C3"[^>]*><v>999/, '<c r="C3" t="e"><v>#N/A'),
    );
    const { values, remarks } = await read(file);
    expect(values).toMatchObject([
      { price: '0.3', cost: '1.125', barcode: '8850106095057', taxRate: '7.5' },
    ]);
    expect(remarks).toEqual(['3 sheet_error', '4 not_a_number']);
  });

  test('unknown headers wait for a mapping, and a file needs no header', async () => {
    const file = ['Bezeichnung;Betrag', 'Tee;2,5'];
    expect(await refusalOf(file)).toBe('400 no_name_column');
    expect(await read(file, { dryRun: true })).toMatchObject({
      remarks: ['1 no_name_column'],
      layout: { columns: [{ title: 'Bezeichnung', example: 'Tee' }, { title: 'Betrag' }] },
    });
    const tea = [{ name: 'Tee', price: '2.5' }];
    expect((await read(file, { mapping: 'name:0,price:1' })).values).toMatchObject(tea);
    expect((await read(file[1], { mapping: 'name:0,price:1', headerRow: 0 })).values).toMatchObject(
      tea,
    );
  });
});

test('a file that is no table, or is past a limit, is refused as a whole', async () => {
  const book = await workbook([['Name'], ['Tea']]);
  expect(await refusalOf(await picture().png().toBuffer())).toBe('400 not_a_table');
  expect(await refusalOf(book.subarray(0, 900))).toBe('400 not_a_table');
  expect(await refusalOf(zipSync({ 'word/document.xml': strToU8('<a/>') }))).toBe(
    '400 not_a_table',
  );
  expect(await refusalOf('')).toBe('400 no_rows');
  expect(await refusalOf('Name,Price\n')).toBe('400 no_rows');
  expect(await refusalOf(['Name,Price', '"Tea,2', 'Milk,3'])).toBe('400 stray_quote');
  expect(await refusalOf(`Name${'\nTea'.repeat(importLimits.rows + 1)}`)).toBe(
    '413 table_too_large',
  );
  expect(await refusalOf(`Name${',x'.repeat(importLimits.columns)}\nTea`)).toBe(
    '413 table_too_large',
  );

  const swollen = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(2 ** 21) }));
  swollen.writeUInt32LE(2 ** 30, swollen.indexOf('PK\x01\x02') + 24);
  expect(await refusalOf(swollen)).toBe('413 table_too_large');
});
