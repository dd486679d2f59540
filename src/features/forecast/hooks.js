import { useServerQuery } from '../../sync/useServerQuery';
import { toMonthParameters } from '../opportunities/closePeriods';
import { SALES_METRIC_ENTITIES } from '../opportunities/hooks';
import { fetchForecast } from './api';

export function useForecast({ ownerId, pipelineId, ...closeRange }) {
  const parameters = { ownerId, pipelineId, ...toMonthParameters(closeRange) };

  return useServerQuery({
    queryKey: ['forecast', parameters],
    fetchData: (api) => fetchForecast(api, parameters),
    entities: [...SALES_METRIC_ENTITIES, 'members'],
  });
}
