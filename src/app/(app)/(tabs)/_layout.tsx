import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import {
  formatPendingCount,
  usePendingApprovalCount,
} from '@/hooks/approvals/usePendingApprovalCount';
import { useColors } from '@/styles/theme';
import { typography } from '@/styles/tokens';

const TAB_BAR_HEIGHT = 54;

const TABS = [
  { route: 'index', name: 'clock', icon: 'time' },
  { route: 'shifts', name: 'shifts', icon: 'calendar' },
  { route: 'requests', name: 'requests', icon: 'file-tray' },
  { route: 'documents', name: 'documents', icon: 'folder' },
  { route: 'profile', name: 'profile', icon: 'person' },
] as const;

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const approvalCount = usePendingApprovalCount();
  const pendingCount = formatPendingCount(approvalCount);
  const approvalBadge = approvalCount > 0 && {
    tabBarBadge: pendingCount,
    tabBarAccessibilityLabel: t('approvals.tabLabel', {
      name: t('common.tabs.requests'),
      pendingCount,
    }),
  };
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: typography.tab,
        tabBarBadgeStyle: { backgroundColor: colors.alertFill, color: colors.onHeader },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, backgroundColor: colors.surface },
      }}
    >
      {TABS.map(({ route, name, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarAccessibilityLabel: t(`common.tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'primary' : 'muted'}
              />
            ),
            ...(route === 'requests' && approvalBadge),
          }}
        />
      ))}
    </Tabs>
  );
}
