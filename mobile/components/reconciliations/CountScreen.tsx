import { reconciliationsApi } from '@erp/core/api/reconciliations';
import { valueCount } from '@erp/core/rules/counts';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BranchSwitch, Screen } from '@/components/layout';
import { confirm } from '@/components/overlays';
import { scanMany } from '@/components/scanner';
import {
  Button,
  Column,
  DeadEnd,
  Empty,
  IconButton,
  Inline,
  Loaded,
  SearchBox,
  Segments,
  Text,
  toast,
} from '@/components/ui';
import { space } from '@/constants/tokens';
import { useBranches, useBusiness, useCan, useSettled, usePagedQuery } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { countsText } from '@/i18n/reconciliations';
import { readCount, serverTime } from './count-draft';
import { CountRow } from './CountRow';
import { useCount } from './useCount';

function BranchCount({ branchId }: { branchId: string }) {
  const t = useText(countsText);
  const common = useText(commonText);
  const can = useCan();
  const count = useCount(branchId);
  const lines = count.draft?.lines ?? {};
  const value = valueCount(count.counted.map(readCount), useBusiness().decimals);

  const [typed, setTyped] = useState('');
  const [checked, setChecked] = useState(false);
  // The order of the lines under review is fixed on opening it, so that none moves while edited.
  const [review, setReview] = useState<string[]>();
  const sheet = usePagedQuery(
    reconciliationsApi.sheet,
    { query: { branchId, q: useSettled(typed.trim()) || undefined } },
    { enabled: can(reconciliationsApi.sheet), keepPrevious: true },
  );
  const refusedFirst = (a: string, b: string) =>
    Number(!count.refusals[a]) - Number(!count.refusals[b]);
  const items = review
    ? [...review].sort(refusedFirst).flatMap((id) => lines[id]?.item ?? [])
    : sheet.data;

  function openReview() {
    const ranked = count.counted.map((line) => {
      const { ready, differs } = readCount(line);
      return { id: line.item.id, rank: ready ? (differs ? 1 : 2) : 0 };
    });
    setReview(ranked.sort((a, b) => a.rank - b.rank).map(({ id }) => id));
  }

  async function post() {
    setChecked(true);
    openReview();
    if (count.counted.some((line) => !readCount(line).ready)) return toast.error(t('unfinished'));
    const { id, left } = await count.post();
    toast.success(left ? t('postedInPart', { left }) : t('posted'));
    if (!left) router.replace(`/reconciliations/${id}`);
  }

  const scan = () =>
    scanMany(async (barcode) => {
      const { itemId, ...outcome } = await count.addScanned(barcode);
      if (itemId) setReview((ids = Object.keys(lines)) => [...new Set([itemId, ...ids])]);
      return outcome;
    });

  async function discard() {
    const question = { title: t('discardTitle'), confirmLabel: common('discard'), danger: true };
    if (!(await confirm(question))) return;
    count.discard();
    setReview(undefined);
  }

  return (
    <Screen
      title={t('new')}
      access={reconciliationsApi.create}
      scroll={false}
      needsConnection
      actions={
        <>
          {count.counted.length > 0 && (
            <IconButton
              icon="trash-can-outline"
              tone="muted"
              label={t('discard')}
              onPress={discard}
            />
          )}
          <IconButton filled icon="barcode-scan" label={common('scan')} onPress={scan} />
        </>
      }
      footer={
        <>
          {can('cost.view') && (
            <Inline spread>
              <Text variant="label" numeric>
                {t('lossOf', value)}
              </Text>
              <Text variant="label" numeric>
                {t('gainOf', value)}
              </Text>
            </Inline>
          )}
          <Button label={t('post')} disabled={count.counted.length === 0} onPress={post} />
        </>
      }
    >
      <FlashList
        data={count.draft && items}
        extraData={[lines, checked, count.refusals]}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <CountRow
              item={item}
              line={lines[item.id]}
              checked={checked}
              refusal={count.refusals[item.id]}
              onClear={() => count.clear(item.id)}
              onChange={(changes) =>
                review
                  ? count.correct(item.id, changes)
                  : count.change(item, serverTime(sheet), () => changes)
              }
            />
          </View>
        )}
        ListHeaderComponent={
          <Column gap="sm">
            <BranchSwitch single />
            <Segments
              options={[
                { value: false, label: t('items') },
                { value: true, label: t('countedSoFar', { lines: count.counted.length }) },
              ]}
              value={review !== undefined}
              onChange={(reviewing) => (reviewing ? openReview() : setReview(undefined))}
            />
            {!review && <SearchBox value={typed} onChangeText={setTyped} />}
          </Column>
        }
        ListEmptyComponent={
          review ? (
            <Empty icon="clipboard-list-outline" title={t('noneCounted')} text={t('countHelp')} />
          ) : (
            <Loaded query={sheet}>{() => <Empty icon="magnify" title={t('noItems')} />}</Loaded>
          )
        }
        onEndReached={() =>
          !review && sheet.hasNextPage && !sheet.isFetchingNextPage && void sheet.fetchNextPage()
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

export function CountScreen() {
  const t = useText(countsText);
  const { working } = useBranches();
  if (working) return <BranchCount key={working.id} branchId={working.id} />;
  return (
    <Screen title={t('new')}>
      <DeadEnd reason="noAccess" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.xl },
  row: { paddingTop: space.sm },
});
