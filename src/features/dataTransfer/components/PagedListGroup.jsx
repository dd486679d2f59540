import { useTranslation } from 'react-i18next';
import { Button, Card, ListGroup, Notice, ShimmerBlock } from '../../../design-system';
import { getErrorMessage } from '../../../i18n/errorMessages';

/** The loaded pages of `list`, a result of usePastImports or useImportRows. */
export function PagedListGroup({ title, list: { query, items }, renderItem }) {
  const { t } = useTranslation('dataTransfer');

  if (query.isPending) {
    return (
      <Card accessible role="progressbar" aria-label={t('states.loading')} gap="sm">
        <ShimmerBlock width={160} height={14} />
        <ShimmerBlock width={220} />
      </Card>
    );
  }
  return (
    <>
      {items.length > 0 && (
        <ListGroup title={title}>
          {items.map(renderItem)}
          {query.hasNextPage && (
            <Button
              variant="text"
              label={t('showMore')}
              isLoading={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage()}
            />
          )}
        </ListGroup>
      )}
      {query.isError && (
        <Notice
          tone="warning"
          title={title}
          message={getErrorMessage(query.error)}
          action={{ label: t('actions.tryAgain'), onPress: () => query.refetch() }}
        />
      )}
    </>
  );
}
