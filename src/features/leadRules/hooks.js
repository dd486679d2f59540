import { useRecordList } from '../../sync/useRecordList';

export function useScoringRuleList() {
  return useRecordList('scoring-rules', { sort: 'points' });
}

export function useRoutingRuleList() {
  return useRecordList('routing-rules', { sort: 'precedence' });
}
