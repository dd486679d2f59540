import Handshake from 'lucide-react-native/icons/handshake';
import { useTranslation } from 'react-i18next';
import { EmptyState, NoMatchesState, RecordList } from '../../../design-system';
import { useCachedRecords } from '../../../sync/useRecordList';
import { useAddOpportunityAction } from '../useAddOpportunityAction';
import { OpportunityCard } from './OpportunityCard';

/**
 * @param {object} props Also any RecordList prop.
 * @param {'list' | 'open' | 'won' | 'lost'} props.emptyVariant Selects the empty state's wording.
 * @param {string} [props.stageId] The stage of every row, in which a new opportunity starts.
 */
export function OpportunityList({
  list,
  emptyVariant,
  stageId,
  controls: { filterLabels, selection, clearFilters },
  ...listProps
}) {
  const { t } = useTranslation('opportunities');
  const addAction = useAddOpportunityAction(stageId);
  const hasOpportunities = useCachedRecords('opportunities').length > 0;

  const emptyState =
    filterLabels.length > 0 ? (
      <NoMatchesState filterLabels={filterLabels} onClear={clearFilters} />
    ) : (
      <EmptyState
        icon={Handshake}
        title={t(`empty.${emptyVariant}.title`)}
        message={t(`empty.${emptyVariant}.message`)}
        action={!hasOpportunities && addAction}
      />
    );

  return (
    <RecordList
      list={list}
      emptyState={emptyState}
      renderItem={({ item }) => (
        <OpportunityCard
          opportunity={item}
          showsStage={!stageId}
          {...selection.getRowProps(item)}
        />
      )}
      {...listProps}
    />
  );
}
