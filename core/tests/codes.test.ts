import { expect, test } from 'vitest';
import { barcodeKey } from '../rules/barcodes';
import { readSaleReference, saleReference } from '../rules/sales';

test('a valid GTIN matches in all its lengths, and any other code exactly', () => {
  expect(
    new Set(['04963406', '049000006346', '0049000006346', '00049000006346'].map(barcodeKey)),
  ).toEqual(new Set(['00049000006346']));
  expect(barcodeKey('48512343')).toBe('00000048512343');
  expect(['123', '0123', '049000006347'].map(barcodeKey)).toEqual(['123', '0123', '049000006347']);
});

test("a receipt's code is found however it is typed", () => {
  expect(saleReference('00000000-0000-4000-8000-0000443214df')).toBe('0123456Z');
  expect(readSaleReference('ol23-٤56z ')).toBe('0123456Z');
});
