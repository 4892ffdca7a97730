import { measures } from '@erp/core/rules/review-facts';
import { MAX_CRITERIA, type Criterion } from '@erp/core/schemas/review-templates';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CustomControl } from '@/components/form';
import { pickOption } from '@/components/overlays';
import { Button, Chip, Column, IconButton, Inline, Input, Labelled, Text } from '@/components/ui';
import { colors, space } from '@/constants/tokens';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { performanceText } from '@/i18n/performance';
import { templatesText } from '@/i18n/review-templates';

export const BLANK_CRITERION: Criterion = {
  name: '',
  weight: '',
  low: '',
  middle: '',
  high: '',
  measures: [],
};

const anchors = [
  ['low', 1],
  ['middle', 3],
  ['high', 5],
] as const;

interface DetailsProps {
  criterion: Criterion;
  change: (changes: Partial<Criterion>) => void;
  errorAt: (field: string) => string | undefined;
}

function Details({ criterion, change, errorAt }: DetailsProps) {
  const t = useText(templatesText);
  const performance = useText(performanceText);

  async function addFact() {
    const unused = measures.filter((measure) => !criterion.measures.includes(measure));
    const options = unused.map((value) => ({ value, label: performance(`measure.${value}`) }));
    const chosen = await pickOption(t('facts'), options);
    if (chosen) change({ measures: [...criterion.measures, chosen.value] });
  }

  return (
    <>
      {anchors.map(([field, rating]) => (
        <Labelled key={field} label={t('looksLike', { rating })} error={errorAt(field)}>
          <Input
            small
            label={t('looksLike', { rating })}
            value={criterion[field]}
            onChangeText={(text) => change({ [field]: text })}
          />
        </Labelled>
      ))}
      <Labelled label={t('facts')}>
        <Inline wrap style={styles.chips}>
          {criterion.measures.map((measure) => (
            <Chip
              key={measure}
              selected
              icon="close"
              label={performance(`measure.${measure}`)}
              onPress={() =>
                change({ measures: criterion.measures.filter((other) => other !== measure) })
              }
            />
          ))}
          <Chip icon="plus" label={t('addFact')} onPress={addFact} />
        </Inline>
      </Labelled>
    </>
  );
}

/** Names and weights at a glance, with one criterion at a time opened for the rest. */
export function CriteriaField({ value: criteria, onChange, errorAt }: CustomControl<Criterion[]>) {
  const t = useText(templatesText);
  const common = useText(commonText);
  const [opened, open] = useState(criteria.length === 1 ? 0 : undefined);

  function replace(next: Criterion[], toOpen?: number) {
    onChange(next);
    open(toOpen);
  }

  return (
    <Column gap="sm">
      {criteria.map((criterion, index) => {
        const label = t('criterion', { number: index + 1 });
        const faultIn = (field: string) => errorAt(`${index}.${field}`);
        const fault = ['name', 'weight', 'low', 'middle', 'high'].map(faultIn).find(Boolean);
        const change = (changes: Partial<Criterion>) =>
          onChange(
            criteria.map((other, place) => (place === index ? { ...other, ...changes } : other)),
          );
        return (
          <Column key={index} gap="sm">
            <Inline gap="xs">
              <Column grow>
                <Input
                  small
                  label={label}
                  placeholder={label}
                  invalid={!!faultIn('name')}
                  value={criterion.name}
                  onChangeText={(name) => change({ name })}
                />
              </Column>
              <View style={styles.weight}>
                <Input
                  small
                  selectTextOnFocus
                  inputMode="decimal"
                  label={`${label}: ${t('weight')}`}
                  placeholder="%"
                  invalid={!!faultIn('weight')}
                  value={criterion.weight}
                  onChangeText={(weight) => change({ weight })}
                />
              </View>
              <IconButton
                icon={index === opened ? 'chevron-up' : 'chevron-down'}
                label={`${label}: ${t('details')}`}
                onPress={() => open(index === opened ? undefined : index)}
              />
            </Inline>
            {!!fault && (
              <Text role="alert" tone="bad">
                {fault}
              </Text>
            )}
            {index === opened && (
              <Column style={styles.details}>
                <Details criterion={criterion} change={change} errorAt={faultIn} />
                <Button
                  kind="danger"
                  small
                  label={common('remove')}
                  onPress={() => replace(criteria.filter((_, place) => place !== index))}
                />
              </Column>
            )}
          </Column>
        );
      })}
      {criteria.length < MAX_CRITERIA && (
        <Button
          kind="secondary"
          small
          icon="plus"
          label={t('add')}
          onPress={() => replace([...criteria, BLANK_CRITERION], criteria.length)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  weight: { width: 76 },
  chips: { rowGap: 0 },
  details: {
    marginBottom: space.sm,
    paddingStart: space.md,
    borderStartWidth: 2,
    borderColor: colors.border,
  },
});
