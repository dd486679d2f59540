import { useIsInView } from '../utils/useIsInView';

/**
 * Returns the `enabled` option of a query that depends on `entities`. Screens stay mounted out of
 * view, where each teammate's edit would refetch it. There it only loads a missing value, and it is
 * refetched when it comes into view.
 */
export function useFetchCondition(entities) {
  const isInView = useIsInView();
  return ({ state }) => isInView || entities.length === 0 || state.data === undefined;
}
