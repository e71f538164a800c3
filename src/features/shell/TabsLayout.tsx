import { Tabs, type BottomTabBarButtonProps } from 'expo-router/js-tabs';
import { PlatformPressable } from 'expo-router/react-navigation';
import Bell from 'lucide-react-native/icons/bell';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shellCopy } from '@/i18n/shell';
import { TAB_BAR_HEIGHT, useTheme } from '@/ui/theme';
import { inkOn } from '@/ui/theme/color';
import { FONTS } from '@/ui/theme/fonts';
import { useSingleTap } from '@/ui/useSingleTap';

import { useDueCount } from '../reminders/useDueCount';
import { screenLayout } from './navigation';

const TABS = [
  { route: 'index', title: shellCopy.tabs.items, Glyph: Package },
  { route: 'organize', title: shellCopy.tabs.organize, Glyph: LayoutGrid },
  { route: 'discover', title: shellCopy.tabs.discover, Glyph: ChartColumn },
  { route: 'reminders', title: shellCopy.tabs.reminders, Glyph: Bell },
];

/** A sheet's last button lies over the tab bar, where its second tap would land. */
function TabButton({ onPress = () => undefined, ...props }: BottomTabBarButtonProps): ReactElement {
  return <PlatformPressable {...props} onPress={useSingleTap(onPress)} />;
}

export function TabsLayout(): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const due = useDueCount();
  return (
    <Tabs
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        tabBarButton: (props) => <TabButton {...props} />,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
        tabBarLabelStyle: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
        tabBarBadgeStyle: {
          fontFamily: FONTS.bold,
          backgroundColor: colors.danger,
          color: inkOn(colors.danger),
        },
      }}
    >
      {TABS.map(({ route, title, Glyph }) => {
        const badged = route === 'reminders' && due > 0;
        return (
          <Tabs.Screen
            key={route}
            name={route}
            options={{
              title,
              tabBarAccessibilityLabel: badged ? shellCopy.withDue(title, due) : title,
              tabBarBadge: badged ? (due > 99 ? '99+' : due) : undefined,
              tabBarIcon: ({ focused }) => (
                <Glyph size={24} color={focused ? colors.accent : colors.muted} />
              ),
            }}
          />
        );
      })}
    </Tabs>
  );
}
