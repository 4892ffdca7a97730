import type { Actor } from '@erp/core/schemas/members';
import { CallFailure } from '../api/errors';
import { deliver } from './delivery';
import { QUEUE_VERSION, senderOf, type Entry, type Work } from './entries';
import { storedEntries } from './stored-entries';
import type { Surroundings } from './surroundings';
import { coalesce, within } from '../waiting';

// Sending an entry again is harmless, so posted ones are struck off together, in one disk write.
const STRUCK_OFF_TOGETHER = 25;

const notStored = () =>
  new CallFailure(507, { code: 'not_stored', message: 'The device could not store this' });

/** Holds what the till has done until the server has it. `onPosted` hears each replayed reply. */
export function createQueue(
  around: Surroundings,
  onPosted: (entry: Entry, reply: unknown) => void,
) {
  const { timing } = around;
  const { state, load, save, remove } = storedEntries(around);
  let running = false;
  let retryMs = timing.firstRetryMs;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const canBeSent = (entry: Entry) => entry.state !== 'parked' && senderOf(entry, around.members());
  const hasBacklog = () => state.getState().entries.some(canBeSent);
  const isBeingTried = ({ state, queuedAt }: Entry) =>
    state === 'trying' && Math.abs(Date.now() - Date.parse(queuedAt)) < timing.abandonedMs;

  async function sendAsAnyoneWhoMay(entry: Entry, signedOut: Set<string>) {
    for (;;) {
      const sender = senderOf(
        entry,
        around.members().filter(({ userId }) => !signedOut.has(userId)),
      );
      if (!sender) return undefined;
      const outcome = await deliver(around, { ...entry, state: 'waiting' }, sender.userId);
      if (outcome.is !== 'signedOut') return outcome;
      signedOut.add(sender.userId);
    }
  }

  async function sendInOrder() {
    await load();
    const signedOut = new Set<string>();
    const posted: string[] = [];
    for (const entry of state.getState().entries.filter(canBeSent)) {
      if (!running || isBeingTried(entry)) break;
      const outcome = await sendAsAnyoneWhoMay(entry, signedOut);
      if (outcome?.is === 'unanswered') break;
      if (outcome?.is === 'refused') {
        const { status, code, message, fields, details } = outcome.error;
        await save({
          ...entry,
          state: 'parked',
          refusal: { status, code, message, fields, details },
        });
      }
      if (outcome?.is !== 'posted') continue;
      retryMs = timing.firstRetryMs;
      if (!state.getState().flowing) state.setState({ flowing: true });
      onPosted(entry, outcome.reply);
      if (posted.push(entry.body.id) === STRUCK_OFF_TOGETHER) await remove(posted.splice(0));
    }
    await remove(posted);
  }

  const replay = coalesce(async () => {
    clearTimeout(retry);
    if (running && around.isOnline() && hasBacklog()) {
      // If the device's storage fails, the entries stay as they are for the next try.
      await around.exclusively(`replay.${around.businessId}`, sendInOrder).catch(() => {});
      state.setState({ flowing: false });
    }
    if (!running || !hasBacklog()) return;
    retry = setTimeout(() => void replay(), retryMs);
    retryMs = Math.min(retryMs * 2, timing.lastRetryMs);
  });

  /**
   * Stores the work, then gives the server a short while to take or refuse it. Unless this throws,
   * the work stands, and `onAccepted` is called before the entry can leave the device.
   */
  async function submit(
    work: Work,
    seller: Actor,
    onAccepted: (entry: Entry, reply?: unknown) => void,
  ) {
    const entry: Entry = {
      ...work,
      version: QUEUE_VERSION,
      sequence: Math.max(Date.now(), (state.getState().entries.at(-1)?.sequence ?? 0) + 1),
      queuedAt: new Date().toISOString(),
      sellerId: seller.userId,
      sellerName: seller.name,
      state: around.isOnline() && !hasBacklog() ? 'trying' : 'waiting',
    };
    await save(entry).catch(() => Promise.reject(notStored()));

    const tried = entry.state === 'trying';
    const outcome = tried
      ? await within(timing.shortWaitMs, deliver(around, entry, seller.userId))
      : undefined;
    if (outcome?.is === 'refused') {
      await remove([entry.body.id]);
      throw outcome.error;
    }
    const posted = outcome?.is === 'posted';
    onAccepted(entry, posted ? outcome.reply : undefined);
    // If this write is lost, the entry counts as abandoned and is replayed all the same.
    const written = posted
      ? remove([entry.body.id])
      : tried && save({ ...entry, state: 'waiting' });
    await Promise.allSettled([written]);
    void replay();
  }

  return {
    state,
    load,
    submit,
    replay,
    hasBacklog,
    /** Puts entries, changed or new, back in line at their own places. */
    async resend(entries: Entry[]) {
      for (const entry of entries) await save({ ...entry, state: 'waiting', refusal: undefined });
      await replay();
    },
    /** Replays until the returned function is called. */
    run() {
      running = true;
      void replay();
      return () => {
        running = false;
        clearTimeout(retry);
      };
    },
  };
}
