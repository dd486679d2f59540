import { useServerList } from '../../sync/useServerList';
import { useServerQuery } from '../../sync/useServerQuery';

/** A period's instants change overnight, so its name is the key that stays readable offline. */
export function usePipelineReview(periodName, parameters) {
  const { ownerId, pipelineId } = parameters;
  return useServerQuery({
    queryKey: ['pipeline-review', { periodName, ownerId, pipelineId }],
    fetchData: (api) => api.get('/pipeline-review', parameters),
    entities: ['opportunities', 'stages', 'targets'],
  });
}

export function useReviewEntryList(parameters) {
  return useServerList({
    queryKey: ['pipeline-review-entries', parameters],
    fetchPage: (api, cursor) =>
      api.getPage('/pipeline-review/opportunities', { ...parameters, cursor }),
    entities: ['opportunities'],
  });
}
