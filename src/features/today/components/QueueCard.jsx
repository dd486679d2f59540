import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMoneyFormat } from '../../../core/money/MoneyFormat';
import {
  Avatar,
  Column,
  ListGroup,
  ListItem,
  Pill,
  Row,
  spacing,
  Typography,
} from '../../../design-system';
import { collectParentIds } from '../../../lists/activityLists';
import { useCachedRecords } from '../../../sync/useRecordList';
import { formatDate } from '../../../utils/dates';
import { describeItem, joinDetails } from '../itemPresentation';
import { findLastInteraction, getInteractionTime } from '../recordHistories';

const MAX_INTERACTION_LINE_COUNT = 8;

function LastInteraction({ person: { parentId, contactId, parent }, currentTime }) {
  const { t } = useTranslation('today');
  const activities = useCachedRecords('activities');
  const interaction = useMemo(() => {
    const parentIds = collectParentIds([parent.record ?? { id: parentId }, { id: contactId }]);
    return findLastInteraction(activities, parentIds, currentTime);
  }, [activities, parent.record, parentId, contactId, currentTime]);

  if (!interaction) {
    return t('queue.lastInteraction.none');
  }
  const { kind, body, outcome } = interaction;
  const heading = t(`queue.lastInteraction.${kind}`, {
    date: formatDate(getInteractionTime(interaction)),
  });
  const text = body?.trim() || (outcome && t(`activities:outcomes.${outcome}`));
  return text ? `${heading}: ${text}` : heading;
}

/** Who the item is about, what to do, and what was said last. */
export function QueueCard({ item, person, currentTime, onOpenRecord }) {
  const { t } = useTranslation('today');
  const formatAmount = useMoneyFormat([person.parent.record?.amount]);
  const { title, detail, reasonLabel, tone } = describeItem(item, person, {
    currentTime,
    formatAmount,
  });
  const name = person.name ?? person.parent.name ?? title;
  const isTask = item.activity?.kind === 'task';
  const repeatsName = isTask && name === person.parent.name;

  return (
    <ListGroup>
      <ListItem
        leading={<Avatar name={name} size={52} />}
        title={name}
        description={joinDetails([
          person.jobTitle,
          person.companyName !== name && person.companyName,
        ])}
        aria-label={
          onOpenRecord &&
          t('activities:timeline.openParent', { name: joinDetails([name, person.parent.name]) })
        }
        onPress={onOpenRecord}
      />
      <Column gap="xs" style={styles.content}>
        <Row wrap>
          <Pill tone={tone} label={reasonLabel} />
          {!repeatsName && (
            <Typography variant="caption" color="textTertiary">
              {detail}
            </Typography>
          )}
        </Row>
        <Typography role="heading" variant="heading">
          {isTask ? item.activity.body : t(`queue.headings.${item.reason}`, { title })}
        </Typography>
        <Typography
          variant="label"
          color="textSecondary"
          numberOfLines={MAX_INTERACTION_LINE_COUNT}
        >
          <LastInteraction person={person} currentTime={currentTime} />
        </Typography>
      </Column>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.md },
});
