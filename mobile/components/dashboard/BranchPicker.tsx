import { useState } from 'react';
import { StyleSheet } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { Icon, inputOutline, Row } from '@/components/ui';
import { colors, fonts, shadows, space, typeScale } from '@/constants/tokens';
import { useBranches } from '@/hooks';
import { useCurrentLanguage, useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { textSide } from '@/platform/direction';

const ALL = 'all';

export function BranchPicker() {
  const t = useText(commonText);
  const language = useCurrentLanguage();
  const { mine, selectedId = ALL, select } = useBranches();
  const [open, setOpen] = useState(false);
  const branches = mine.map(({ id, name }) => ({ value: id, label: name }));
  const items = mine.length > 1 ? [{ value: ALL, label: t('allBranches') }, ...branches] : branches;
  const selected = items.find(({ value }) => value === selectedId);
  if (!selected) return null;

  function choose(value?: string) {
    select(value === ALL ? undefined : value);
    setOpen(false);
  }

  return (
    <DropDownPicker
      items={items}
      value={selectedId}
      setValue={(next) => choose(next(selectedId) as string)}
      open={open}
      setOpen={setOpen}
      listMode="SCROLLVIEW"
      dropDownDirection="BOTTOM"
      maxHeight={290}
      closeOnBackPressed
      props={{
        role: 'button',
        'aria-label': `${t('branch')}: ${selected.label}`,
        'aria-expanded': open,
      }}
      renderListItem={({ item, isSelected }) => (
        <Row title={item.label ?? ''} selected={isSelected} onPress={() => choose(item.value)} />
      )}
      ArrowDownIconComponent={() => <Icon name="chevron-down" tone="brand" />}
      ArrowUpIconComponent={() => <Icon name="chevron-up" tone="brand" />}
      style={[inputOutline, styles.box]}
      arrowIconContainerStyle={styles.arrow}
      dropDownContainerStyle={styles.list}
      textStyle={[
        styles.text,
        { fontFamily: fonts[language].semibold, textAlign: textSide('start', language) },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.lg, borderColor: colors.border },
  // In the flow of the page: Android does not scroll a list that hangs outside its parent.
  list: { position: 'relative', top: 0, borderColor: colors.border, boxShadow: shadows.card },
  arrow: { marginLeft: 0 },
  text: { color: colors.text, fontSize: typeScale.row.fontSize },
});
