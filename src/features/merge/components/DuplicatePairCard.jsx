import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as ROUTES from '../../../core/routes';
import { Button, Card, layoutStyles, Pill, Row, spacing, useAction } from '../../../design-system';
import { buildSuggestionParams, describeReasons } from '../duplicatePairs';
import { usePairDismissal } from '../suggestionHooks';
import { MergeRecordItem } from './MergeRecordItem';

export function DuplicatePairCard({ entity, pair }) {
  const { t } = useTranslation('merge');
  const navigation = useNavigation();
  const [dismissPair] = useAction(usePairDismissal(entity));

  function openMerge() {
    navigation.navigate(ROUTES.MERGE_VALUES, buildSuggestionParams(entity, pair));
  }

  return (
    <Card style={styles.card}>
      <Row style={styles.reasons}>
        <Pill tone="warning" label={describeReasons(pair)} />
      </Row>
      <MergeRecordItem entity={entity} record={pair.survivor} />
      <MergeRecordItem entity={entity} record={pair.duplicate} />
      <Row align="stretch" style={styles.actions}>
        <Button
          variant="tonal"
          tone="neutral"
          size="compact"
          label={t('suggestions.dismiss')}
          onPress={() => dismissPair(pair)}
          style={layoutStyles.fill}
        />
        <Button
          variant="tonal"
          size="compact"
          label={t('suggestions.compare')}
          onPress={openMerge}
          style={layoutStyles.fill}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, gap: 0 },
  reasons: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  actions: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
