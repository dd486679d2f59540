import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, TopTabs, useScrollIntoView } from '../../../design-system';
import { useOpenTaskCount } from '../hooks';
import { RecordTasks } from './RecordTasks';

/**
 * The Timeline, Details and Tasks tabs of a detail screen, for use inside a ScrollContent.
 * @param {object} props `timeline` and `details` are the content of those tabs.
 * @param {{ key: string, label: string, content: import('react').ReactNode }[]} [props.extraTabs]
 */
export function RecordTabs({ parentType, parentId, timeline, details, extraTabs = [] }) {
  const { t } = useTranslation('tasks');
  const [selectedKey, setSelectedKey] = useState('timeline');
  const [tabsRef, scrollIntoView] = useScrollIntoView();
  const openTaskCount = useOpenTaskCount(parentId);
  const tabs = [
    { key: 'timeline', label: t('recordTabs.timeline'), content: timeline },
    { key: 'details', label: t('recordTabs.details'), content: details },
    {
      key: 'tasks',
      label: t('title'),
      count: openTaskCount,
      content: <RecordTasks parentType={parentType} parentId={parentId} />,
    },
    ...extraTabs,
  ];

  function selectTab(key) {
    setSelectedKey(key);
    scrollIntoView();
  }

  return (
    <>
      <View ref={tabsRef} collapsable={false} style={styles.tabs}>
        <TopTabs tabs={tabs} selectedKey={selectedKey} onSelect={selectTab} />
      </View>
      {tabs.find(({ key }) => key === selectedKey).content}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: -spacing.lg },
});
