import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { useFeatureEntries } from '../../../core/featureRegistry';
import { Screen, ScrollContent } from '../../../design-system';
import { MenuGroup } from '../../more/components/MenuGroup';
import { listSettingsGroups } from '../settingsGroups';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { workspace } = useProfile();
  const groups = listSettingsGroups(useFeatureEntries('menuItems'));

  return (
    <Screen title={t('title')} subtitle={workspace.name}>
      <ScrollContent>
        {groups.map(({ name, tone, menuItems }) => (
          <MenuGroup key={name} title={t(`groups.${name}`)} tone={tone} menuItems={menuItems} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
