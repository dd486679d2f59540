import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, TopTabs, useScrollIntoView } from '../../design-system';
import { formatNumber } from '../../utils/numbers';
import { useDetailEntries } from './hooks';

function LabelWithCount({ label, useCount, parentType, record }) {
  const count = useCount(record, parentType);
  return count ? `${label} ${formatNumber(count)}` : label;
}

/**
 * The tabs of a detail screen, for use inside a ScrollContent: the manifests' `detailTabs` that have
 * an `order`, Timeline, Details, their other tabs, and then `extraTabs`.
 * @param {object} props `timeline` and `details` are the content of those tabs.
 * @param {{ key: string, label: string, content: import('react').ReactNode }[]} [props.extraTabs]
 */
export function DetailTabs({ parentType, record, timeline, details, extraTabs = [] }) {
  const { t } = useTranslation();
  const [selectedKey, setSelectedKey] = useState();
  const [tabsRef, scrollIntoView] = useScrollIntoView();
  const featureTabs = useDetailEntries('detailTabs', parentType, record).map(
    ({ key, order, labelKey, useCount, component: Content }) => ({
      key,
      order,
      label: useCount ? (
        <LabelWithCount
          label={t(labelKey)}
          useCount={useCount}
          parentType={parentType}
          record={record}
        />
      ) : (
        t(labelKey)
      ),
      content: <Content parentType={parentType} record={record} />,
    }),
  );
  const tabs = [
    ...featureTabs.filter((tab) => tab.order).sort((first, second) => first.order - second.order),
    { key: 'timeline', label: t('detailTabs.timeline'), content: timeline },
    { key: 'details', label: t('detailTabs.details'), content: details },
    ...featureTabs.filter((tab) => !tab.order),
    ...extraTabs,
  ];
  const selectedTab = tabs.find(({ key }) => key === selectedKey) ?? tabs[0];

  function selectTab(key) {
    setSelectedKey(key);
    scrollIntoView();
  }

  return (
    <>
      <View ref={tabsRef} collapsable={false} style={styles.tabs}>
        <TopTabs tabs={tabs} selectedKey={selectedTab.key} onSelect={selectTab} />
      </View>
      {selectedTab.content}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: -spacing.lg },
});
