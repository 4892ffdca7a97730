import { outlookApi } from '@erp/core/api/outlook';
import { MIN_HISTORY_DAYS } from '@erp/core/rules/forecast';
import type { Standing } from '@erp/core/schemas/outlook';
import { inform } from '@/components/overlays';
import { Button, Card, Fact, Notice, Section } from '@/components/ui';
import { useBusiness } from '@/hooks';
import { useText } from '@/i18n';
import { outlookText } from '@/i18n/outlook';
import { write } from '@/services/api';
import { StockChart } from './StockChart';
import { roughly } from './wording';

function Suggestion({ standing }: { standing: Standing }) {
  const t = useText(outlookText);
  const { serviceLevel } = useBusiness();
  const { itemId, branchId, dailyDemand, daysOfCover, suggestedReorderLevel } = standing;
  if (!dailyDemand) {
    return (
      <Notice tone="neutral" text={t('tooNewHelp', { ...standing, needed: MIN_HISTORY_DAYS })} />
    );
  }
  if (!daysOfCover || !suggestedReorderLevel) {
    return <Notice tone="neutral" text={t('noDemandHelp', standing)} />;
  }
  return (
    <>
      <Fact label={t('dailyDemand')} value={roughly(dailyDemand)} />
      <Fact label={t('daysOfCover')} value={roughly(daysOfCover)} />
      <Notice
        icon="lightbulb-on-outline"
        title={t('suggestion', standing)}
        text={t('suggestionHelp', { count: standing.leadTimeDays, serviceLevel })}
        action={
          suggestedReorderLevel !== standing.reorderLevel &&
          !standing.own.alertsOff && {
            label: t('accept'),
            access: outlookApi.acceptSuggestions,
            onPress: () => write(outlookApi.acceptSuggestions, { body: { itemId, branchId } }),
          }
        }
      />
      <Button
        kind="plain"
        small
        label={t('how')}
        onPress={() => inform({ title: t('how'), text: t('howText', standing) })}
      />
    </>
  );
}

export function OutlookSection({ standing }: { standing: Standing }) {
  return (
    <Section title={useText(outlookText)('outlook')}>
      <Card>
        <StockChart standing={standing} />
        <Suggestion standing={standing} />
      </Card>
    </Section>
  );
}
