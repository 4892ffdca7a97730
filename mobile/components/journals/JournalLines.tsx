import { costCentersApi } from '@erp/core/api/accounts';
import type { AccountNode } from '@erp/core/rules/accounts';
import { isControlAccount } from '@erp/core/rules/journals';
import { Divider } from 'react-native-paper';
import { v4 as newId } from 'uuid';
import type { CustomControl } from '@/components/form';
import { pickOption, pickRecord } from '@/components/overlays';
import { Actions, Column, IconButton, Inline, Input, SelectBox, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks';
import { useText } from '@/i18n';
import { accountOption, accountsText } from '@/i18n/accounts';
import { commonText } from '@/i18n/common';
import { journalsText } from '@/i18n/journals';
import { askNewCostCenter } from '../accounts/CostCenters';

/** A line as it is typed. Blank parts are not sent. */
export interface TypedLine {
  _key: string;
  _costCenterName?: string | null;
  accountId: string;
  debit: string;
  credit: string;
  costCenterId?: string | null;
  branchId?: string | null;
}

export const blankLine = (): TypedLine => ({ _key: newId(), accountId: '', debit: '', credit: '' });

const PARTS = ['accountId', 'debit', 'credit', 'costCenterId'];

type JournalLinesProps = CustomControl<TypedLine[]> & { chart: AccountNode[] };

export function JournalLines({ value: lines, onChange, errorAt, chart }: JournalLinesProps) {
  const t = useText(journalsText);
  const common = useText(commonText);
  const words = useText(accountsText);
  const centers = useApiQuery(costCentersApi.list, { query: { limit: 1 } }).data?.items ?? [];
  const labels = new Map(chart.map(({ account }) => [account.id, accountOption(account).label]));

  const edit = (line: TypedLine, changes: Partial<TypedLine>) =>
    onChange(lines.map((other) => (other === line ? { ...line, ...changes } : other)));

  async function pickAccount(line: TypedLine, title: string) {
    const options = chart
      .filter(({ account }) => !isControlAccount(account))
      .filter(({ depth, hasChildren }) => depth > 0 || !hasChildren)
      .map(({ account }) => accountOption(account));
    const picked = await pickOption(title, options, line.accountId);
    if (picked) edit(line, { accountId: picked.value });
  }

  async function pickCostCenter(line: TypedLine, title: string) {
    const picked = await pickRecord(costCentersApi.list, {
      title,
      row: ({ name }) => ({ title: name }),
    });
    if (picked) edit(line, { costCenterId: picked.id, _costCenterName: picked.name });
  }

  return (
    <Column>
      {lines.map((line, index) => {
        const numbered = (label: string) => `${label} ${index + 1}`;
        const faultAt = (part: string) => errorAt(`${index}.${part}`);
        const fault = PARTS.map(faultAt).find(Boolean);
        return (
          <Column key={line._key} gap="sm">
            <Inline gap="xs">
              <Column grow>
                <SelectBox
                  label={numbered(words('account'))}
                  placeholder={t('chooseAccount')}
                  value={labels.get(line.accountId)}
                  invalid={Boolean(faultAt('accountId'))}
                  onPress={() => pickAccount(line, numbered(words('account')))}
                />
              </Column>
              <IconButton
                icon="trash-can-outline"
                tone="muted"
                label={common('removeNamed', { name: numbered(t('line')) })}
                onPress={() => onChange(lines.filter((other) => other !== line))}
              />
            </Inline>
            <Inline>
              {(['debit', 'credit'] as const).map((side) => (
                <Column key={side} grow gap="none">
                  <Text variant="caption" tone="muted">
                    {t(side)}
                  </Text>
                  <Input
                    small
                    label={numbered(t(side))}
                    inputMode="decimal"
                    selectTextOnFocus
                    invalid={Boolean(faultAt(side))}
                    value={line[side]}
                    onChangeText={(text) => edit(line, { [side]: text })}
                  />
                </Column>
              ))}
            </Inline>
            {centers.length > 0 && (
              <SelectBox
                label={numbered(words('costCenter'))}
                placeholder={t('noCostCenter')}
                icon="tag-outline"
                value={line._costCenterName}
                onPress={() => pickCostCenter(line, numbered(words('costCenter')))}
                onClear={() => edit(line, { costCenterId: null, _costCenterName: null })}
              />
            )}
            {!!fault && (
              <Text role="alert" tone="bad">
                {line.accountId ? fault : t('chooseAccount')}
              </Text>
            )}
            <Divider />
          </Column>
        );
      })}
      <Actions
        actions={[
          { label: t('addLine'), icon: 'plus', onPress: () => onChange([...lines, blankLine()]) },
          { label: words('newCostCenter'), kind: 'plain', onPress: askNewCostCenter },
        ]}
      />
    </Column>
  );
}
