import fs from 'node:fs';
import { createRequire } from 'node:module';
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
  const replaced = `${destination}.replaced-${Date.now()}`;
  if (fs.existsSync(destination)) fs.renameSync(destination, replaced);
  fs.renameSync(draft, destination);
  syncPath(dirname(destination));
  fs.rmSync(replaced, { recursive: true, force: true });
}

const locks = createRequire(import.meta.url)('fs-native-extensions') as {
  tryLock(descriptor: number): boolean;
  waitForLock(descriptor: number): Promise<void>;
};

/** Takes the operating system's lock, which ends with the process. Returns how to release it. */
export function tryLock(file: string) {
  const descriptor = fs.openSync(file, 'a+');
  const release = () => fs.closeSync(descriptor);
  if (locks.tryLock(descriptor)) return release;
  release();
}

export async function waitForLock(file: string) {
  const descriptor = fs.openSync(file, 'a+');
  await locks.waitForLock(descriptor);
  return () => fs.closeSync(descriptor);
}
