import Bell from 'lucide-react-native/icons/bell';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { useFeatureEntries } from '../../../core/featureRegistry';
import * as ROUTES from '../../../core/routes';
import { Screen, TabPager } from '../../../design-system';
import { useUnreadNotificationCount } from '../../notifications/hooks';
import { SetupChecklist } from '../../settings/components/SetupChecklist';
import { WorkspaceSwitcher } from '../../workspaces/components/WorkspaceSwitcher';
import { useGreeting } from '../hooks';

const INITIAL_TAB_KEY_BY_ROLE = {
  admin: 'sales',
  manager: 'sales',
  rep: 'sales',
  agent: 'support',
  marketer: 'marketing',
};

export function DashboardScreen({ navigation }) {
  const { t } = useTranslation('dashboard');
  const { member } = useProfile();
  const greeting = useGreeting();
  const unreadCount = useUnreadNotificationCount();
  const initialKey = INITIAL_TAB_KEY_BY_ROLE[member.role];
  const [selectedKey, setSelectedKey] = useState(initialKey);
  const tabs = useFeatureEntries('dashboardTabs').map((tab) => ({
    ...tab,
    label: t(tab.labelKey),
  }));

  const actions = [
    { icon: Search, label: t('actions.search'), onPress: () => navigation.navigate(ROUTES.SEARCH) },
    {
      icon: Bell,
      label: t('notifications', { count: unreadCount }),
      badgeCount: unreadCount,
      onPress: () => navigation.navigate(ROUTES.NOTIFICATIONS),
    },
  ];

  return (
    <Screen title={greeting} subtitle={<WorkspaceSwitcher />} actions={actions}>
      <TabPager
        tabs={tabs}
        selectedKey={selectedKey}
        onSelect={setSelectedKey}
        renderPage={({ key, component: TabContent }) => (
          <TabContent header={key === initialKey && <SetupChecklist />} />
        )}
      />
    </Screen>
  );
}
