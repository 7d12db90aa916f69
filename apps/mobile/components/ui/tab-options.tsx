import {
  BottomTabBar,
  type BottomTabBarButtonProps,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { selectionAsync } from 'expo-haptics';
import { useEffect } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { Icon, type IconName } from './icon';
import { preloadSheets } from './sheet-loader';
import { Text } from './text';

const BAR_HEIGHT = 56;

type Outlined<Name> = Name extends `${infer Filled}-outline` ? Filled : never;

/** A tab's `tabBarIcon`: filled while the tab is open, an outline otherwise. */
export function tabIcon(name: Outlined<IconName> & IconName): BottomTabNavigationOptions['tabBarIcon'] {
  return function TabIcon({ focused, color }) {
    return <Icon name={focused ? name : `${name}-outline`} size={24} color={color} />;
  };
}

function TabButton({
  children,
  onPress,
  role,
  'aria-label': label,
  'aria-selected': selected,
}: BottomTabBarButtonProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-selected={selected}
      onPress={(event) => {
        if (Platform.OS !== 'web') void selectionAsync();
        onPress?.(event);
      }}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

/** The navigator's `tabBar`: a landmark for screen readers, with the tabs kept to the page's column. */
export function TabBar(props: BottomTabBarProps) {
  const colors = useColors();
  return (
    <View
      role="navigation"
      style={[styles.ground, { backgroundColor: colors.card, borderColor: colors.divider }]}
    >
      <View style={styles.column}>
        <BottomTabBar {...props} />
      </View>
    </View>
  );
}

export function useTabOptions(): BottomTabNavigationOptions {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // The tabs are the first thing after signing in, and any of them may ask for a confirmation.
  useEffect(preloadSheets, []);
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.muted,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: { height: BAR_HEIGHT + insets.bottom, borderTopWidth: 0, elevation: 0 },
    tabBarBadgeStyle: {
      backgroundColor: colors.primary,
      color: colors.onPrimary,
      fontSize: 11,
      top: -2,
      end: -8,
    },
    tabBarButton: (props) => <TabButton {...props} />,
    tabBarLabel: ({ color, children }) => (
      <Text numberOfLines={1} maxFontSizeMultiplier={1.15} style={[styles.label, { color }]}>
        {children}
      </Text>
    ),
  };
}

const styles = StyleSheet.create({
  ground: { borderTopWidth: StyleSheet.hairlineWidth },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  label: { fontSize: 11, lineHeight: 15, fontWeight: '500' },
});
