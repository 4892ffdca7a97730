import { bulkStore, durableStore, onOtherTabStore } from '@/platform/device-stores';
import { withTabLock } from '@/platform/tabs';
import { isOnline } from '../connection';
import { clientFor, useSessions } from '../sessions';
import { cataloguePrefix } from './shelf';
import { keysUnder } from './storage';
import { usualTiming } from './surroundings';
import { createTill, type Till } from './till';

/** Those signed in to a business on this device, the active one first. */
export const membersOnDevice = (
  businessId: string,
  { profiles, activeUserId } = useSessions.getState(),
) =>
  Object.values(profiles)
    .flatMap(({ business, member }) => (business?.id === businessId && member) || [])
    .sort((a, b) => Number(b.userId === activeUserId) - Number(a.userId === activeUserId));

const tills = new Map<string, Till>();

/** This device's till for a business. Its sellers share it. */
export function tillOf(businessId: string): Till {
  const till =
    tills.get(businessId) ??
    createTill({
      businessId,
      durable: durableStore,
      bulk: bulkStore,
      members: () => membersOnDevice(businessId),
      clientFor,
      isOnline,
      exclusively: withTabLock,
      timing: usualTiming,
    });
  tills.set(businessId, till);
  return till;
}

onOtherTabStore(() => tills.forEach((till) => void till.reread()));

// A business's items and customers leave the device with its last member. Its queue stays.
useSessions.subscribe((sessions) => {
  for (const businessId of tills.keys()) {
    const stays = Object.values(sessions.profiles).some(({ businesses }) =>
      businesses.some(({ id }) => id === businessId),
    );
    if (stays) continue;
    tills.delete(businessId);
    void keysUnder(bulkStore, cataloguePrefix(businessId)).then((keys) =>
      bulkStore.multiRemove(keys),
    );
  }
});
