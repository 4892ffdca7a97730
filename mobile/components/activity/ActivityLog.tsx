import { activityApi } from '@erp/core/api/activity';
import { activityGroups, type Activity } from '@erp/core/schemas/activity';
import { ListScreen } from '@/components/layout';
import { Card, Column, Text } from '@/components/ui';
import { useBranches, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { activityText } from '@/i18n/activity';
import { dotted } from '@/i18n/format';
import { describeChange } from './describe';

function Entry({ activity }: { activity: Activity }) {
  const t = useText(activityText);
  const format = useFormat();
  const { nameOf } = useBranches();
  const { action, subject, byName, branchId, at } = activity;
  return (
    <Card>
      <Column gap="xs">
        <Text variant="row">{dotted(t(`did.${action}`), subject)}</Text>
        {describeChange(activity, format).map((line) => (
          <Text key={line}>{line}</Text>
        ))}
        <Text variant="caption" tone="muted">
          {dotted(format.instant(at), byName, branchId && nameOf(branchId))}
        </Text>
      </Column>
    </Card>
  );
}

export function ActivityLog() {
  const t = useText(activityText);
  return (
    <ListScreen
      title={t('title')}
      endpoint={activityApi.list}
      filters={[
        { label: t('all') },
        ...activityGroups.map((group) => ({ label: t(`group.${group}`), query: { group } })),
      ]}
      row={(activity) => <Entry activity={activity} />}
      empty={{ icon: 'history', title: t('empty'), text: t('emptyHelp') }}
    />
  );
}
