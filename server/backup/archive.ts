import fs from 'node:fs';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { z } from 'zod';
import { syncPath } from '../disk';
import { OperatorError } from '../operator-error';

// A backup is gzipped lines of JSON: a header, runs of rows, the sequences, and an end mark.
export const FORMAT = 1;

const header = z.object({ format: z.int(), migrations: z.int() });
const entry = z.union([
  // Rows are in PostgreSQL's text form of a record, which keeps every type exact.
  z.object({ table: z.string(), rows: z.array(z.string()) }),
  z.object({ sequence: z.string(), value: z.string() }),
  z.object({ end: z.literal(true) }),
  header,
]);
export type Entry = z.output<typeof entry>;

/** The file takes its name only once it is whole and on the disk. */
export async function writeArchive(file: string, entries: AsyncIterable<Entry>) {
  const draft = `${file}.partial`;
  fs.mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  try {
    await pipeline(
      async function* () {
        for await (const each of entries) yield `${JSON.stringify(each)}\n`;
      },
      createGzip({ level: 3 }),
      fs.createWriteStream(draft, { mode: 0o600, flush: true }),
    );
    fs.renameSync(draft, file);
    syncPath(dirname(file));
  } finally {
    fs.rmSync(draft, { force: true });
  }
}

async function* linesOf(file: string) {
  const text = createGunzip({ chunkSize: 1 << 20 }).setEncoding('utf8');
  pipeline(fs.createReadStream(file), text).catch(() => {}); // A failure also ends the loop below.
  let unfinished = '';
  for await (const piece of text as AsyncIterable<string>) {
    const lines = piece.split('\n');
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop() ?? '';
    yield* lines;
  }
}

const damaged = (file: string) =>
  new OperatorError(`${file} is damaged, or is not a backup of Cloud Retail ERP.`);

export async function* readArchive(file: string) {
  if (!fs.existsSync(file)) throw new OperatorError(`There is no file ${file}.`);
  fs.accessSync(file, fs.constants.R_OK);
  let last: Entry | undefined;
  try {
    for await (const line of linesOf(file)) yield (last = entry.parse(JSON.parse(line)));
  } catch {
    throw damaged(file);
  }
  if (!last || !('end' in last)) throw damaged(file);
}

export async function readHeader(file: string) {
  for await (const first of readArchive(file)) if ('format' in first) return first;
  throw damaged(file);
}
