import { dateOrders } from '@erp/core/rules/imports/dates';
import type { Remark } from '@erp/core/schemas/imports';
import { Chips, Labelled } from '@/components/ui';
import { useText } from '@/i18n';
import { importsText } from '@/i18n/imports';
import type { Reading } from '@/services/imports';

export interface ReadingProps {
  reading: Reading;
  onChange: (changes: Reading) => void;
}

/** Asks what the file itself could not settle. */
export function Questions({ errors, reading, onChange }: ReadingProps & { errors: Remark[] }) {
  const t = useText(importsText);
  const arose = (code: Remark['code']) => errors.some((error) => error.code === code);
  return (
    <>
      {(!!reading.decimalSign || arose('two_way_number')) && (
        <Labelled label={t('decimalSign')}>
          <Chips
            label={t('decimalSign')}
            options={[
              { value: '.', label: t('dot') },
              { value: ',', label: t('comma') },
            ]}
            value={reading.decimalSign}
            onChange={(decimalSign) => onChange({ decimalSign })}
          />
        </Labelled>
      )}
      {(!!reading.dateOrder || arose('two_way_date')) && (
        <Labelled label={t('dateOrder')}>
          <Chips
            label={t('dateOrder')}
            options={dateOrders.map((value) => ({ value, label: t(value) }))}
            value={reading.dateOrder}
            onChange={(dateOrder) => onChange({ dateOrder })}
          />
        </Labelled>
      )}
    </>
  );
}
