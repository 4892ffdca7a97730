import type { RequestOf } from '@erp/core/api/endpoint';
import { foldForSearch, searchWords } from '@erp/core/rules/typed-text';
import { useEffect, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { space } from '@/constants/tokens';
import { isSearchable, useSettled, usePages, type ListEndpoint, type RowOf } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import type { AnyRequest } from '@/services/api/client';
import { Empty, Loaded, Row, SearchBox, type Option, type RowProps } from '../ui';
import { Dialog } from './Dialog';
import { present } from './present';
import { Sheet } from './Sheet';

const FEW_OPTIONS = 8;

function matching<Choice>(
  choices: readonly Choice[],
  row: (choice: Choice) => RowProps,
  typed: string,
) {
  const words = searchWords(typed);
  return choices.filter((choice) => {
    const { title, subtitle } = row(choice);
    const text = foldForSearch(`${title} ${subtitle ?? ''}`);
    return words.every((word) => text.includes(word));
  });
}

interface Picking<Choice> {
  title: string;
  row: (choice: Choice) => RowProps;
  close: (choice?: Choice) => void;
}

interface PickerSheetProps<Choice> extends Picking<Choice> {
  choices: readonly Choice[];
  onType: (typed: string) => void;
  onEndReached?: () => void;
  whenEmpty: ReactElement;
}

function PickerSheet<Choice>({ title, row, close, choices, ...props }: PickerSheetProps<Choice>) {
  return (
    <Sheet title={title} onClose={close}>
      <View style={styles.search}>
        <PickerSearch onType={props.onType} />
      </View>
      <FlatList
        data={choices}
        renderItem={({ item }) => <Row {...row(item)} onPress={() => close(item)} />}
        ItemSeparatorComponent={Line}
        ListEmptyComponent={props.whenEmpty}
        onEndReached={props.onEndReached}
        keyboardShouldPersistTaps="handled"
      />
    </Sheet>
  );
}

const Line = () => <Divider />;

// Holds its own text: a value passed through the portal comes a render late, and moves the caret.
function PickerSearch({ onType }: { onType: (typed: string) => void }) {
  const [typed, setTyped] = useState('');
  useEffect(() => onType(typed), [onType, typed]);
  return <SearchBox value={typed} onChangeText={setTyped} />;
}

function NoChoices({ typed }: { typed: string }) {
  return <Empty icon="magnify" title={useText(commonText)(typed ? 'noMatches' : 'nothingYet')} />;
}

function LocalPicker<Choice>({
  choices,
  ...picking
}: Picking<Choice> & { choices: readonly Choice[] }) {
  const [typed, setTyped] = useState('');
  return (
    <PickerSheet
      {...picking}
      choices={matching(choices, picking.row, typed)}
      onType={setTyped}
      whenEmpty={<NoChoices typed={typed} />}
    />
  );
}

/** Asks for one of the options. A long list can be searched. */
export function pickOption<Value>(
  title: string,
  options: readonly Option<Value>[],
  current?: Value,
) {
  const row = ({ label, hint, value }: Option<Value>) => ({
    title: label,
    subtitle: hint,
    selected: value === current,
  });
  return present<Option<Value>>((close) =>
    options.length > FEW_OPTIONS ? (
      <LocalPicker title={title} row={row} close={close} choices={options} />
    ) : (
      <Dialog title={title} onClose={close}>
        <View style={styles.flush}>
          {options.map((option) => (
            <Row key={String(option.value)} {...row(option)} onPress={() => close(option)} />
          ))}
          {options.length === 0 && <NoChoices typed="" />}
        </View>
      </Dialog>
    ),
  );
}

export interface RecordSource<E extends ListEndpoint> {
  request?: RequestOf<E>;
  /** Leaves out the records that cannot be chosen. */
  only?: (record: RowOf<E>) => boolean;
}

function RecordPicker<E extends ListEndpoint>({
  endpoint,
  request,
  only = () => true,
  ...picking
}: Picking<RowOf<E>> & RecordSource<E> & { endpoint: E }) {
  const [typed, setTyped] = useState('');
  const settled = useSettled(typed.trim());
  const { params, query } = (request ?? {}) as AnyRequest;
  const serverSearches = isSearchable(endpoint);
  const q = (serverSearches && settled) || undefined;
  const records = usePages(endpoint, { params, query: { ...query, q } }, { keepPrevious: true });
  const choices = matching(
    (records.data ?? []).filter(only),
    picking.row,
    serverSearches ? '' : typed,
  );

  const { hasNextPage, isFetching, isError, fetchNextPage } = records;
  const canReadMore = hasNextPage && !isFetching && !isError;
  // Filtering here can leave too few rows to scroll, and so to ask for more.
  const needsMore = canReadMore && choices.length < FEW_OPTIONS * 2;
  useEffect(() => {
    if (needsMore) void fetchNextPage();
  }, [needsMore, fetchNextPage, records.data]);

  return (
    <PickerSheet
      {...picking}
      choices={choices}
      onType={setTyped}
      onEndReached={() => canReadMore && void fetchNextPage()}
      whenEmpty={<Loaded query={records}>{() => <NoChoices typed={typed} />}</Loaded>}
    />
  );
}

/** Asks for one record of a list on the server, with search. */
export const pickRecord = <E extends ListEndpoint>(
  endpoint: E,
  options: RecordSource<E> & { title: string; row: (record: RowOf<E>) => RowProps },
) => present<RowOf<E>>((close) => <RecordPicker endpoint={endpoint} close={close} {...options} />);

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  flush: { marginHorizontal: -space.lg },
});
