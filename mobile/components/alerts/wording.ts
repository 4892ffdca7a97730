import type { Alert } from '@erp/core/schemas/alerts';
import { alertsText } from '@/i18n/alerts';
import { currentFormat } from '@/services/current-format';

const { t } = alertsText;

export const alertPill = ({ status, severity }: Alert) =>
  status === 'resolved'
    ? ({ label: t('status.resolved'), tone: 'good' } as const)
    : ({ label: t(`severity.${severity}`), tone: severity === 'out' ? 'bad' : 'warning' } as const);

/** What has been done about an unresolved alert, if anything. */
export const progressInWords = ({ status, until }: Alert) =>
  status !== 'open' &&
  status !== 'resolved' &&
  t(`status.${status}`, { until: until && currentFormat().shortDay(until) });
