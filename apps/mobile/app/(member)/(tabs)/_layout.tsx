import { Tabs } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { OfflineStrip } from '@/components/data/offline-strip';
import { TabBar, tabIcon, useTabOptions } from '@/components/ui/tab-options';
import { useUnreadConversations } from '@/hooks/community/use-unread-conversations';
import { usePaywallAfterSignIn } from '@/hooks/use-paywall-after-sign-in';

export default function TabsLayout() {
  const { t } = useTranslation();
  usePaywallAfterSignIn();
  const unread = useUnreadConversations();
  return (
    <Tabs
      screenOptions={useTabOptions()}
      tabBar={(props) => (
        <>
          <OfflineStrip />
          <TabBar {...props} />
        </>
      )}
    >
      <Tabs.Screen name="index" options={{ title: t('tabs.content'), tabBarIcon: tabIcon('home') }} />
      <Tabs.Screen name="fitness" options={{ title: t('tabs.fitness'), tabBarIcon: tabIcon('barbell') }} />
      <Tabs.Screen
        name="questions"
        options={{ title: t('tabs.coaching'), tabBarIcon: tabIcon('help-circle') }}
      />
      <Tabs.Screen name="legal" options={{ title: t('tabs.legal'), tabBarIcon: tabIcon('briefcase') }} />
      <Tabs.Screen
        name="community"
        options={{
          title: t('tabs.community'),
          tabBarIcon: tabIcon('chatbubbles'),
          tabBarBadge: unread || undefined,
        }}
      />
      <Tabs.Screen name="profile" options={{ title: t('tabs.profile'), tabBarIcon: tabIcon('person') }} />
    </Tabs>
  );
}
