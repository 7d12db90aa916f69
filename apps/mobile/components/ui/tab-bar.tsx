import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { selectionAsync } from 'expo-haptics';
import { memo, useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { sizes } from '@/constants/theme';
import { usePaint } from '@/hooks/use-paint';
import { CountBadge } from './count-badge';
import { Icon, type IconName } from './icon';
import { preloadSheets } from './sheet-loader';
import { Text } from './text';
import { Touchable } from './touchable';

type Outlined<Name> = Name extends `${infer Filled}-outline` ? Filled : never;

/** `name` is the route's. The icon is filled while the tab is open, and an outline otherwise. */
export type TabItem = { name: string; label: string; icon: Outlined<IconName> & IconName; count?: number };

type TabProps = TabItem & { selected: boolean } & Pick<BottomTabBarProps, 'navigation'>;

const Tab = memo(function Tab({ name, label, icon, count = 0, selected, navigation }: TabProps) {
  const tone = selected ? 'primary' : 'muted';
  function open(): void {
    if (Platform.OS !== 'web') void selectionAsync();
    if (selected) return;
    navigation.navigate(name, navigation.getState().routes.find((route) => route.name === name)?.params);
  }
  return (
    // VoiceOver announces no role for a `tab`.
    <Touchable
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-selected={selected}
      onPress={open}
      style={styles.tab}
    >
      <Icon name={selected ? icon : `${icon}-outline`} size={24} tone={tone} />
      <Text tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.label}>
        {label}
      </Text>
      {count > 0 && (
        <View style={styles.count}>
          <CountBadge count={count} />
        </View>
      )}
    </Touchable>
  );
});

/** The navigator's `tabBar`. Its own redraws every tab on each change of screen, and speaks English on an iPhone. */
export function TabBar({ tabs, state, navigation, insets }: BottomTabBarProps & { tabs: TabItem[] }) {
  const { ground, edge } = usePaint();
  // The tabs are the first thing after signing in, and any of them may ask for a confirmation.
  useEffect(preloadSheets, []);
  const open = state.routes[state.index]?.name;
  const safeArea = { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View role="navigation" style={[styles.bar, ground.card, edge.divider, safeArea]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab) => (
          <Tab key={tab.name} {...tab} selected={tab.name === open} navigation={navigation} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: sizes.column, height: 56, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { fontSize: 11, lineHeight: 15, fontWeight: '500' },
  count: { position: 'absolute', top: 0, left: '52%', transform: [{ scale: 0.85 }] },
});
