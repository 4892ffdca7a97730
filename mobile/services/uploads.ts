/** Files take longer than the 15 seconds of other calls. */
export const FILE_TIMEOUT_MS = 10 * 60_000;

/** A browser gives the file itself. A phone gives its address, and reads it while sending. */
export interface LocalFile {
  uri: string;
  file?: Blob;
}

export function uploadOf({ uri, file }: LocalFile) {
  const form = new FormData();
  form.append(
    'file',
    file ?? ({ uri, name: 'file', type: 'application/octet-stream' } as unknown as Blob),
  );
  return { form, timeoutMs: FILE_TIMEOUT_MS };
}
