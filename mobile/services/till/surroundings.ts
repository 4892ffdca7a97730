import type { Actor } from '@erp/core/schemas/members';
import type { ApiClient } from '../api/client';
import type { DeviceStore } from './storage';

export const usualTiming = {
  /** How long a receipt waits for the server. */
  shortWaitMs: 600,
  /** How long the till waits for fresher figures before it refuses by its own. */
  freshenMs: 250,
  /** After this, an entry that is still being tried was left by an app that died. */
  abandonedMs: 5000,
  firstRetryMs: 1000,
  lastRetryMs: 15_000,
};

/** All that a till takes from its device, so that the same code runs in tests and benchmarks. */
export interface Surroundings {
  businessId: string;
  /** For the queue and the carts. */
  durable: DeviceStore;
  /** For the catalogue, which is large and can be fetched again. */
  bulk: DeviceStore;
  /** Those signed in to the business on this device, the active one first. */
  members: () => Actor[];
  clientFor: (userId: string) => ApiClient;
  isOnline: () => boolean;
  /** Runs a job while no other browser tab runs one of the same name. */
  exclusively: <Result>(name: string, job: () => Promise<Result>) => Promise<Result>;
  timing: typeof usualTiming;
}
