import type { Review, ReviewVersion } from '@erp/core/schemas/reviews';
import { Dialog, present } from '@/components/overlays';
import { Fact, Labelled, Row, Rows, Section, Text } from '@/components/ui';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { dotted } from '@/i18n/format';
import { stepsText } from '@/i18n/review-steps';
import { reviewsText } from '@/i18n/reviews';
import { RatingsTable } from './RatingsTable';

export function Versions({ review: { versions, criteria } }: { review: Review }) {
  const t = useText(reviewsText);
  const steps = useText(stepsText);
  const format = useFormat();
  if (versions.length === 0) return null;

  const passage = (label: string, text?: string | null) =>
    !!text && (
      <Labelled label={label}>
        <Text selectable>{text}</Text>
      </Labelled>
    );
  const show = (version: ReviewVersion) =>
    present((close) => (
      <Dialog title={format.dayOf(version.at)} onClose={close}>
        <Fact strong label={t('score')} value={version.weightedScore} />
        {criteria.length > 0 && <RatingsTable criteria={criteria} reviewer={version.ratings} />}
        {passage(t('reviewerNote'), version.note)}
        {passage(t('privateNote'), version.privateNote)}
        {passage(dotted(t('reply'), version.disagreed && t('disagreed')), version.reply)}
      </Dialog>
    ));

  return (
    <Section title={steps('versions')}>
      <Rows>
        {versions.map((version) => (
          <Row
            key={version.id}
            icon="history"
            iconTone="neutral"
            title={format.dayOf(version.at)}
            subtitle={dotted(steps('reopenedBecause', version), version.byName)}
            value={version.weightedScore}
            onPress={() => show(version)}
          />
        ))}
      </Rows>
    </Section>
  );
}
