import { useTranslation } from 'react-i18next';
import { Button, Card, ListGroup, Notice, ShimmerBlock, useAction } from '../../../design-system';
import { getErrorMessage } from '../../../i18n/errorMessages';

/** The loaded pages of `list`, a result of useServerList. */
export function PagedListGroup({ title, list, renderItem }) {
  const { t } = useTranslation('dataTransfer');
  const [loadMore, isLoadingMore] = useAction(list.loadMore);

  if (list.isLoading) {
    return (
      <Card accessible role="progressbar" aria-label={t('states.loading')} gap="sm">
        <ShimmerBlock width={160} height={14} />
        <ShimmerBlock width={220} />
      </Card>
    );
  }
  return (
    <>
      {list.records.length > 0 && (
        <ListGroup title={title}>
          {list.records.map(renderItem)}
          {list.hasMore && (
            <Button
              variant="text"
              label={t('showMore')}
              isLoading={isLoadingMore}
              onPress={loadMore}
            />
          )}
        </ListGroup>
      )}
      {list.error && (
        <Notice
          tone="warning"
          title={title}
          message={getErrorMessage(list.error)}
          action={{ label: t('actions.tryAgain'), onPress: list.refresh }}
        />
      )}
    </>
  );
}
