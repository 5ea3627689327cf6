import { Tabs } from 'expo-router/js-tabs';
import ShortcutRouter from '../../src/components/documents/ShortcutRouter';
import NotificationRouter from '../../src/components/reminders/NotificationRouter';
import { TAB_ICONS } from '../../src/components/shell/routes';
import TabBar from '../../src/components/shell/TabBar';

function renderTabBar(tabBarProps) {
  return <TabBar {...tabBarProps} />;
}

export default function TabsLayout() {
  return (
    <>
      <Tabs tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        {Object.keys(TAB_ICONS).map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
      <NotificationRouter />
      <ShortcutRouter />
    </>
  );
}
