import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { DetailShimmer } from './Shimmer';
import { ErrorState, MissingRecordState } from './StandardStates';

function FallbackContent({ isLoading, error, refresh }) {
  if (isLoading) {
    return <DetailShimmer />;
  }
  return (
    <ScrollContent>
      {error ? <ErrorState error={error} onRetry={refresh} /> : <MissingRecordState />}
    </ScrollContent>
  );
}

/** The screen for a useRecord `query` that has no record. */
export function RecordFallbackScreen({ title, query }) {
  return (
    <Screen title={title}>
      <FallbackContent {...query} />
    </Screen>
  );
}
