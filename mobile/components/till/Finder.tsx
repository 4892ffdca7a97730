import { westernDigits } from '@erp/core/rules/typed-text';
import type { CatalogueItem } from '@erp/core/schemas/catalogue';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/constants/tokens';
import { useText } from '@/i18n';
import { tillText } from '@/i18n/till';
import { useKeys } from '@/platform/keys';
import { Column, Inline, SearchBox } from '../ui';
import { createItem } from './NewItem';
import { SearchResults } from './SearchResults';
import type { Selling } from './useSelling';
import { useItems } from './useTill';
import { useTypeInto } from './useTypeInto';

const SHOWN = 50;

/** Enter takes such a text as a whole code, never as part of another item's. */
const looksLikeCode = (text: string) => /^\S*\d\S*$/.test(westernDigits(text));

interface FinderProps {
  selling: Selling;
  branchId: string;
  /** Whether keys are the till's: it is in view, and nothing covers it. */
  listening: boolean;
  onSearching: (searching: boolean) => void;
  beside: ReactNode;
  /** Shown until something is typed. */
  children: ReactNode;
}

/** The search box, which takes names and codes alike, and its results. */
export function Finder({
  selling,
  branchId,
  listening,
  onSearching,
  beside,
  children,
}: FinderProps) {
  const t = useText(tillText);
  const items = useItems();
  const [typed, setTyped] = useState('');
  const [moved, setMoved] = useState<number>();
  const query = typed.trim();
  const found = useMemo(() => (query ? items.search(query, SHOWN) : []), [items, query]);
  const marked = moved ?? (looksLikeCode(query) || items.byCode(query) ? -1 : 0);

  function type(text: string) {
    setTyped(text);
    setMoved(undefined);
    onSearching(text.trim() !== '');
  }

  function add(item?: CatalogueItem) {
    if (!item) return;
    type('');
    selling.add(item);
  }

  function submit(text: string) {
    // A scanner's Enter can come before its last keys have been drawn.
    if (text === query && marked >= 0 && found[marked]) return add(found[marked]);
    if (!text || (/\s/.test(text) && !items.byCode(text))) return;
    type('');
    selling.scan(text);
  }

  useKeys(({ key }) => {
    if (!listening || !query) return false;
    if (key === 'Escape') type('');
    else if (key === 'ArrowDown') setMoved(Math.min(marked + 1, found.length - 1));
    else if (key === 'ArrowUp') setMoved(Math.max(marked - 1, 0));
    else return false;
    return true;
  });

  return (
    <>
      <Inline style={styles.bar}>
        <Column grow>
          <SearchBox
            ref={useTypeInto(listening)}
            label={t('findItem')}
            value={typed}
            onChangeText={type}
            blurOnSubmit={false}
            onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text.trim())}
          />
        </Column>
        {beside}
      </Inline>
      <View style={styles.rest}>
        <View aria-hidden={query !== ''} style={styles.rest}>
          {children}
        </View>
        {query !== '' && (
          <View style={styles.results}>
            <SearchResults
              found={found}
              marked={marked}
              branchId={branchId}
              onAdd={add}
              onCreate={() =>
                createItem(
                  /^\d+$/.test(westernDigits(query)) ? { barcode: query } : { name: query },
                ).then(add)
              }
            />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  rest: { flexGrow: 1, flexShrink: 1 },
  results: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.page },
});
