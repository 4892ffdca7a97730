import { hash } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { matchRows } from '../rules/imports/matching';

const match = (rows, records) => matchRows(rows, records, (text) => hash('md5', text));
const found = (rows, records) => match(rows, records).map(({ id, isNew }) => (isNew ? 'new' : id));

/** The items that a first import of the rows makes, with a made-up code where a row has none. */
const imported = (rows) =>
  match(rows, []).map(({ id }, index) => ({
    id,
    name: rows[index].name,
    code: rows[index].code ?? id,
  }));

test('a code finds its record whatever the name, and a new code makes a new record', () => {
  const records = [{ id: 'a', code: 't1', name: 'tea' }];
  expect(found([{ code: 't1', name: 'green tea' }], records)).toEqual(['a']);
  expect(found([{ code: 't2', name: 'tea' }], records)).toEqual(['new']);
});

test('a row without a code never takes the record that a later row names by code', () => {
  const rows = [{ name: 'tea' }, { code: 't1', name: 'tea' }];
  expect(found(rows, [{ id: 'a', code: 't1', name: 'tea' }])).toEqual(['new', 'a']);
});

test('the file’s own id follows a record through a new name and a first code', () => {
  const [scone] = imported([{ fileId: 'KX7', name: 'scone' }]);
  expect(found([{ fileId: 'KX7', name: 'fruit scone', code: 's1' }], [scone])).toEqual([scone.id]);
});

test('another list that also counts from 1 overwrites nothing', () => {
  const numbered = (...names) => names.map((name, index) => ({ fileId: `${index + 1}`, name }));
  const drinks = imported(numbered('tea', 'milk'));
  expect(found(numbered('bun', 'cake'), drinks)).toEqual(['new', 'new']);
  expect(found(numbered('tea', 'whole milk'), drinks)).toEqual(drinks.map(({ id }) => id));
});

test('namesakes keep to their barcodes when the file is sorted anew', () => {
  const records = ['1', '2'].map((mark) => ({ id: mark, code: mark, name: 'cola', mark }));
  expect(
    found(
      [
        { name: 'cola', mark: '2' },
        { name: 'cola', mark: '1' },
      ],
      records,
    ),
  ).toEqual(['2', '1']);
});

test('after any part of a file is in, each row finds the record that it made or would make', () => {
  const sometimes = (...values) => fc.constantFrom(undefined, undefined, ...values);
  const row = fc.record({
    name: fc.constantFrom('tea', 'bun'),
    fileId: sometimes('x', 'y'),
    hasCode: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(row), fc.nat(10), (drawn, done) => {
      const rows = drawn.map((it, index) => ({
        ...it,
        code: it.hasCode ? `c${index}` : undefined,
      }));
      const records = imported(rows);
      expect(new Set(records.map(({ id }) => id)).size).toBe(rows.length);
      expect(match(rows, records.slice(0, done).reverse())).toEqual(
        records.map(({ id }, index) => ({ id, isNew: index >= done })),
      );
    }),
    { seed: 9 },
  );
});
