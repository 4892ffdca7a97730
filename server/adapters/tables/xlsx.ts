import { posix } from 'node:path';
import type { Cell, TableRow } from '@erp/core/rules/imports/table';
import { importLimits, MEGABYTE } from '@erp/core/schemas/imports';
import { unzipSync } from 'fflate';
import { notATable, tableTooLarge } from './file-fault';
import { rowCollector, type Sheet } from './sheet';
import { asNumber, readFormats, type ShowNumber } from './xlsx-formats';
import { elementsOf, walkXml } from './xml';

// read-excel-file is not used here: it gives an error cell as a blank, 15% as 0.15 and 00123 as
// 123, and it cannot stop at a limit.

const NUMBER = /^-?(\d{1,40}\.?\d{0,40}|\.\d{1,40})(e[+-]?\d{1,3})?$/i;

function unpack(bytes: Buffer) {
  let size = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      size += originalSize;
      if (size > importLimits.unpackedMegabytes * MEGABYTE) throw tableTooLarge();
      return true;
    },
  });
}

/** Joins the runs of a text, without the pronunciation that Japanese sheets keep beside it. */
function textRuns() {
  const runs: string[] = [];
  return {
    close(tag: string, text: string) {
      if (tag === 't') runs.push(text);
      if (tag === 'rPh') runs.pop();
    },
    take: () =>
      runs
        .splice(0)
        .join('')
        .replace(/_x([\dA-F]{4})_/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16))),
  };
}

function readSharedTexts(xml?: Uint8Array) {
  const texts: string[] = [];
  const runs = textRuns();
  walkXml(xml, {
    close(tag, text) {
      if (tag !== 'si') runs.close(tag, text);
      else if (texts.push(runs.take()) > importLimits.cells) throw tableTooLarge();
    },
  });
  return texts;
}

const columnOf = (address: string) =>
  [...address.replace(/\d+$/, '').slice(0, 3)].reduce(
    (n, it) => n * 26 + it.charCodeAt(0) - 64,
    0,
  ) - 1;

interface Shared {
  texts: string[];
  formats: ShowNumber[];
}

function readRows(xml: Uint8Array | undefined, shared: Shared, extent: 'top' | 'whole') {
  const { rows, add, isFull } = rowCollector(extent);
  const runs = textRuns();
  let cells: TableRow['cells'] = [];
  let row = 0;
  let cell = { column: -1, type: '', style: 0, value: '' };

  function content({ type, style, value } = cell): Cell | undefined {
    if (type === 'inlineStr') return runs.take();
    if (!value) return undefined;
    if (type === 's') return shared.texts[Number(value)];
    if (type === 'b') return value === '1' ? 'TRUE' : 'FALSE';
    return type === 'n' && NUMBER.test(value) ? (shared.formats[style] ?? asNumber)(value) : value;
  }

  walkXml(xml, {
    isDone: isFull,
    open(tag, attributes) {
      if (tag === 'row') {
        row = Number(attributes().r) || row + 1;
        cells = [];
        cell.column = -1;
      } else if (tag === 'c') {
        const { r: address, t: type = 'n', s: style = 0 } = attributes();
        const column = address ? columnOf(address) : cell.column + 1;
        cell = { column, type, style: Number(style), value: '' };
      }
    },
    close(tag, text) {
      if (tag === 'row') add(row, cells);
      // A formula that was never worked out must not pass for a blank.
      else if (tag === 'f' && cell.type === 'n') cell.value = '#VALUE!';
      else if (tag === 'v') cell.value = text || cell.value;
      else if (tag === 'c') {
        const value = content();
        if (value) cells[cell.column] = value;
      } else runs.close(tag, text);
    },
  });
  return rows;
}

export const isZip = (bytes: Buffer) => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

/** A workbook's visible sheets. */
export function openXlsx(bytes: Buffer): Sheet[] {
  const files = unpack(bytes);
  const workbook = files['xl/workbook.xml'];
  if (!workbook) throw notATable();
  const links = elementsOf(files['xl/_rels/workbook.xml.rels'], 'Relationships', 'Relationship');
  const target = (link?: (typeof links)[number]) =>
    files[posix.resolve('/xl', link?.Target ?? '').slice(1)];
  const part = (type: string) => target(links.find(({ Type }) => Type?.endsWith(`/${type}`)));

  const [{ date1904 = '' } = {}] = elementsOf(workbook, 'workbook', 'workbookPr');
  const shared = {
    texts: readSharedTexts(part('sharedStrings')),
    formats: readFormats(part('styles'), ['1', 'true'].includes(date1904)),
  };
  return elementsOf(workbook, 'sheets', 'sheet')
    .filter(({ state = 'visible' }) => state === 'visible')
    .map(({ id, name = '' }) => ({
      name,
      read: (extent) => readRows(target(links.find(({ Id }) => Id === id)), shared, extent),
    }));
}
