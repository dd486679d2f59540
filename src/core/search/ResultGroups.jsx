import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorState,
  MetricsShimmer,
  ListGroup,
  PartialListNotice,
} from '../../design-system';
import { ResultRow } from './ResultRow';

const MAX_GROUP_ROW_COUNT = 4;

/** The first results of each section of SearchSections. */
export function ResultGroups({ sections, emptyState, onSelect, onShowAll }) {
  const { t } = useTranslation('search');
  const matchingSections = sections.filter(({ list }) => list.records.length > 0);
  const failedList = sections.find(({ list }) => list.error)?.list;

  if (matchingSections.length === 0 && sections.some(({ list }) => list.isLoading)) {
    return <MetricsShimmer />;
  }
  if (matchingSections.length === 0 && failedList) {
    return <ErrorState error={failedList.error} onRetry={failedList.refresh} />;
  }
  return (
    <>
      {sections.some(({ list }) => list.isPartial) && <PartialListNotice />}
      {matchingSections.length === 0 && emptyState}
      {matchingSections.map(({ recordType, list }) => (
        <ListGroup key={recordType.entity} title={t(`${recordType.entity}:title`)}>
          {list.records.slice(0, MAX_GROUP_ROW_COUNT).map((record) => (
            <ResultRow
              key={record.id}
              recordType={recordType}
              record={record}
              onSelect={onSelect}
            />
          ))}
          {onShowAll && list.records.length > MAX_GROUP_ROW_COUNT && (
            <Button
              variant="text"
              size="compact"
              label={t('showAll')}
              onPress={() => onShowAll(recordType.entity)}
            />
          )}
        </ListGroup>
      ))}
    </>
  );
}
