/** A change to a whole catalogue goes in steps, and can outlast the usual timeout. */
export const BULK_TIMEOUT_MS = 300_000;
