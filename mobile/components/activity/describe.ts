import { permissions } from '@erp/core/permissions';
import type { Activity } from '@erp/core/schemas/activity';
import { activityText } from '@/i18n/activity';
import { dotted, type Format } from '@/i18n/format';
import { roleLabel, rolesText } from '@/i18n/roles';

const { t } = activityText;

/** The permissions in one list and not in the other, in plain words. */
const beyond = (these?: string | null, those?: string | null) =>
  permissions
    .filter((code) => these?.split(',').includes(code) && !those?.split(',').includes(code))
    .map((code) => rolesText.t(`can.${code}`));

/** What an activity changed, as lines of text. */
export function describeChange({ action, details }: Activity, format: Format): string[] {
  const { from, to, amount, reason } = details;
  if (action.startsWith('role.')) {
    const changes = [
      ['granted', beyond(to, from)],
      ['withdrawn', beyond(from, to)],
    ] as const;
    return changes.flatMap(([key, list]) => (list.length ? t(key, { list: dotted(...list) }) : []));
  }
  const show = action.startsWith('member.') ? roleLabel : format.money;
  const change =
    to && (from && from !== to ? t('change', { from: show(from), to: show(to) }) : show(to));
  return [dotted(change, amount && format.money(amount), reason)].filter(Boolean);
}
