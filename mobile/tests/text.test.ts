import { i18n } from '@/i18n';
import { commonText } from '@/i18n/common';
import { describeError } from '@/i18n/errors';
import { dotted, formatFor } from '@/i18n/format';
import { CallFailure } from '@/services/api/errors';
import { toCsv } from '@/services/csv';
import { html, htmlTable, layOutDocument } from '@/services/documents';
import { readServerAddress } from '@/services/server-address';

const dollars = formatFor({ currency: 'USD', decimals: 2, timeZone: 'America/Los_Angeles' }, 'en');

afterEach(() => i18n.changeLanguage('en'));

test('an amount keeps every digit, and shows at least those of its currency', () => {
  expect(dollars.money('9007199254740993.1')).toBe('$9,007,199,254,740,993.10');
  expect(dollars.money('-0.1234')).toBe('-$0.1234');
  expect(formatFor({ currency: 'JPY', decimals: 0, timeZone: 'UTC' }, 'en').money('1200')).toBe(
    '¥1,200',
  );
  expect(formatFor({ currency: 'KWD', decimals: 3, timeZone: 'UTC' }, 'ar').money('1.5')).toContain(
    '1.500',
  );
});

test("an instant is shown in the business's zone, and a day in none", () => {
  expect(dollars.instant('2026-03-01T03:30:00Z')).toBe('28 Feb 2026, 19:30');
  expect(dollars.day('2026-03-01')).toBe('1 Mar 2026');
  expect(dollars.month('2026-03')).toBe('March 2026');
});

test('Arabic counts take their own plural forms', () => {
  expect([1, 2, 3, 11].map((count) => commonText.in.ar('results', { count }))).toEqual([
    'نتيجة واحدة',
    'نتيجتان',
    '3 نتائج',
    '11 نتيجة',
  ]);
});

test('a Latin name leaves an Arabic line right to left', async () => {
  await i18n.changeLanguage('ar');
  expect(dotted('Main', '7 يناير')).toBe('\u200f\u2068Main\u2069 · 7 يناير');
  expect(commonText.t('removeNamed', { name: 'Tea' })).toBe('إزالة \u200f\u2068Tea\u2069');
});

test('a refusal that no area words is never shown in English to a reader of Arabic', async () => {
  const error = new CallFailure(409, { code: 'brand_new', message: 'A new rule says no' });
  expect(describeError(error)).toBe('A new rule says no');
  await i18n.changeLanguage('ar');
  expect(describeError(error)).not.toMatch(/[a-z]/i);
});

test("users' text stays text in a printed document", () => {
  const name = '<img src=x>"';
  const page = layOutDocument({
    title: name,
    business: { name },
    body: html`${htmlTable([{ label: name }], [[name]])}`,
  });
  expect(page).not.toContain('<img');
  expect(page).toContain('<bdi>&#60;img src=x&#62;&#34;</bdi>');
});

test('a formula stays text in a CSV, and a negative amount stays a number', () => {
  expect(toCsv([['=1+1', '@home', '-2+3', '-12.50', 'شاي']])).toBe(
    `\ufeff"'=1+1","'@home","'-2+3",-12.50,شاي`,
  );
});

test.each([
  ['shop.example', 'https://shop.example'],
  [' https://shop.example/api/ ', 'https://shop.example'],
  ['١٩٢.168.1.20:4000', 'http://192.168.1.20:4000'],
  ['10.0.0.1.shop.example', 'https://10.0.0.1.shop.example'],
])('the server address "%s" is read as %s', (typed, address) => {
  expect(readServerAddress(typed)).toBe(address);
});
