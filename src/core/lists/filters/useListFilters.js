import { useCallback, useState } from 'react';
import { haveSameFilters, normalizeFilters } from './listFilters';

/**
 * Holds a list's filters. `routeFilters` replace the default ones, even when they are empty, so a
 * list equals the figure that opened it. New ones also apply to a list that is open.
 * @param {import('./listFilters').ListDeclaration} declaration
 */
export function useListFilters(declaration, routeFilters) {
  const [filters, setFilters] = useState(() =>
    normalizeFilters(declaration, routeFilters ?? declaration.defaultFilters),
  );
  const [appliedRouteFilters, setAppliedRouteFilters] = useState(routeFilters);
  const replaceFilters = (nextFilters) => setFilters(normalizeFilters(declaration, nextFilters));
  const updateFilters = useCallback(
    (changes) =>
      setFilters((previous) => normalizeFilters(declaration, { ...previous, ...changes })),
    [declaration],
  );

  if (routeFilters !== appliedRouteFilters) {
    setAppliedRouteFilters(routeFilters);
    replaceFilters(routeFilters ?? filters);
  }

  return {
    declaration,
    filters,
    hasRouteFilters:
      Boolean(routeFilters) && haveSameFilters(declaration.entity, routeFilters, filters),
    replaceFilters,
    updateFilters,
    clearFilters: () => replaceFilters({ sort: filters.sort }),
  };
}
