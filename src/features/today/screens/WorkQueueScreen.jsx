import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CheckCheck from 'lucide-react-native/icons/check-check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import CloseIcon from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionTile } from '../../../core/recordDetail/QuickActions';
import { useActivityPerson } from '../../../core/timeline/useActivityPerson';
import {
  Button,
  EmptyState,
  layoutStyles,
  Meter,
  Row,
  Screen,
  ScrollContent,
  spacing,
} from '../../../design-system';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { QueueCard } from '../components/QueueCard';
import { useTodayItems } from '../hooks';
import { useItemActions } from '../useItemActions';

function QueueStep({ item, index, itemCount, currentTime, onNext }) {
  const { t } = useTranslation('today');
  const person = useActivityPerson(item);
  const { primaryAction, actionsByName } = useItemActions(item, person, {
    submitButton: { label: t('queue.saveAndNext'), trailingIcon: ArrowRight },
    onHandled: onNext,
  });
  const { snooze, open, ...otherActionsByName } = actionsByName;
  const tileActions = Object.values(otherActionsByName).filter(
    (action) => action !== primaryAction,
  );

  return (
    <Screen
      title={t('queue.position', { number: index + 1, total: itemCount })}
      backButton={{ icon: CloseIcon, label: t('actions.close') }}
      footer={
        <>
          <Row align="stretch">
            <Button variant="tonal" {...snooze} style={layoutStyles.fill} />
            <Button
              variant="tonal"
              icon={SkipForward}
              label={t('queue.skip')}
              onPress={onNext}
              style={layoutStyles.fill}
            />
          </Row>
          <Button {...primaryAction} />
        </>
      }
    >
      <ScrollContent gap="md" contentContainerStyle={styles.content}>
        <Meter fraction={(index + 1) / itemCount} label={t('queue.progress')} />
        <QueueCard
          item={item}
          person={person}
          currentTime={currentTime}
          onOpenRecord={open?.onPress}
        />
        <Row align="stretch" style={styles.tiles}>
          {tileActions.map((action) => (
            <ActionTile key={action.label} {...action} />
          ))}
        </Row>
      </ScrollContent>
    </Screen>
  );
}

function QueueEnd({ remainingCount }) {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const isFinished = remainingCount === 0;

  return (
    <Screen
      backButton={{ icon: CloseIcon, label: t('actions.close') }}
      footer={<Button label={t('actions.done')} onPress={() => navigation.goBack()} />}
    >
      <ScrollContent>
        <EmptyState
          icon={CheckCheck}
          tone="success"
          title={t(isFinished ? 'queue.finishedTitle' : 'queue.endTitle')}
          message={t(isFinished ? 'queue.finishedMessage' : 'queue.remaining', {
            count: remainingCount,
          })}
        />
      </ScrollContent>
    </Screen>
  );
}

/**
 * Shows today's items one at a time, in the order that they had when it opened. An item that is
 * settled meanwhile is passed over. Route parameter: the optional `firstItemId`.
 */
export function WorkQueueScreen({ route }) {
  const currentTime = useCurrentTime();
  const items = useTodayItems(currentTime);
  const itemsById = useMemo(() => new Map(items.map((item) => [item.id, item])), [items]);
  const [queuedIds] = useState(() =>
    [...new Set([route.params?.firstItemId, ...itemsById.keys()])].filter(Boolean),
  );
  const [startIndex, setStartIndex] = useState(0);
  const index = queuedIds.findIndex((id, idIndex) => idIndex >= startIndex && itemsById.has(id));

  if (index < 0) {
    return <QueueEnd remainingCount={items.length} />;
  }
  return (
    <QueueStep
      item={itemsById.get(queuedIds[index])}
      index={index}
      itemCount={queuedIds.length}
      currentTime={currentTime}
      onNext={() => setStartIndex(index + 1)}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.md },
  // Every action stays within reach of the thumb.
  tiles: { marginTop: 'auto' },
});
