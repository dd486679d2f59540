import { ScrollContent } from '../layout/ScrollContent';
import { ListShimmer } from './Shimmer';
import { ErrorState } from './StandardStates';

/** A screen's content while its useRecordList `list` is loading or has an error. */
export function ListFallback({ list: { error, refresh } }) {
  if (!error) {
    return <ListShimmer />;
  }

  return (
    <ScrollContent onRefresh={refresh}>
      <ErrorState error={error} onRetry={refresh} />
    </ScrollContent>
  );
}
