import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, RoundIcon, Section, Text } from '@/components/ui';
import { moduleGroups, type AppModule } from '@/constants/modules';
import { sizes, space } from '@/constants/tokens';
import { useModules } from '@/hooks/useModules';
import { useText } from '@/i18n';
import { dashboardText } from '@/i18n/dashboard';

/** Up to this many tiles are taken in at a glance, and need no headings. */
const FEW_TILES = 12;

function Grid({ modules }: { modules: AppModule[] }) {
  const width = useWindowDimensions().width >= sizes.content ? '20%' : '50%';
  return (
    <View style={styles.grid}>
      {modules.map(({ href, title, icon }) => (
        <View key={href} style={[styles.cell, { width }]}>
          <Card onPress={() => router.push(href)} style={styles.tile}>
            <RoundIcon name={icon} size={sizes.tileIcon} />
            <Text variant="label" align="center">
              {title()}
            </Text>
          </Card>
        </View>
      ))}
    </View>
  );
}

export function Tiles() {
  const t = useText(dashboardText);
  const { allowed, tabs } = useModules();
  // The group of the member's own work comes first.
  const groups = [...new Set([tabs[0]?.group ?? moduleGroups[0], ...moduleGroups])];
  const modulesOf = (group: string) => allowed.filter((module) => module.group === group);
  if (allowed.length <= FEW_TILES) return <Grid modules={groups.flatMap(modulesOf)} />;
  return groups.map((group) => {
    const modules = modulesOf(group);
    return (
      modules.length > 0 && (
        <Section key={group} title={t(`group.${group}`)}>
          <Grid modules={modules} />
        </Section>
      )
    );
  });
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { padding: space.md / 2 },
  tile: { flexGrow: 1, alignItems: 'center', gap: space.sm, paddingHorizontal: space.sm },
});
