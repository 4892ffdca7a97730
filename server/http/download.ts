import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';

export interface Download {
  name: string;
  content: Iterable<Uint8Array> | AsyncIterable<Uint8Array | string>;
}

/** Sends a file no faster than the caller takes it, and stops making it if the caller leaves. */
export async function sendDownload(response: Response, { name, content }: Download) {
  await pipeline(content, response.attachment(name)).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}
