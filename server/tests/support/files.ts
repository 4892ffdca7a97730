import sharp from 'sharp';
import writeXlsxFile, { type SheetData } from 'write-excel-file/node';

type Content = string | Uint8Array;

/** The body of an upload. */
export function fileOf(content: Content) {
  const form = new FormData();
  form.set('file', new Blob([Buffer.from(content)]), 'file');
  return form;
}

export const workbook = (rowsOrSheets: SheetData) => writeXlsxFile(rowsOrSheets).toBuffer();

export const picture = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

/** Imports a file, given as its bytes or its lines. */
export const bring = <Reply>(
  client: { post: (path: string, body: FormData) => Reply },
  kind: string,
  content: Content | string[],
  query = {},
) =>
  client.post(
    `/${kind}/import?${new URLSearchParams(query)}`,
    fileOf(Array.isArray(content) ? content.join('\n') : content),
  );
