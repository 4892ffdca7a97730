import { dec } from '@erp/core/money';
import { serialDay } from '@erp/core/rules/imports/dates';
import { textOf, type Cell } from '@erp/core/rules/imports/table';
import { elementsOf } from './xml';

export type ShowNumber = (stored: string) => Cell;

const LAST_SERIAL_DAY = 2_900_000;
const builtInFormats: Record<string, string> = {
  ...{ 9: '0%', 10: '0%' },
  ...{ 14: 'ymd', 15: 'ymd', 16: 'ymd', 17: 'ymd', 22: 'ymd' },
};

export const asNumber: ShowNumber = (stored) => ({ stored });

/** Only the formats that change what a number means: a date, a percentage, or a padded code. */
function showerOf(format: string, dayZero?: string): ShowNumber {
  const pattern = format.replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, '');
  if (/^00+$/.test(pattern)) return (stored) => textOf({ stored }).padStart(pattern.length, '0');
  if (pattern.includes('%')) return (stored) => `${dec(textOf({ stored })).times(100).toFixed()}%`;
  if (!/[dy]/i.test(pattern) || /[#0]/.test(pattern.replace(/s\.0+/, ''))) return asNumber;
  return (stored) =>
    Math.abs(+stored) < LAST_SERIAL_DAY ? serialDay(+stored, dayZero) : { stored };
}

/** How each of a workbook's cell styles shows a number. */
export function readFormats(styles: Uint8Array | undefined, countsFrom1904: boolean) {
  const custom = new Map(
    elementsOf(styles, 'numFmts', 'numFmt').map((it) => [it.numFmtId, it.formatCode]),
  );
  return elementsOf(styles, 'cellXfs', 'xf').map(({ numFmtId = '0' }) =>
    showerOf(
      (custom.get(numFmtId) ?? builtInFormats[numFmtId] ?? '').slice(0, 255),
      countsFrom1904 ? '1904-01-01' : undefined,
    ),
  );
}
