import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { usePlatform } from '../../platform/PlatformContext';
import { PageSelectionContext } from '../../utils/useIsInView';
import { layoutStyles } from './Stack';
import { TopTabs } from './TopTabs';

/** Top tabs over swipeable pages. `renderPage(tab)` runs for the selected tab and its neighbours. */
export function TabPager({ tabs, selectedKey, onSelect, renderPage }) {
  const { PagerView } = usePlatform().components;
  const pagerRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const selectedIndex = Math.max(
    0,
    tabs.findIndex((tab) => tab.key === selectedKey),
  );

  const pagerIndex = useRef(selectedIndex);

  // After a swipe the pager is already there, and setPage would undo a second swipe in progress.
  useEffect(() => {
    if (pagerIndex.current === selectedIndex) {
      return;
    }

    pagerIndex.current = selectedIndex;
    if (isMotionReduced) {
      pagerRef.current.setPageWithoutAnimation(selectedIndex);
    } else {
      pagerRef.current.setPage(selectedIndex);
    }
  }, [selectedIndex, isMotionReduced]);

  function handlePageSelected({ nativeEvent: { position } }) {
    pagerIndex.current = position;
    onSelect(tabs[position].key);
  }

  return (
    <View style={layoutStyles.fill}>
      <TopTabs tabs={tabs} selectedKey={tabs[selectedIndex]?.key} onSelect={onSelect} />
      <PagerView
        // The native pager does not follow pages that are added, removed or reordered.
        key={tabs.map((tab) => tab.key).join()}
        ref={pagerRef}
        initialPage={selectedIndex}
        onPageSelected={handlePageSelected}
        style={layoutStyles.fill}
      >
        {tabs.map((tab, index) => (
          <View
            key={tab.key}
            collapsable={false}
            aria-hidden={index !== selectedIndex}
            style={PAGE_STYLE}
          >
            <PageSelectionContext value={index === selectedIndex}>
              {Math.abs(index - selectedIndex) <= 1 && renderPage(tab)}
            </PageSelectionContext>
          </View>
        ))}
      </PagerView>
    </View>
  );
}

// The pager ignores `flex` on its pages.
const PAGE_STYLE = { width: '100%', height: '100%' };
