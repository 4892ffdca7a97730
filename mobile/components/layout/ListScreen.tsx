import type { RequestOf } from '@erp/core/api/endpoint';
import { FlashList } from '@shopify/flash-list';
import { router, type Href } from 'expo-router';
import { Fragment, isValidElement, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';
import { space } from '@/constants/tokens';
import {
  isSearchable,
  useCan,
  useSettled,
  usePages,
  useWide,
  type Guard,
  type ListEndpoint,
  type RowOf,
} from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { dismissOnDrag } from '@/platform/keyboard';
import type { AnyRequest } from '@/services/api/client';
import {
  Chips,
  Column,
  Empty,
  IconButton,
  Loaded,
  Loading,
  Row,
  Rows,
  SearchBox,
  Text,
  usableData,
  type Action,
  type EmptyProps,
  type RowProps,
} from '../ui';
import { Panes } from './Panes';
import { Screen, usePullToRefresh, type ScreenProps } from './Screen';

interface ListFilter<E extends ListEndpoint> {
  label: string;
  query?: Partial<z.input<NonNullable<E['query']>>>;
  /** Said when the filter finds nothing. */
  empty?: EmptyProps;
}

interface ListScreenProps<E extends ListEndpoint> extends Omit<
  ScreenProps,
  'children' | 'scroll' | 'onRefresh'
> {
  endpoint: E;
  request?: RequestOf<E>;
  /** The props of a `Row`, or an element of the area's own. */
  row: (record: RowOf<E>) => RowProps | ReactElement;
  /** The search box shows if the endpoint takes `q`. */
  searchLabel?: string;
  /** Chips, of which one is chosen. */
  filters?: ListFilter<E>[];
  initialFilter?: number;
  create?: { label: string; access?: Guard } & ({ href: Href } | { onPress: Action });
  empty?: EmptyProps;
  /** Header buttons that act on the rows as they are searched and filtered, such as an export. */
  listActions?: (shown: RequestOf<E>) => ReactNode;
  /** Above the rows; it scrolls with them. */
  header?: ReactNode;
  /** On a wide window, the screen shown beside the list in place of following a row's `href`. */
  pane?: (record: RowOf<E>) => ReactNode;
}

const idOf = (record: unknown) => (record as { id?: string } | undefined)?.id;
const Gap = () => <View style={styles.gap} />;

export function ListScreen<E extends ListEndpoint>(props: ListScreenProps<E>) {
  const { endpoint, row, filters, create, empty, pane, access = endpoint } = props;
  const t = useText(commonText);
  const can = useCan();
  const split = useWide() && Boolean(pane);
  const [typed, setTyped] = useState('');
  const [filterIndex, setFilterIndex] = useState(props.initialFilter ?? 0);
  const [chosen, choose] = useState<RowOf<E>>();

  const q = useSettled(typed.trim()) || undefined;
  const filter = filters?.[filterIndex];
  const { params, query } = (props.request ?? {}) as AnyRequest;
  const shown = { params, query: { q, ...query, ...filter?.query } };
  const list = usePages(endpoint, shown, { enabled: can(access), keepPrevious: true });
  const records = usableData(list) ?? [];
  const pull = usePullToRefresh(list.refetch);

  const creation = create && {
    onPress: () => 'href' in create && router.push(create.href),
    ...create,
    icon: 'plus' as const,
  };
  const narrowed = Boolean(q) || filterIndex > 0;
  const untouched = list.data?.length === 0 && !narrowed;
  const whenEmpty: EmptyProps = narrowed
    ? (!q && filter?.empty) || { icon: 'magnify', title: t('noMatches'), text: t('noMatchesHelp') }
    : { title: t('nothingYet'), action: creation, ...empty, ...filter?.empty };

  function renderRecord({ item: record }: { item: RowOf<E> }) {
    const drawn = row(record);
    if (isValidElement(drawn)) return drawn;
    const inPane = split && {
      onPress: () => choose(record),
      selected: chosen !== undefined && idOf(record) === idOf(chosen),
    };
    return (
      <Rows>
        <Row {...drawn} {...inPane} />
      </Rows>
    );
  }

  return (
    <Panes
      split={split}
      onClose={() => choose(undefined)}
      detail={chosen !== undefined && <Fragment key={idOf(chosen)}>{pane?.(chosen)}</Fragment>}
    >
      <Screen
        {...props}
        access={access}
        scroll={false}
        needsConnection={list.data !== undefined && props.needsConnection !== false}
        actions={
          <>
            {props.actions}
            {records.length > 0 && props.listActions?.(shown as RequestOf<E>)}
            {creation && !untouched && (
              <IconButton
                filled
                label={creation.label}
                icon="plus"
                access={creation.access}
                onPress={creation.onPress}
              />
            )}
          </>
        }
      >
        <Column gap="xs" style={styles.controls}>
          {isSearchable(endpoint) && (
            <SearchBox label={props.searchLabel} value={typed} onChangeText={setTyped} />
          )}
          {filters && (
            <Chips
              scroll
              options={filters.map(({ label }, value) => ({ label, value }))}
              value={filterIndex}
              onChange={setFilterIndex}
            />
          )}
        </Column>
        <FlashList
          {...pull}
          data={records}
          renderItem={renderRecord}
          keyExtractor={(record, index) => idOf(record) ?? String(index)}
          ItemSeparatorComponent={Gap}
          ListHeaderComponent={
            <Column gap="sm" style={styles.header}>
              {props.header}
              {records.length > 0 && (
                <Text variant="caption" tone="muted">
                  {list.hasNextPage
                    ? t('moreResults', { shown: records.length })
                    : t('results', { count: records.length })}
                </Text>
              )}
            </Column>
          }
          ListEmptyComponent={<Loaded query={list}>{() => <Empty {...whenEmpty} />}</Loaded>}
          ListFooterComponent={list.isFetchingNextPage ? Loading : null}
          onEndReached={() =>
            list.hasNextPage && !list.isFetchingNextPage && void list.fetchNextPage()
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={dismissOnDrag}
          contentContainerStyle={styles.list}
        />
      </Screen>
    </Panes>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg },
  header: { paddingTop: space.sm, paddingBottom: space.sm },
  list: { paddingHorizontal: space.lg, paddingBottom: space.xl },
  gap: { height: space.sm },
});
