import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { MEGABYTE } from '@erp/core/schemas/imports';
import multer, { MulterError } from 'multer';
import { invalid, tooLarge } from '../failure';
import type { Exchange } from './route';

/** Takes a call's multipart `file` to disk, so that uploads cost no memory, and removes it after. */
export async function withUpload<Result>(
  { request, response }: Exchange,
  { megabytes }: { megabytes: number },
  use: (path: string) => Promise<Result>,
) {
  const noFile = () => invalid('file', 'no_file', 'Send one file, as the multipart field "file"');
  const dest = await mkdtemp(join(tmpdir(), 'upload-'));
  const receive = multer({ dest, limits: { fileSize: megabytes * MEGABYTE + 1, fields: 1 } });
  try {
    await promisify(receive.single('file'))(request, response).catch((error: Error) => {
      if ('syscall' in error) throw error;
      if (!(error instanceof MulterError) || error.code !== 'LIMIT_FILE_SIZE') throw noFile();
      const message = `The file is larger than ${megabytes} MB`;
      throw tooLarge('file_too_large', message, { field: 'file', details: { megabytes } });
    });
    // An option that was ignored here, such as `dryRun`, would do harm.
    const stray = Object.keys((request.body ?? {}) as object).find((field) => field !== 'id');
    if (stray) throw invalid(stray, 'invalid_input', 'Unknown field: options go in the query');
    if (!request.file) throw noFile();
    return await use(request.file.path);
  } finally {
    await rm(dest, { recursive: true, force: true });
  }
}
