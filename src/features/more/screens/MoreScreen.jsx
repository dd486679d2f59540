import { useNavigationState } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { useFeatureEntries } from '../../../core/featureRegistry';
import * as ROUTES from '../../../core/routes';
import { Screen, ScrollContent, useTheme } from '../../../design-system';
import { PersonCard } from '../../members/components/PersonCard';
import { WorkspaceSwitcher } from '../../workspaces/components/WorkspaceSwitcher';
import { MenuGroup } from '../components/MenuGroup';

const TONE_BY_SECTION = {
  sales: 'primary',
  customers: 'warning',
  support: 'success',
  marketing: 'info',
  workspace: 'neutral',
  personal: 'neutral',
};

/** Leaves out the screens that the member's tab bar already offers. */
function useMenuItems() {
  const tabNames = useNavigationState((state) => (state.type === 'tab' ? state.routeNames : null));
  return useFeatureEntries('menuItems').filter((menuItem) => !tabNames?.includes(menuItem.screen));
}

export function MoreScreen({ navigation }) {
  const { t } = useTranslation('more');
  const { colors } = useTheme();
  const { user, member } = useProfile();
  const menuItems = useMenuItems();

  return (
    <Screen title={t('title')} subtitle={<WorkspaceSwitcher />}>
      <ScrollContent>
        <PersonCard
          aria-label={t('profile')}
          avatarName={user.displayName}
          title={user.displayName}
          caption={user.email}
          memberRole={member.role}
          trailing={<ChevronRight size={18} color={colors.textTertiary} />}
          onPress={() => navigation.navigate(ROUTES.PROFILE)}
        />
        {Object.entries(TONE_BY_SECTION).map(([section, tone]) => (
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
