import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMoneyFormat } from '../../../core/money/MoneyFormat';
import {
  Avatar,
  ListItem,
  Meter,
  SearchableListGroup,
  SectionTitle,
  Typography,
} from '../../../design-system';
import { createRecordSearch } from '../../../utils/search';

const buildOwnerMatcher = createRecordSearch(['ownerName']);

/** `onOpenOpportunities(filters)` opens a row's or the table's list. `children` come last. */
export function RepTable({ periodLabel, repMetrics, onOpenOpportunities, children }) {
  const { t } = useTranslation('forecast');
  const formatAmount = useMoneyFormat();
  const rankedMetrics = [...repMetrics].sort(
    (first, second) => second.totalAmount - first.totalAmount,
  );

  return (
    <>
      <SectionTitle
        title={t('byRep', { period: periodLabel })}
        action={{ label: t('seeOpportunities'), onPress: () => onOpenOpportunities({}) }}
      />
      <SearchableListGroup
        items={rankedMetrics}
        buildMatcher={buildOwnerMatcher}
        renderItem={({ ownerId, ownerName, totalAmount, wonAmount, openCount }) => (
          <ListItem
            key={ownerId}
            icon={UserRoundX}
            tone="neutral"
            leading={ownerName && <Avatar name={ownerName} size={36} />}
            title={ownerName ?? t('unassigned')}
            description={t('wonAndOpen', {
              amount: formatAmount(wonAmount),
              count: openCount,
            })}
            trailing={
              <Typography variant="amount" align="right" style={styles.amount}>
                {formatAmount(totalAmount)}
              </Typography>
            }
            footer={
              rankedMetrics.length > 1 && (
                <View aria-hidden>
                  <Meter fraction={totalAmount / rankedMetrics[0].totalAmount} />
                </View>
              )
            }
            onPress={() => onOpenOpportunities({ ownerId: ownerId ?? 'none' })}
          />
        )}
      >
        {children}
      </SearchableListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  // Amounts of equal width give the meters beside them one scale.
  amount: { minWidth: 80 },
});
