import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMoneyFormat } from '../../../core/money/MoneyFormat';
import { useActivityPerson } from '../../../core/timeline/useActivityPerson';
import {
  Column,
  Divider,
  IconButton,
  radii,
  Row,
  spacing,
  SwipeActions,
  SyncMarker,
  Touchable,
  Typography,
  useTheme,
} from '../../../design-system';
import { describeItem } from '../itemPresentation';
import { useItemActions } from '../useItemActions';

const REASON_WIDTH = 62;

/** One item with its reason and its action. The rows of a virtualized list together form a card. */
export const DayItemRow = memo(function DayItemRow({ item, currentTime, isFirst, isLast, onOpen }) {
  const { t } = useTranslation('today');
  const { colors } = useTheme();
  const person = useActivityPerson(item);
  const formatAmount = useMoneyFormat([person.parent.record?.amount]);
  const { primaryAction, actionsByName } = useItemActions(item, person);
  const { title, detail, reasonLabel, tone } = describeItem(item, person, {
    currentTime,
    formatAmount,
  });
  const { snooze, complete } = actionsByName;
  const surfaceStyle = { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <View style={[styles.frame, surfaceStyle, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider style={styles.divider} />}
      <SwipeActions
        recordId={item.id}
        actions={complete ? [snooze, { ...complete, tone: 'success' }] : [snooze]}
      >
        <Row gap="xs" style={[styles.row, surfaceStyle]}>
          <Touchable onPress={() => onOpen(item)} style={styles.content}>
            <Typography variant="labelStrong" color={tone} style={styles.reason}>
              {reasonLabel}
            </Typography>
            <Column fill>
              <Typography variant="bodyStrong" numberOfLines={2}>
                {title}
              </Typography>
              <Typography variant="caption" color="textTertiary" numberOfLines={1}>
                {detail}
              </Typography>
              {item.activity && <SyncMarker record={item.activity} />}
            </Column>
          </Touchable>
          <IconButton
            {...primaryAction}
            label={t('itemActions.label', { action: primaryAction.label, title })}
            color="primary"
            iconSize={20}
            style={[styles.action, { backgroundColor: colors.primaryContainer }]}
          />
        </Row>
      </SwipeActions>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { marginHorizontal: spacing.lg },
  row: { paddingRight: spacing.md },
  content: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: 10,
  },
  reason: { minWidth: REASON_WIDTH },
  action: { borderRadius: radii.pill },
});
