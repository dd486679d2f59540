import { useNavigation } from '@react-navigation/native';
import MailX from 'lucide-react-native/icons/mail-x';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePermission } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import {
  EmptyState,
  RecordList,
  Screen,
  spacing,
  TopTabs,
  useMenuAction,
} from '../../../design-system';
import { useCachedRecords } from '../../../sync/useRecordList';
import { useExportAction } from '../../dataTransfer/hooks';
import { ALL_STATES_KEY, listCampaignTabs } from '../campaignTabs';
import { CampaignPauseNotice } from '../components/CampaignPauseNotice';
import { CampaignRow } from '../components/CampaignRow';
import { useCampaignList } from '../hooks';

function useListMenu(state) {
  const { t } = useTranslation('campaigns');
  const navigation = useNavigation();
  const exportAction = useExportAction('campaigns', { state });
  const suppressionsAction = {
    icon: MailX,
    label: t('suppressions.title'),
    description: t('suppressions.subtitle'),
    onPress: () => navigation.navigate(ROUTES.SUPPRESSIONS),
  };

  return useMenuAction(t('title'), [suppressionsAction, exportAction]);
}

export function CampaignsScreen({ navigation, route }) {
  const { t } = useTranslation('campaigns');
  const canEdit = usePermission('marketing.edit');
  const [selectedKey, setSelectedKey] = useState(route.params?.filters?.state ?? ALL_STATES_KEY);
  const campaigns = useCachedRecords('campaigns');
  const state = selectedKey === ALL_STATES_KEY ? undefined : selectedKey;
  const list = useCampaignList(state);
  const menuAction = useListMenu(state);

  const addAction = canEdit && {
    label: t('add'),
    icon: Plus,
    onPress: () => navigation.navigate(ROUTES.CAMPAIGN_FORM),
  };

  const emptyState = (
    <EmptyState
      icon={Megaphone}
      title={t(`empty.${selectedKey}.title`)}
      message={t(`empty.${selectedKey}.message`)}
      action={campaigns.length === 0 && addAction}
    />
  );

  return (
    <Screen
      title={t('title')}
      subtitle={list.total !== undefined && t('count', { count: campaigns.length })}
      actions={[menuAction]}
      addAction={campaigns.length > 0 && addAction}
    >
      <CampaignPauseNotice style={styles.notice} />
      {campaigns.length > 0 && (
        <TopTabs
          tabs={listCampaignTabs(campaigns, selectedKey)}
          selectedKey={selectedKey}
          onSelect={setSelectedKey}
        />
      )}
      <RecordList
        key={selectedKey}
        list={list}
        emptyState={emptyState}
        renderItem={({ item }) => <CampaignRow campaign={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
