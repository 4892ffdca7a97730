import { projectStock } from '@erp/core/rules/low-stock';
import type { Standing } from '@erp/core/schemas/outlook';
import { LinePlot, type Series } from '@/components/charts';
import { chartColors, colors } from '@/constants/tokens';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { outlookText } from '@/i18n/outlook';

export function StockChart({ standing }: { standing: Standing }) {
  const t = useText(outlookText);
  const format = useFormat();
  const { days, reorderLevel } = standing;
  const [today, ...ahead] = projectStock(standing, format.today());
  const dates = [...days, ...ahead].map(({ date }) => date);

  const series: Series[] = [{ name: t('stock'), values: days.map(({ qty }) => qty) }];
  if (today) {
    const values = [...days.slice(1).map(() => null), ...[today, ...ahead].map(({ qty }) => qty)];
    series.push({ name: t('projection'), values, color: colors.muted, dashed: true });
  }
  if (reorderLevel !== null) {
    const values = dates.map(() => reorderLevel);
    series.push({ name: t('reorderLevel'), values, color: chartColors[2], dashed: true });
  }
  return <LinePlot label={t('chart')} labels={dates.map(format.shortDay)} series={series} />;
}
