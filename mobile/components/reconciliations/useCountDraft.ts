import AsyncStorage from '@react-native-async-storage/async-storage';
import { v4 as newId } from 'uuid';
import { createStore, useStore, type StoreApi } from 'zustand';
import { toast } from '@/components/ui';
import { useMember } from '@/hooks';
import { countsText } from '@/i18n/reconciliations';
import type { CountDraft, TypedCount } from './count-draft';

type DraftStore = StoreApi<{ draft?: CountDraft }>;

const emptyDraft = (): CountDraft => ({ id: newId(), lines: {} });
const warnNotKept = () => void toast.error(countsText.t('notKept'));
const stores = new Map<string, DraftStore>();

function openStore(key: string) {
  const store: DraftStore = createStore(() => ({}));
  stores.set(key, store);
  void AsyncStorage.getItem(key)
    .catch(warnNotKept)
    .then((stored) => {
      store.setState({ draft: stored ? (JSON.parse(stored) as CountDraft) : emptyDraft() });
      store.subscribe(({ draft }) => {
        AsyncStorage.setItem(key, JSON.stringify(draft)).catch(warnNotKept);
      });
    });
  return store;
}

/** The member's count of a branch, which the device keeps until it is posted or discarded. */
export function useCountDraft(branchId: string) {
  const key = `count.${useMember().id}.${branchId}`;
  const store = stores.get(key) ?? openStore(key);
  return {
    /** Undefined until it has been read back. */
    draft: useStore(store).draft,
    /** Returning nothing removes the line. */
    changeLine: (itemId: string, change: (line?: TypedCount) => TypedCount | undefined) => {
      const { draft } = store.getState();
      if (!draft) return undefined;
      const { [itemId]: before, ...others } = draft.lines;
      const line = change(before);
      store.setState({
        draft: { ...draft, lines: line ? { ...draft.lines, [itemId]: line } : others },
      });
      return line;
    },
    /** Starts a new count, with whichever lines are to be kept. */
    restart: (keeps: (line: TypedCount) => boolean) => {
      const kept = Object.entries(store.getState().draft?.lines ?? {}).filter(([, line]) =>
        keeps(line),
      );
      store.setState({ draft: { id: newId(), lines: Object.fromEntries(kept) } });
    },
  };
}
