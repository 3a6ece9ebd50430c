import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnreadCount } from '@/hooks/use-communications';
import { createTabOptions, TabBar } from '@/ui/components';

export default function ProfessionalTabsLayout(): ReactElement {
  const { t } = useTranslation();
  const badgeCount = useUnreadCount();

  return (
    <Tabs tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen
        name="search"
        options={createTabOptions({ title: t('tabs.search'), icon: 'search' })}
      />
      <Tabs.Screen
        name="patients"
        options={createTabOptions({ title: t('tabs.patients'), icon: 'people' })}
      />
      <Tabs.Screen
        name="screen"
        options={createTabOptions({ title: t('tabs.screen'), icon: 'shield-checkmark' })}
      />
      <Tabs.Screen
        name="professional-alerts"
        options={createTabOptions({ title: t('tabs.alerts'), icon: 'notifications', badgeCount })}
      />
    </Tabs>
  );
}
