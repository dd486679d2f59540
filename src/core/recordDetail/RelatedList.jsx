import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  ErrorState,
  ListGroup,
  ListItem,
  MetricsShimmer,
  PartialListNotice,
} from '../../design-system';

// The rows scroll with their screen and are not virtualized.
const PAGE_SIZE = 20;

/**
 * A detail tab that lists related records.
 * @param {object} props
 * @param {object[]} props.lists The useRecordList results from which `rows` come.
 * @param {import('react').ReactElement[]} props.rows
 * @param {object} props.emptyItem ListItem props.
 * @param {{ label: string, onPress: Function } | false} [props.addAction]
 */
export function RelatedList({ lists, rows, emptyItem, addAction, children }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const failedList = lists.find((list) => list.error);

  function showMoreRows() {
    setVisibleCount(visibleCount + PAGE_SIZE);
    if (visibleCount + PAGE_SIZE > rows.length) {
      lists.forEach((list) => list.loadMore());
    }
  }

  if (rows.length === 0 && lists.some((list) => list.isLoading)) {
    return <MetricsShimmer />;
  }
  if (rows.length === 0 && failedList) {
    return <ErrorState error={failedList.error} onRetry={failedList.refresh} />;
  }
  return (
    <Column gap="md">
      {lists.some((list) => list.isPartial) && <PartialListNotice />}
      <ListGroup>
        {rows.length > 0 ? rows.slice(0, visibleCount) : <ListItem {...emptyItem} />}
      </ListGroup>
      {(rows.length > visibleCount || lists.some((list) => list.hasMore)) && (
        <Button variant="text" label={t('detailTabs.showMore')} onPress={showMoreRows} />
      )}
      {children}
      {addAction && <Button variant="tonal" icon={Plus} {...addAction} />}
    </Column>
  );
}
