import fs from 'node:fs';
import { dirname, join } from 'node:path';

/** Waits until a file, or a folder's list of names, is on the disk. */
export function syncPath(path: string) {
  const isFolder = fs.statSync(path).isDirectory();
  if (isFolder && process.platform === 'win32') return;
  const descriptor = fs.openSync(path, isFolder ? 'r' : 'r+');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

/** Moves a finished folder into place, so that a power cut leaves all of it there or none. */
export function publishFolder(draft: string, destination: string) {
  for (const name of fs.readdirSync(draft, { recursive: true, encoding: 'utf8' })) {
    syncPath(join(draft, name));
  }
  syncPath(draft);
  fs.renameSync(draft, destination);
  syncPath(dirname(destination));
}
