import { loansApi } from '@erp/core/api/loans';
import { waitingStatuses, type Loan } from '@erp/core/schemas/loans';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { promptForm } from '@/components/form';
import { confirm } from '@/components/overlays';
import { cashOrBank } from '@/components/payroll/wording';
import { Actions, Button, Column, Inline, Text } from '@/components/ui';
import { colors, radius } from '@/constants/tokens';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { loanFormsText } from '@/i18n/loan-forms';
import { loanStepsText } from '@/i18n/loan-steps';
import { write } from '@/services/api';
import { useMayHandle } from './useMayHandle';

const steps = [...waitingStatuses, 'open'] as const;

/** How far a request has come, and whose turn it is. */
export function RequestSteps({ loan }: { loan: Loan }) {
  const t = useText(loanStepsText);
  const status = waitingStatuses.find((each) => each === loan.status);
  if (!status) return null;
  return (
    <>
      <Inline gap="xs" style={styles.steps}>
        {steps.map((step, index) => {
          const reached = index <= steps.indexOf(status);
          return (
            <Column key={step} grow gap="xs">
              <View style={[styles.bar, reached && styles.reached]} />
              <Text
                variant="caption"
                weight={reached ? 'semibold' : undefined}
                tone={reached ? 'brand' : 'muted'}
              >
                {t(`step.${step}`)}
              </Text>
            </Column>
          );
        })}
      </Inline>
      <Text>{t(`${loan.isOwn ? 'own' : 'turn'}.${status}`, loan)}</Text>
    </>
  );
}

export function RequestActions({ loan }: { loan: Loan }) {
  const t = useText(loanStepsText);
  const forms = useText(loanFormsText);
  const common = useText(commonText);
  const may = useMayHandle(loan);
  const { status, isOwn } = loan;
  const params = { id: loan.id };
  const decides = may(loansApi.approve);

  const accept = () =>
    write(loansApi.accept, { params, body: { offerId: loan.entries.at(-1)?.id } });
  const withdraw = async () =>
    (await confirm({ title: t('withdrawTitle'), confirmLabel: t('withdraw'), danger: true })) &&
    write(loansApi.cancel, { params });
  const decline = () =>
    promptForm(loansApi.decline, {
      title: t('declineTitle'),
      submitLabel: t('decline'),
      danger: true,
      params,
      fields: [
        { name: 'reason', label: common('reason'), hint: t('declineHelp'), autoFocus: true },
      ],
    });
  const payOut = () =>
    promptForm(loansApi.payOut, {
      title: t('payOutTo', loan),
      submitLabel: t('payAmount', loan),
      params,
      initial: { paidFrom: 'cash' },
      fields: [
        {
          name: 'paidFrom',
          type: 'choice',
          label: forms('paidFrom'),
          options: cashOrBank(),
          optional: false,
        },
      ],
    });

  return (
    <>
      {status === 'requested' && decides && (
        <Button label={t('approve')} onPress={() => write(loansApi.approve, { params })} />
      )}
      {status === 'offered' && isOwn && <Button label={t('accept')} onPress={accept} />}
      {status === 'accepted' && may(loansApi.payOut) && (
        <Button label={t('payOut')} onPress={payOut} />
      )}
      <Actions
        actions={[
          decides && {
            label: forms('changeTerms'),
            onPress: () => router.push(`/loans/${loan.id}/offer`),
          },
          decides && !isOwn && { label: t('decline'), onPress: decline },
          isOwn && { label: t('withdrawRequest'), onPress: withdraw },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  steps: { alignItems: 'flex-start' },
  bar: { height: 6, borderRadius: radius.round, backgroundColor: colors.border },
  reached: { backgroundColor: colors.brand },
});
