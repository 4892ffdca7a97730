import { readdirSync, readFileSync } from 'node:fs';
import { loanFaults } from '@erp/core/rules/loans/faults';
import { activity } from '@erp/core/schemas/activity';
import { expect, test } from 'vitest';

function sourceOf(name) {
  const folder = new URL(`../../${name}/`, import.meta.url);
  return readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.ts') && !/^(tests|node_modules)/.test(file))
    .map((file) => readFileSync(new URL(file, folder), 'utf8'))
    .join('\n');
}

const texts = sourceOf('mobile/i18n');
const unworded = (prefix, keys) => keys.filter((key) => !texts.includes(`'${prefix}.${key}':`));

const RAISED =
  /(?<=\b(?:(?:refused|forbidden|unauthorized|tooLarge|tooMany|unavailable|problem)\(|invalid\([^,]{1,80},)\s{0,20}')\w+(?=')/g;
const wordedByStatus = [
  'invalid_input',
  'signed_out',
  'no_access',
  'request_too_large',
  'too_many_calls',
];
const neverMetInTheApp = ['bad_cursor', 'no_file'];

test('the app has a text for every error code that can reach a screen', () => {
  const codes = [
    ...(sourceOf('server') + sourceOf('core')).match(RAISED),
    ...Object.keys(loanFaults),
  ];
  expect(new Set(unworded('error', codes))).toEqual(
    new Set([...wordedByStatus, ...neverMetInTheApp]),
  );
});

test('the app has a text for every action in the activity log', () => {
  expect(unworded('did', activity.shape.action.options)).toEqual([]);
});
