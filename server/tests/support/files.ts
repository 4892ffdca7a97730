import sharp from 'sharp';
import writeXlsxFile from 'write-excel-file/node';

/** The body of an upload. */
export function fileOf(content, name = 'file') {
  const form = new FormData();
  form.set('file', new Blob([content]), name);
  return form;
}

export const workbook = (rowsOrSheets) => writeXlsxFile(rowsOrSheets).toBuffer();

export const picture = (width = 40, height = 30, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });

/** Imports a file, given as its bytes or its lines. */
export const bring = (client, kind, content, query = {}) =>
  client.post(
    `/${kind}/import?${new URLSearchParams(query)}`,
    fileOf(Array.isArray(content) ? content.join('\n') : content),
  );
