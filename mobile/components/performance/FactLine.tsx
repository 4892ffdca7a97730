import { dec } from '@erp/core/money';
import { compareMeasure, type Fact } from '@erp/core/rules/review-facts';
import type { FactSheet } from '@erp/core/schemas/performance';
import { Card, Column, Icon, Inline, Loaded, Text, type Read } from '@/components/ui';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { performanceText } from '@/i18n/performance';
import { measureValue } from '@/services/reviews/wording';

const verdictTones = { better: 'good', worse: 'warning', level: 'muted' } as const;
const arrows = { 1: 'arrow-up', 0: 'equal', [-1]: 'arrow-down' } as const;

/** The arrow says whether the person's figure is above or below, and its colour whether that is good. */
function Comparison({ fact, against }: { fact: Fact; against: 'median' | 'previous' }) {
  const t = useText(performanceText);
  const format = useFormat();
  const other = fact[against];
  if (other === null) return null;
  const verdict = compareMeasure(fact.measure, fact.value, other);
  const value = measureValue(format, fact.measure, other);
  return (
    <Inline gap="xs" accessible aria-label={`${t(verdict)} ${t(against)}: ${value}`}>
      <Icon name={arrows[dec(fact.value).cmp(other)]} size={14} tone={verdictTones[verdict]} />
      <Text variant="caption" tone="muted" numeric>
        {t(`${against}Short`, { value })}
      </Text>
    </Inline>
  );
}

export function FactLine({ fact }: { fact: Fact }) {
  const t = useText(performanceText);
  const format = useFormat();
  return (
    <Column gap="none">
      <Inline>
        <Text style={{ flex: 1 }}>{t(`measure.${fact.measure}`)}</Text>
        <Text variant="row" numeric>
          {measureValue(format, fact.measure, fact.value)}
        </Text>
      </Inline>
      <Inline wrap gap="md" style={{ rowGap: 0 }}>
        <Comparison fact={fact} against="median" />
        <Comparison fact={fact} against="previous" />
      </Inline>
    </Column>
  );
}

export function FactList({ query }: { query: Read<FactSheet> }) {
  const t = useText(performanceText);
  return (
    <Loaded query={query}>
      {({ facts }) => (
        <Card>
          {facts.map((fact) => (
            <FactLine key={fact.measure} fact={fact} />
          ))}
          {facts.length === 0 && <Text tone="muted">{t('noFacts')}</Text>}
          {facts.some(({ median, previous }) => median ?? previous) && (
            <Text variant="caption" tone="muted">
              {t('legend')}
            </Text>
          )}
        </Card>
      )}
    </Loaded>
  );
}
