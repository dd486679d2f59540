import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, TopTabs, useScrollIntoView } from '../../design-system';
import { formatNumber } from '../../utils/numbers';
import { useDetailEntries } from './hooks';

function LabelWithCount({ label, useCount, record }) {
  const count = useCount(record);
  return count ? `${label} ${formatNumber(count)}` : label;
}

/**
 * The tabs of a detail screen, for use inside a ScrollContent: Timeline, Details, the manifests'
 * `detailTabs`, and then `extraTabs`.
 * @param {object} props `timeline` and `details` are the content of those tabs.
 * @param {{ key: string, label: string, content: import('react').ReactNode }[]} [props.extraTabs]
 */
export function DetailTabs({ parentType, record, timeline, details, extraTabs = [] }) {
  const { t } = useTranslation();
  const [selectedKey, setSelectedKey] = useState('timeline');
  const [tabsRef, scrollIntoView] = useScrollIntoView();
  const featureTabs = useDetailEntries('detailTabs', parentType, record).map(
    ({ key, labelKey, useCount, component: Content }) => ({
      key,
      label: useCount ? (
        <LabelWithCount label={t(labelKey)} useCount={useCount} record={record} />
      ) : (
        t(labelKey)
      ),
      content: <Content parentType={parentType} record={record} />,
    }),
  );
  const tabs = [
    { key: 'timeline', label: t('detailTabs.timeline'), content: timeline },
    { key: 'details', label: t('detailTabs.details'), content: details },
    ...featureTabs,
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
