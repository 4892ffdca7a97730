import type { AlertEvent } from '@erp/core/schemas/alerts';
import { Card, Column, Inline, RoundIcon, Section, Text, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/tokens';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { alertsText } from '@/i18n/alerts';
import { dotted } from '@/i18n/format';

const marks: Record<AlertEvent['kind'], { name: IconName; tone: Tone }> = {
  raised: { name: 'bell-ring-outline', tone: 'warning' },
  ran_out: { name: 'package-variant-remove', tone: 'bad' },
  back_in_stock: { name: 'package-variant', tone: 'warning' },
  acknowledged: { name: 'eye-outline', tone: 'neutral' },
  snoozed: { name: 'alarm-snooze', tone: 'neutral' },
  ordered: { name: 'truck-outline', tone: 'brand' },
  requested: { name: 'swap-horizontal', tone: 'brand' },
  declined: { name: 'close', tone: 'neutral' },
  withdrawn: { name: 'undo', tone: 'neutral' },
  reopened: { name: 'bell-ring-outline', tone: 'warning' },
  resolved: { name: 'check', tone: 'good' },
};

export function Timeline({ events }: { events: AlertEvent[] }) {
  const t = useText(alertsText);
  const format = useFormat();
  return (
    <Section title={t('timeline')}>
      <Card>
        {events.map((event) => (
          <Inline key={event.id} gap="md">
            <RoundIcon size={32} {...marks[event.kind]} />
            <Column grow gap="none">
              <Text variant="label">{t(`event.${event.kind}`, event)}</Text>
              {!!event.note && <Text>{event.note}</Text>}
              <Text variant="caption" tone="muted">
                {dotted(
                  format.instant(event.at),
                  event.cause && t(`cause.${event.cause}`),
                  event.byName,
                )}
              </Text>
            </Column>
          </Inline>
        ))}
      </Card>
    </Section>
  );
}
