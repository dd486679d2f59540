import { useNavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen, ScrollContent } from '../../../design-system';
import { useFeatureEntries } from '../../featureRegistry';
import { WorkspaceSwitcher } from '../../workspaces/components/WorkspaceSwitcher';
import { MenuGroup } from '../components/MenuGroup';
import { ProfileCard } from '../components/ProfileCard';

const TONES_BY_SECTION = {
  sales: 'primary',
  support: 'success',
  marketing: 'info',
  workspace: 'neutral',
};

/** Leaves out the screens that the member's tab bar already offers. */
function useMenuItems() {
  const tabNames = useNavigationState((state) => (state.type === 'tab' ? state.routeNames : null));
  return useFeatureEntries('menuItems').filter((menuItem) => !tabNames?.includes(menuItem.screen));
}

export function MoreScreen({ navigation }) {
  const { t } = useTranslation('more');
  const menuItems = useMenuItems();

  return (
    <Screen title={t('title')} subtitle={<WorkspaceSwitcher />}>
      <ScrollContent>
        <ProfileCard onPress={() => navigation.navigate('Profile')} />
        {Object.entries(TONES_BY_SECTION).map(([section, tone]) => (
          <MenuGroup
            key={section}
            title={t(`sections.${section}`)}
            tone={tone}
            menuItems={menuItems.filter((menuItem) => menuItem.section === section)}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
