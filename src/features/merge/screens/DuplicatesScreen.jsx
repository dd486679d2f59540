import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, RecordList, Screen, spacing, TopTabs } from '../../../design-system';
import { DuplicatePairCard } from '../components/DuplicatePairCard';
import { useLikelyDuplicates, useOpenPairs } from '../suggestionHooks';

const ENTITIES = ['leads', 'contacts'];

/** The server compares a page of records at a time, newest first. */
function DuplicatePairList({ entity }) {
  const { t } = useTranslation('merge');
  const [cursor, setCursor] = useState();
  const { data, ...query } = useLikelyDuplicates({ entity, cursor });
  const pairs = useOpenPairs(entity, data?.pairs ?? []);

  const nextPageAction = Boolean(data?.nextCursor) && {
    label: t('suggestions.checkOlder', { context: entity }),
    onPress: () => setCursor(data.nextCursor),
  };

  return (
    <RecordList
      list={{ ...query, records: pairs }}
      renderItem={({ item }) => <DuplicatePairCard entity={entity} pair={item} />}
      ListFooterComponent={
        nextPageAction ? <Button variant="text" style={styles.footer} {...nextPageAction} /> : null
      }
      emptyState={
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t(
            nextPageAction || cursor ? 'suggestions.emptyPageTitle' : 'suggestions.emptyTitle',
          )}
          message={t('suggestions.emptyMessage', { context: entity })}
          action={nextPageAction}
        />
      }
    />
  );
}

export function DuplicatesScreen() {
  const { t } = useTranslation('merge');
  const [entity, setEntity] = useState(ENTITIES[0]);
  const tabs = ENTITIES.map((key) => ({ key, label: t(`${key}:title`) }));

  return (
    <Screen title={t('suggestions.title')}>
      <TopTabs tabs={tabs} selectedKey={entity} onSelect={setEntity} style={styles.tabs} />
      <DuplicatePairList key={entity} entity={entity} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginBottom: spacing.sm },
  footer: { marginTop: spacing.md },
});
