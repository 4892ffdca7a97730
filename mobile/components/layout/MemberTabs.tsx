import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, sizes, space, tones } from '@/constants/tokens';
import { OnCardContext, PlacementContext } from '@/contexts/placement';
import { useModules } from '@/hooks/useModules';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { Icon, Text, Touch, type IconName } from '../ui';
import { Gate } from './Gate';

function useTabs(): { routeName: string; title: string; icon: IconName }[] {
  const t = useText(commonText);
  return [
    { routeName: 'index', title: t('home'), icon: 'home-outline' },
    ...useModules().tabs.map(({ href, title, tabTitle = title, icon }) => ({
      routeName: href.slice(1),
      title: tabTitle(),
      icon,
    })),
  ];
}

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <OnCardContext value>
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {useTabs().map(({ routeName, title, icon }) => {
          const selected = state.routes[state.index]?.name === routeName;
          const tone = selected ? 'brand' : 'muted';
          return (
            <Touch
              key={routeName}
              role="tab"
              aria-label={title}
              aria-selected={selected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <View style={[styles.icon, selected && styles.selected]}>
                <Icon name={icon} tone={tone} size={24} />
              </View>
              <Text
                variant="caption"
                weight="semibold"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {title}
              </Text>
            </Touch>
          );
        })}
      </View>
    </OnCardContext>
  );
}

export function MemberTabs() {
  const tabs = useTabs();
  // The tab bar already keeps clear of the home bar.
  const insets = { ...useSafeAreaInsets(), bottom: 0 };
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ route, children }) => (
        <SafeAreaInsetsContext value={insets}>
          <PlacementContext
            value={tabs.some((tab) => tab.routeName === route.name) ? 'tab' : 'pushed'}
          >
            <Gate routeName={route.name}>{children}</Gate>
          </PlacementContext>
        </SafeAreaInsetsContext>
      )}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    maxWidth: sizes.content / 5,
    paddingHorizontal: 2,
    paddingVertical: 6,
  },
  icon: {
    paddingHorizontal: space.lg,
    paddingVertical: 3,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  selected: { backgroundColor: tones.brand.fill },
});
