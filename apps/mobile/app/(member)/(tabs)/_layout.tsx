import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { OfflineStrip } from '@/components/data/offline-strip';
import { TabBar, type TabItem } from '@/components/ui/tab-bar';
import { useUnreadConversations } from '@/hooks/community/use-unread-conversations';
import { usePaywallAfterSignIn } from '@/hooks/use-paywall-after-sign-in';

const OPTIONS = { headerShown: false };

function Bar(props: BottomTabBarProps) {
  const { t } = useTranslation();
  const tabs: TabItem[] = [
    { name: 'index', label: t('tabs.content'), icon: 'home' },
    { name: 'fitness', label: t('tabs.fitness'), icon: 'barbell' },
    { name: 'questions', label: t('tabs.coaching'), icon: 'help-circle' },
    { name: 'legal', label: t('tabs.legal'), icon: 'briefcase' },
    { name: 'community', label: t('tabs.community'), icon: 'chatbubbles', count: useUnreadConversations() },
    { name: 'profile', label: t('tabs.profile'), icon: 'person' },
  ];
  return (
    <>
      <OfflineStrip />
      <TabBar {...props} tabs={tabs} />
    </>
  );
}

export default function TabsLayout() {
  usePaywallAfterSignIn();
  return (
    <Tabs screenOptions={OPTIONS} tabBar={(props) => <Bar {...props} />}>
      {/* The first tab is where Android's back button leads. */}
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
