import { itemsApi } from '@erp/core/api/items';
import { salesApi } from '@erp/core/api/sales';
import { stockApi } from '@erp/core/api/stock';
import type { Dashboard } from '@erp/core/schemas/dashboard';
import { router } from 'expo-router';
import { Button, Card, Column, Inline, Progress, RoundIcon, Text } from '@/components/ui';
import { useCan } from '@/hooks';
import { useText } from '@/i18n';
import { dashboardText } from '@/i18n/dashboard';
import { importsText } from '@/i18n/imports';

const steps = {
  add_item: { number: 1, icon: 'tag-plus-outline', href: '/items/new', access: itemsApi.update },
  receive_stock: {
    number: 2,
    icon: 'package-down',
    href: '/stock/receive',
    access: stockApi.receive,
  },
  sell: { number: 3, icon: 'barcode-scan', href: '/pos', access: salesApi.create },
} as const;

export function NextStep({ step }: { step: NonNullable<Dashboard['nextStep']> }) {
  const t = useText(dashboardText);
  const { number, icon, href, access } = steps[step];
  if (!useCan()(access)) return null;
  const position = t('stepOf', { number, last: steps.sell.number });
  return (
    <Card>
      <Inline gap="md">
        <RoundIcon name={icon} />
        <Column grow gap="none">
          <Text variant="caption" tone="muted">
            {position}
          </Text>
          <Text variant="row">{t(`step.${step}`)}</Text>
        </Column>
      </Inline>
      <Progress label={position} value={number} of={steps.sell.number + 1} />
      <Button small label={t(`do.${step}`)} onPress={() => router.push(href)} />
      {step === 'add_item' && (
        <Button
          small
          kind="secondary"
          label={importsText.t('fromFile')}
          onPress={() => router.push('/import')}
        />
      )}
    </Card>
  );
}
