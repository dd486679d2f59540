import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { Screen, ScrollContent } from '../../../design-system';
import { useFeatureEntries } from '../../featureRegistry';
import { MenuGroup } from '../../more/components/MenuGroup';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { workspace } = useProfile();
  const menuItems = useFeatureEntries('menuItems').filter(({ section }) => section === 'settings');

  return (
    <Screen title={t('title')} subtitle={workspace.name}>
      <ScrollContent>
        <MenuGroup tone="primary" menuItems={menuItems} />
      </ScrollContent>
    </Screen>
  );
}
