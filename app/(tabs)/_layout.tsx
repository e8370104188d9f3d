import { Redirect } from 'expo-router';
import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/shell/TabBar';
import { Icon, type IconName } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useSession } from '@/hooks/useSession';

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Icon name={icon} size={size} color={focused ? 'brandForeground' : 'foregroundSubtle'} />
    ),
  };
}

export default function TabsLayout(): ReactElement {
  const { tabs } = useI18n().t.shell;
  const { status } = useSession();

  // Redirect waits for focus, so a screen that is open above the tabs stays open.
  if (status === 'expired') return <Redirect href="/welcome" />;
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" options={createTabOptions(tabs.toCollect, 'location-outline')} />
      <Tabs.Screen name="on-board" options={createTabOptions(tabs.onBoard, 'cube-outline')} />
      <Tabs.Screen name="settings" options={createTabOptions(tabs.settings, 'settings-outline')} />
    </Tabs>
  );
}
