import { accountsApi } from '@erp/core/api/accounts';
import { naturalBalance, type AccountNode } from '@erp/core/rules/accounts';
import { foldForSearch, searchWords } from '@erp/core/rules/typed-text';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BranchSwitch, Screen, usePullToRefresh } from '@/components/layout';
import { Column, Empty, IconButton, Loaded, Row, Rows, SearchBox } from '@/components/ui';
import { space } from '@/constants/tokens';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { accountLabel, accountsText } from '@/i18n/accounts';
import { commonText } from '@/i18n/common';
import { useAccountTree } from './useAccountTree';

const DEEPEST_INDENT = 4;

function AccountRow({ account, depth, hasChildren, total }: AccountNode) {
  const format = useFormat();
  return (
    <View
      style={{
        paddingStart: Math.min(depth, DEEPEST_INDENT) * space.lg,
        paddingTop: depth === 0 ? space.md : space.xs,
      }}
    >
      <Rows>
        <Row
          icon={hasChildren ? 'folder-outline' : undefined}
          title={accountLabel(account.name)}
          subtitle={account.code}
          value={format.money(naturalBalance(account.type, total))}
          valueTone={total.eq(0) ? 'muted' : undefined}
          href={`/accounts/${account.id}`}
        />
      </Rows>
    </View>
  );
}

export function AccountTree() {
  const t = useText(accountsText);
  const common = useText(commonText);
  const chart = useAccountTree();
  const [typed, setTyped] = useState('');
  const words = searchWords(typed);
  const found = chart.data?.filter(({ account: { code, name } }) =>
    words.every((word) => foldForSearch(`${code} ${accountLabel(name)}`).includes(word)),
  );

  return (
    <Screen
      title={t('title')}
      access={accountsApi.list}
      scroll={false}
      needsConnection={chart.data !== undefined}
      actions={
        <>
          <IconButton
            icon="tag-multiple-outline"
            label={t('costCenters')}
            onPress={() => router.push('/cost-centers')}
          />
          <IconButton
            filled
            icon="plus"
            label={t('new')}
            onPress={() => router.push('/accounts/new')}
          />
        </>
      }
    >
      <Column gap="xs" style={styles.controls}>
        <SearchBox value={typed} onChangeText={setTyped} />
        <BranchSwitch />
      </Column>
      <FlashList
        {...usePullToRefresh(chart.refetch)}
        data={found}
        renderItem={({ item }) => <AccountRow {...item} />}
        keyExtractor={({ account }) => account.id}
        ListEmptyComponent={
          <Loaded query={chart}>
            {() => <Empty icon="magnify" title={common('noMatches')} />}
          </Loaded>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg },
  list: { paddingHorizontal: space.lg, paddingBottom: space.xl },
});
