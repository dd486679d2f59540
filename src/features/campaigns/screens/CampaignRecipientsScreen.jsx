import { useTranslation } from 'react-i18next';
import { EmptyState, RecordList, Screen } from '../../../design-system';
import { useCachedRecord } from '../../../sync/useRecord';
import { useExportMenu } from '../../dataTransfer/hooks';
import { APPEARANCE_BY_STAT } from '../campaignPresentation';
import { RecipientRow } from '../components/RecipientRow';
import { useRecipientList } from '../hooks';

export function CampaignRecipientsScreen({ route }) {
  const { t } = useTranslation('campaigns');
  const { id, stat } = route.params;
  const campaign = useCachedRecord('campaigns', id);
  const list = useRecipientList(id, stat);
  const title = t(`stats.${stat}`);
  const exportMenu = useExportMenu('campaign-recipients', { campaignId: id, stat }, title);

  return (
    <Screen title={title} subtitle={campaign?.name} actions={[exportMenu]}>
      <RecordList
        list={list}
        emptyState={
          <EmptyState
            {...APPEARANCE_BY_STAT[stat]}
            title={t('recipients.emptyTitle')}
            message={t(`recipients.emptyMessages.${stat}`)}
          />
        }
        renderItem={({ item }) => <RecipientRow recipient={item} stat={stat} />}
      />
    </Screen>
  );
}
