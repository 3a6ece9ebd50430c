import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnreadCount } from '@/hooks/use-communications';
import { createTabOptions, TabBar } from '@/ui/components';

export default function PatientTabsLayout(): ReactElement {
  const { t } = useTranslation();
  const badgeCount = useUnreadCount();

  return (
    <Tabs tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen
        name="today"
        options={createTabOptions({ title: t('tabs.today'), icon: 'sunny' })}
      />
      <Tabs.Screen
        name="medications"
        options={createTabOptions({ title: t('tabs.medications'), icon: 'medkit' })}
      />
      <Tabs.Screen
        name="profile"
        options={createTabOptions({ title: t('tabs.profile'), icon: 'person' })}
      />
      <Tabs.Screen
        name="alerts"
        options={createTabOptions({ title: t('tabs.alerts'), icon: 'notifications', badgeCount })}
      />
      <Tabs.Screen
        name="more"
        options={createTabOptions({ title: t('tabs.more'), icon: 'grid' })}
      />
    </Tabs>
  );
}
