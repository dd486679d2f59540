import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../../core/members/hooks';
import { useMoneyFormat, useScreenAmounts } from '../../../core/money/MoneyFormat';
import * as ROUTES from '../../../core/routes';
import {
  Column,
  EmptyState,
  ListGroup,
  ListItem,
  RecordList,
  Screen,
  Typography,
} from '../../../design-system';
import { usePipelineReview, useReviewEntryList } from '../hooks';

function EntryRow({ entry: { id, title, amount, ownerId, customerName, isReadable } }) {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const formatAmount = useMoneyFormat();
  const ownerName = useMember(ownerId)?.displayName ?? t('unassigned');

  return (
    <ListGroup>
      <ListItem
        title={title ?? t('opportunities:opportunity')}
        description={isReadable ? `${customerName} · ${ownerName}` : t('entries.unavailable')}
        trailing={<Typography variant="amount">{formatAmount(amount)}</Typography>}
        onPress={
          isReadable ? () => navigation.navigate(ROUTES.OPPORTUNITY_DETAIL, { id }) : undefined
        }
      />
    </ListGroup>
  );
}

function PartTotal({ part, amount }) {
  const { t } = useTranslation('review');
  const formatAmount = useMoneyFormat();

  return (
    <Column>
      <Typography variant="title">{formatAmount(amount)}</Typography>
      <Typography variant="label" color="textSecondary">
        {t(`entries.descriptions.${part}`)}
      </Typography>
    </Column>
  );
}

/** Route parameters: the review's `periodName` and `parameters`, and the `part` to list. */
export function ReviewEntriesScreen({ route }) {
  const { t } = useTranslation('review');
  const { periodName, parameters, part } = route.params;
  const amount = usePipelineReview(periodName, parameters).data?.[`${part}Amount`];
  const list = useReviewEntryList({ ...parameters, part });
  useScreenAmounts([amount, ...list.records.map((entry) => entry.amount)]);

  return (
    <Screen title={t(`entries.titles.${part}`)} subtitle={t(`periods.${periodName}`)}>
      <RecordList
        list={list}
        header={amount && <PartTotal part={part} amount={amount} />}
        emptyState={
          <EmptyState
            icon={Handshake}
            title={t('entries.emptyTitle')}
            message={t('entries.emptyMessage')}
          />
        }
        renderItem={({ item }) => <EntryRow entry={item} />}
      />
    </Screen>
  );
}
