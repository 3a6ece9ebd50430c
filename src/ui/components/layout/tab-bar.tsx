import type { BottomTabBarProps, BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/ui/tokens';

import { Touchable } from '../buttons/touchable';
import { Icon, type IconName } from '../content/icon';
import { Text } from '../content/text';

/** The icons that have both a filled and an outline form. */
type TabIconName = {
  [Name in IconName]: `${Name}-outline` extends IconName ? Name : never;
}[IconName];

interface TabDefinition {
  title: string;
  icon: TabIconName;
  badgeCount?: number;
}

const MAX_BADGE_COUNT = 99;

/** Returns the `options` of a `Tabs.Screen` that `TabBar` displays. */
export function createTabOptions({
  title,
  icon,
  badgeCount,
}: TabDefinition): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    tabBarBadge: badgeCount,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={22}
        color={focused ? colors.brand : colors.textSecondary}
      />
    ),
  };
}

interface TabProps {
  options: BottomTabNavigationOptions;
  isFocused: boolean;
  onPress: () => void;
}

function Tab({
  options: { title, tabBarIcon, tabBarBadge },
  isFocused,
  onPress,
}: TabProps): ReactElement {
  const { t } = useTranslation();
  const color = isFocused ? colors.brand : colors.textSecondary;
  const badgeCount = Number(tabBarBadge ?? 0);
  const label =
    badgeCount > 0 ? `${title}, ${t('common.unreadCount', { count: badgeCount })}` : title;

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isFocused}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isFocused && styles.focusedIndicator]}>
        {tabBarIcon?.({ focused: isFocused, color, size: 22 })}
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Text
              variant="tab"
              weight="bold"
              color={colors.textInverse}
              allowFontScaling={false}
              style={styles.badgeText}
            >
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="tab"
        weight={isFocused ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </Text>
    </Touchable>
  );
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
    >
      {state.routes.map((route, index) => {
        const isFocused = state.index === index;

        function selectTab(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <Tab
            key={route.key}
            options={descriptors[route.key]?.options ?? {}}
            isFocused={isFocused}
            onPress={selectTab}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  // A tab grows past the common width when its label needs it, so five fit at 320 points.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 60,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  indicator: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  focusedIndicator: { backgroundColor: colors.brandBackground },
  badge: {
    position: 'absolute',
    top: -4,
    start: 28,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.brand,
  },
  badgeText: { lineHeight: 16 },
});
