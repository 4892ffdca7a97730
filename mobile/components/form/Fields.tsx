import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/tokens';
import { useLargeText } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { Button, Card, Notice, Section } from '../ui';
import { FieldControl } from './FieldControl';
import type { AnyForm, Field } from './types';

function inSections(fields: Field[]) {
  const sections: { heading?: string; fields: Field[] }[] = [];
  for (const field of fields) {
    if (field.section || sections.length === 0)
      sections.push({ heading: field.section, fields: [] });
    sections.at(-1)?.fields.push(field);
  }
  return sections;
}

/** A form's fields: in cards, or `bare` on a surface that is already white. */
export function Fields({ form, bare }: { form: AnyForm; bare?: boolean }) {
  const Surface = bare ? View : Card;
  const largeText = useLargeText();
  return inSections(form.fields).map(({ heading = '', fields }) => (
    <Fragment key={heading}>
      {!!heading && <Section title={heading} />}
      <Surface style={styles.fields}>
        {fields.map((field) => (
          <View key={field.name} style={field.half && !largeText ? styles.half : styles.whole}>
            <FieldControl form={form} field={field} />
          </View>
        ))}
      </Surface>
    </Fragment>
  ));
}

export interface SubmitProps {
  form: AnyForm;
  submitLabel?: string;
  submitDisabled?: boolean;
  danger?: boolean;
}

/** The button that submits a form, under whatever went wrong with the last try. */
export function Submit({ form, submitLabel, submitDisabled, danger }: SubmitProps) {
  const t = useText(commonText);
  return (
    <>
      {!!form.failure && <Notice tone="bad" text={form.failure} />}
      <Button
        kind={danger ? 'danger' : 'primary'}
        label={submitLabel ?? t('save')}
        busy={form.submitting}
        disabled={submitDisabled}
        onPress={form.submit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.lg },
  whole: { width: '100%' },
  half: { flexGrow: 1, flexBasis: '40%' },
});
