import fc from 'fast-check';
import { afterEach, expect, test } from 'vitest';
import { dec } from '../money';
import { foldForSearch, readTypedNumber, setLocalDecimalSign } from '../rules/typed-text';
import { unitPrice } from '../schemas/common';

afterEach(() => setLocalDecimalSign(undefined));

test.each([
  ['12.5', '12.5'],
  ['12,5', '12.5'],
  [' 7. ', '7'],
  [',5', '0.5'],
  ['0,125', '0.125'],
  ['1.250', '1.250'],
  ['1250,500', '1250.500'],
  ['1,250.75', '1250.75'],
  ['1.250,75', '1250.75'],
  ['1.250.000', '1250000'],
  ['1\u202f250,75', '1250.75'],
  ['1’250.75', '1250.75'],
  ['12,34,567', '1234567'],
  ['١٢٫٥', '12.5'],
  ['١٬٢٥٠', '1250'],
  ['١٢،٥', '12.5'],
  ['\u200f۱۲۵', '125'],
  ['１２．５', '12.5'],
  ['−3', '-3'],
])('%s is read as %s', (typed, value) => {
  expect(readTypedNumber(typed)).toEqual({ value });
});

test.each(['', '.', '-', 'ten', '1,2,3', '1.2.3', '12 5', '1,25.5', '1e3', '0x10', 'NaN'])(
  '"%s" is no number',
  (typed) => expect(readTypedNumber(typed)).toEqual({ fault: 'not_a_number' }),
);

test('1,250 is settled by the device’s decimal sign, and never guessed without one', () => {
  expect(readTypedNumber('1,250')).toEqual({ fault: 'ambiguous_number' });
  setLocalDecimalSign('.');
  expect(['1,250', '1,25'].map((typed) => unitPrice.parse(typed))).toEqual(['1250', '1.25']);
  setLocalDecimalSign(',');
  expect(['1,250', '1,250.5'].map((typed) => unitPrice.parse(typed))).toEqual(['1.25', '1250.5']);
});

test('a stored figure in a field keeps its value on a device with a decimal comma', () => {
  setLocalDecimalSign(',');
  expect(unitPrice.parse('1.250')).toBe('1.25');
});

test('an amount is read back from the way any locale writes it', () => {
  const locales = fc.constantFrom('en-US', 'en-IN', 'de', 'de-CH', 'fr', 'es', 'ar-EG', 'fa');
  fc.assert(
    fc.property(locales, fc.nat(), (locale, cents) => {
      const amount = dec(cents).div(100).toFixed(2);
      const typed = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 }).format(amount);
      expect(readTypedNumber(typed)).toEqual({ value: amount });
    }),
    { seed: 9 },
  );
});

test.each([
  ['Café CRÈME', 'cafe creme'],
  ['Weißbrot', 'weissbrot'],
  ['Smørrebrød', 'smorrebrod'],
  ['İÇLİ', 'ıçlı'],
  ['Baker’s', "baker's"],
  ['أَحْمَد', 'احمد'],
  ['إبرة', 'ابره'],
  ['مستشفى', 'مستشفي'],
  ['\u200fشـــاي ١٢', 'شاي 12'],
])('a search finds %s as %s', (stored, typed) => {
  expect(foldForSearch(stored)).toBe(foldForSearch(typed));
});
