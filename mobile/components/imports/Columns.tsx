import { fieldsOf, type ImportKind } from '@erp/core/rules/imports/column-names';
import { TOP_ROWS } from '@erp/core/rules/imports/columns';
import type { ImportLayout } from '@erp/core/schemas/imports';
import { LongRows } from '@/components/layout';
import { pickOption } from '@/components/overlays';
import { Row, Rows, Section, Text, type Option } from '@/components/ui';
import { useText } from '@/i18n';
import { fieldsText } from '@/i18n/import-fields';
import { importsText } from '@/i18n/imports';
import type { ReadingProps } from './Questions';

const ENCODINGS = [
  'UTF-8',
  'windows-1256',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-874',
] as const;

interface SettingProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function Setting<Value extends string | number>({
  title,
  options,
  value,
  onChange,
}: SettingProps<Value>) {
  return (
    <Row
      title={title}
      value={options.find((option) => option.value === value)?.label ?? String(value)}
      valueTone="brand"
      onPress={() => pickOption(title, options, value).then((it) => it && onChange(it.value))}
    />
  );
}

interface ColumnsProps extends ReadingProps {
  kind: ImportKind;
  layout: ImportLayout;
}

/** The file's columns, each with the field that it fills, and how the file itself is read. */
export function Columns({ kind, layout, reading, onChange }: ColumnsProps) {
  const t = useText(importsText);
  const nameOf = useText(fieldsText);
  const fields = fieldsOf(kind);
  const mapping = { ...layout.mapping, ...reading.mapping };
  const columns = layout.columns
    .map((column, index) => ({
      ...column,
      index,
      field: fields.find((it) => mapping[it] === index),
    }))
    .filter(({ field, example }) => field ?? example);

  async function remap({ title, index, field }: (typeof columns)[number]) {
    const options = fields.map((value) => ({ value, label: nameOf(value) }));
    const picked = await pickOption(
      title,
      [{ value: undefined, label: t('unused') }, ...options],
      field,
    );
    if (!picked || picked.value === field) return;
    const freed = field && { [field]: null };
    onChange({
      mapping: { ...reading.mapping, ...freed, ...(picked.value && { [picked.value]: index }) },
    });
  }

  return (
    <>
      <Text tone="muted">{t('columnsHelp')}</Text>
      <LongRows
        records={columns}
        row={(column) => ({
          title: column.title,
          subtitle: column.example,
          pill: column.field
            ? { label: nameOf(column.field), tone: 'brand' }
            : { label: t('unused') },
          onPress: () => remap(column),
        })}
      />
      <Section title={t('file')}>
        <Rows>
          {layout.sheets.length > 1 && (
            <Setting
              title={t('sheet')}
              options={layout.sheets.map((value) => ({ value, label: value }))}
              value={layout.sheet ?? ''}
              onChange={(sheet) => onChange({ sheet, mapping: undefined, headerRow: undefined })}
            />
          )}
          <Setting
            title={t('headerRow')}
            options={Array.from({ length: TOP_ROWS + 1 }, (_, row) => ({
              value: row,
              label: row ? t('row', { row }) : t('noHeader'),
            }))}
            value={layout.headerRow}
            onChange={(headerRow) => onChange({ headerRow })}
          />
          {!!layout.encoding && (
            <Setting<string>
              title={t('encoding')}
              options={ENCODINGS.map((value) => ({ value, label: t(value), hint: value }))}
              value={layout.encoding}
              onChange={(encoding) => onChange({ encoding })}
            />
          )}
        </Rows>
      </Section>
    </>
  );
}
