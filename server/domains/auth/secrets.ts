import { createHmac, hash, randomBytes, randomInt } from 'node:crypto';

export const newSecret = () => randomBytes(32).toString('base64url');
export const hashSecret = (secret: string) => hash('sha256', secret, 'base64url');
export const deriveSecret = (salt: string, from: string) =>
  createHmac('sha256', salt).update(from).digest('base64url');

export const randomSignInCode = () => String(randomInt(1_000_000)).padStart(6, '0');
