import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { FilterChips } from './filters/FilterBar';
import { SavedViewsChip } from './views/SavedViewList';

/** For a list with tabs: its `filterChips`, and the header's `filterAction`, which shows them. */
export function useCollapsibleFilters(controls, { label, isInitiallyVisible = false }) {
  const [isVisible, setIsVisible] = useState(isInitiallyVisible);

  return {
    filterAction: {
      icon: SlidersHorizontal,
      label,
      color: isVisible ? 'primary' : 'textPrimary',
      badgeCount: controls.activeChips.length,
      'aria-expanded': isVisible,
      onPress: () => setIsVisible(!isVisible),
    },
    filterChips: isVisible && (
      <FilterChips controls={controls}>
        <SavedViewsChip controls={controls} />
      </FilterChips>
    ),
  };
}
