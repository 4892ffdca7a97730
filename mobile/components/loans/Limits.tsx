import { roomFor, type Applicant } from '@erp/core/rules/loans/policy';
import { loanLimitNames, type LoanKind, type LoanLimit } from '@erp/core/schemas/loan-kinds';
import { Card, Column, Icon, Inline, Text } from '@/components/ui';
import { useText } from '@/i18n';
import { dotted } from '@/i18n/format';
import { loanPolicyText } from '@/i18n/loan-policy';

const { t } = loanPolicyText;

export const limitsOf = (kind: LoanKind) => loanLimitNames.filter((limit) => kind[limit] !== null);

export const limitRule = (kind: LoanKind, limit: LoanLimit) =>
  t(`rule.${limit}`, { count: kind[limit] });

/** A limit as it comes out for one person, and how it comes to that. */
function explain(applicant: Applicant, limit: LoanLimit): [outcome: string, why?: string] {
  const { mostAmount, mostInstalment, owedOfKind, instalments, openLoans } = roomFor(applicant);
  const { serviceMonths } = applicant.borrower;
  const rule = limitRule(applicant.kind, limit);
  if (limit === 'maxSalaryMonths' && mostAmount) {
    return [
      t('mostAmount', { most: mostAmount.toFixed() }),
      dotted(rule, owedOfKind.gt(0) && t('alreadyOwed', { used: owedOfKind.toFixed() })),
    ];
  }
  if (limit === 'maxPayShare' && mostInstalment) {
    return [
      t('mostInstalment', { most: mostInstalment.toFixed() }),
      dotted(rule, instalments.gt(0) && t('alreadyDeducted', { used: instalments.toFixed() })),
    ];
  }
  if (limit === 'minServiceMonths') {
    return [rule, serviceMonths === null ? t('noHireDate') : t('served', { count: serviceMonths })];
  }
  return limit === 'maxOpenLoans' ? [rule, t('openNow', { open: openLoans })] : [rule];
}

export const mostToBorrow = (applicant: Applicant) =>
  applicant.kind.maxSalaryMonths && explain(applicant, 'maxSalaryMonths')[0];

/** What an employee may borrow of one kind, and why. */
export function Limits({ applicant, broken }: { applicant: Applicant; broken: LoanLimit[] }) {
  const words = useText(loanPolicyText);
  const limits = limitsOf(applicant.kind);
  return (
    <Card>
      {limits.length === 0 && <Text tone="muted">{words('noLimitsHelp')}</Text>}
      {limits.map((limit) => {
        const [outcome, why] = explain(applicant, limit);
        const fails = broken.includes(limit);
        return (
          <Inline key={limit} gap="md" style={{ alignItems: 'flex-start' }}>
            <Icon name={fails ? 'close-circle' : 'check-circle'} tone={fails ? 'bad' : 'good'} />
            <Column grow gap="none">
              <Text variant="label" tone={fails ? 'bad' : undefined}>
                {dotted(outcome, fails && words('notMet'))}
              </Text>
              {!!why && (
                <Text variant="caption" tone="muted">
                  {why}
                </Text>
              )}
            </Column>
          </Inline>
        );
      })}
    </Card>
  );
}
