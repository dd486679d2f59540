import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import { EmptyState, NoMatchesState, RecordList } from '../../../design-system';
import { OpportunityCard } from './OpportunityCard';

/**
 * Shows a list of opportunities with its add button.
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
  const navigation = useNavigation();
  const addAction = {
    label: t('add'),
    icon: Plus,
    onPress: () => navigation.navigate(ROUTES.OPPORTUNITY_FORM, { stageId }),
  };

  const emptyState =
    filterLabels.length > 0 ? (
      <NoMatchesState filterLabels={filterLabels} onClear={clearFilters} />
    ) : (
      <EmptyState
        icon={Handshake}
        title={t(`empty.${emptyVariant}.title`)}
        message={t(`empty.${emptyVariant}.message`)}
        action={addAction}
      />
    );

  return (
    <RecordList
      list={list}
      emptyState={emptyState}
      addAction={!selection.isSelecting && addAction}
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
