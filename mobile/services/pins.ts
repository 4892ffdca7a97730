import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { v4 as newSalt } from 'uuid';
import { secureStore } from '@/platform/secure-store';
import { withTabLock } from '@/platform/tabs';

export const PIN_LENGTH = 4;
const FREE_TRIES = 5;
const FIRST_WAIT_MS = 30_000;
/** A device's clock can be moved on, so waiting alone would not stop a guesser. */
const MOST_TRIES = 10;

interface StoredPin {
  salt: string;
  hash: string;
  failures: number;
  waitUntil: number;
}

type PinVerdict = { is: 'right' | 'wrong' | 'blocked' } | { is: 'resting'; seconds: number };

const keyOf = (userId: string) => `pin.${userId}`;
const read = async (userId: string) =>
  JSON.parse((await secureStore.get(keyOf(userId))) ?? 'null') as StoredPin | null;
const write = (userId: string, pin: StoredPin) =>
  secureStore.set(keyOf(userId), JSON.stringify(pin));

// No hash protects four digits for long. It lies beside the user's tokens, which are worth more.
const hashOf = (pin: string, salt: string) => bytesToHex(sha256(salt + pin));

/** A PIN belongs to one user on one device, and never leaves it. */
export const hasPin = async (userId: string) => (await read(userId)) !== null;

export function setPin(userId: string, pin: string) {
  const salt = newSalt();
  return write(userId, { salt, hash: hashOf(pin, salt), failures: 0, waitUntil: 0 });
}

export const forgetPin = (userId: string) => secureStore.remove(keyOf(userId));

function barOn({ failures, waitUntil }: StoredPin): PinVerdict | undefined {
  if (failures >= MOST_TRIES) return { is: 'blocked' };
  const seconds = Math.ceil((waitUntil - Date.now()) / 1000);
  return seconds > 0 ? { is: 'resting', seconds } : undefined;
}

export const checkPin = (userId: string, pin: string) =>
  withTabLock(keyOf(userId), async (): Promise<PinVerdict> => {
    const stored = await read(userId);
    if (!stored) return { is: 'blocked' };
    const bar = barOn(stored);
    if (bar) return bar;

    const right = hashOf(pin, stored.salt) === stored.hash;
    const failures = right ? 0 : stored.failures + 1;
    const waitUntil =
      failures < FREE_TRIES ? 0 : Date.now() + FIRST_WAIT_MS * 2 ** (failures - FREE_TRIES);
    const tried = { ...stored, failures, waitUntil };
    await write(userId, tried);
    return barOn(tried) ?? { is: right ? 'right' : 'wrong' };
  });
