import { useTranslation } from 'react-i18next';
import { EmptyState, RecordList, Screen } from '../../../design-system';
import { useCachedRecord } from '../../../sync/useRecord';
import { APPEARANCE_BY_STAT } from '../campaignPresentation';
import { RecipientRow } from '../components/RecipientRow';
import { useRecipientList } from '../hooks';

export function CampaignRecipientsScreen({ route }) {
  const { t } = useTranslation('campaigns');
  const { id, stat } = route.params;
  const campaign = useCachedRecord('campaigns', id);
  const list = useRecipientList(id, stat);

  return (
    <Screen title={t(`stats.${stat}`)} subtitle={campaign?.name}>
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
