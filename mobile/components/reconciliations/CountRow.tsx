import { round } from '@erp/core/money';
import { countReasons, type CountSheetRow } from '@erp/core/schemas/reconciliations';
import { StyleSheet } from 'react-native';
import { Card, Chips, Column, Fact, Inline, Input, Labelled, Notice, Text } from '@/components/ui';
import { useBusiness, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { describeIssue } from '@/i18n/errors';
import { dotted } from '@/i18n/format';
import { countsText } from '@/i18n/reconciliations';
import { isCounted, readCount, type TypedCount } from './count-draft';

interface CountRowProps {
  item: CountSheetRow;
  line?: TypedCount;
  /** Whether posting has been tried, so that what is missing is pointed out. */
  checked: boolean;
  /** Why the server would not take the line. */
  refusal?: string;
  onChange: (changes: Partial<TypedCount>) => void;
  onClear: () => void;
}

export function CountRow({ item, line, checked, refusal, onChange, onClear }: CountRowProps) {
  const t = useText(countsText);
  const common = useText(commonText);
  const format = useFormat();
  const { decimals } = useBusiness();
  const read = isCounted(line) ? readCount(line) : undefined;
  const named = (label: string) => `${label}: ${item.name}`;

  return (
    <Card>
      <Inline gap="md">
        <Column grow gap="none">
          <Text variant="row">{item.name}</Text>
          <Text tone="muted" numeric>
            {dotted(t('system', { qty: read?.systemQty ?? item.qty }), item.sku)}
          </Text>
        </Column>
        <Input
          small
          label={named(t('counted'))}
          placeholder={t('counted')}
          inputMode="decimal"
          selectTextOnFocus
          invalid={Boolean(read?.qtyIssue)}
          value={line?.counted ?? ''}
          onChangeText={(counted) => onChange({ counted })}
          style={styles.input}
        />
      </Inline>
      {read?.qtyIssue && (
        <Text role="alert" tone="bad">
          {describeIssue(read.qtyIssue)}
        </Text>
      )}
      {read?.differs && (
        <>
          <Fact
            label={t('difference', { qty: format.signed(read.difference) })}
            tone={read.difference.lt(0) ? 'bad' : 'good'}
            value={item.cost && format.money(round(read.difference.times(read.cost), decimals))}
          />
          <Labelled
            error={checked && read.lacksReason ? t('error.count_reason_required') : undefined}
          >
            <Chips
              label={named(common('reason'))}
              options={countReasons.map((value) => ({ value, label: t(`reason.${value}`) }))}
              value={line?.reason}
              onChange={(reason) => onChange({ reason })}
            />
          </Labelled>
        </>
      )}
      {read?.asksCost && (
        <Labelled
          label={t('unitCost')}
          hint={t('costHint')}
          error={
            read.costIssue
              ? describeIssue(read.costIssue)
              : checked && read.lacksCost
                ? t('costHint')
                : undefined
          }
        >
          <Input
            small
            label={named(t('unitCost'))}
            inputMode="decimal"
            value={line?.cost ?? ''}
            onChangeText={(cost) => onChange({ cost })}
          />
        </Labelled>
      )}
      {!!refusal && (
        <Notice tone="bad" text={refusal} action={{ label: t('clear'), onPress: onClear }} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ input: { width: 108 } });
