import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import UserCheck from 'lucide-react-native/icons/user-check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMember } from '../../../core/members/hooks';
import {
  Avatar,
  Card,
  Column,
  Pill,
  radii,
  Row,
  spacing,
  SwipeActions,
  SyncMarker,
  Typography,
  useTheme,
} from '../../../design-system';
import { abbreviateName } from '../../../utils/names';
import {
  getLeadName,
  getLeadSubtitle,
  LEAD_SOURCE_ICONS,
  LEAD_STATUS_TONES,
} from '../leadPresentation';
import { listRemainingStatuses } from '../leadStatus';
import { ScoreRing } from './ScoreRing';

function useSwipeActions(lead, leadActions) {
  const { t } = useTranslation('leads');
  const { canEdit, canAssign, canDelete } = leadActions;
  const [nextStatus] = listRemainingStatuses(lead);

  if (!canEdit) {
    return [{ label: t('tag.label'), icon: Tag, onPress: () => leadActions.tagLeads([lead]) }];
  }
  return [
    nextStatus && {
      label: t(`advance.${nextStatus}.shortAction`),
      icon: CircleCheck,
      tone: 'success',
      onPress: () => leadActions.advanceLead(lead, nextStatus),
    },
    canAssign && {
      label: t('assign.action'),
      icon: UserCheck,
      onPress: () => leadActions.assignLeads([lead]),
    },
    canDelete && {
      label: t('actions.delete'),
      icon: Trash,
      tone: 'danger',
      onPress: () => leadActions.deleteLeads([lead]),
    },
  ].filter(Boolean);
}

function SelectionMark({ isSelected }) {
  const { colors } = useTheme();
  const markStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.inputBorder };

  return (
    <View style={[styles.selectionMark, markStyle]}>
      {isSelected && <Check size={18} color={colors.onPrimary} />}
    </View>
  );
}

function OwnerLabel({ ownerId }) {
  const { t } = useTranslation();
  const owner = useMember(ownerId);

  return (
    <Typography
      variant={ownerId ? 'caption' : 'captionStrong'}
      color={ownerId ? 'textTertiary' : 'warning'}
      numberOfLines={1}
      style={styles.owner}
    >
      {ownerId ? abbreviateName(owner?.displayName ?? '') : t('unassigned')}
    </Typography>
  );
}

/** Every prop but `lead` and the two booleans needs a stable identity. */
export const LeadRow = memo(function LeadRow({
  lead,
  leadActions,
  isSelecting,
  isSelected,
  onOpen,
  onToggle,
}) {
  const { t } = useTranslation('leads');
  const { colors } = useTheme();
  const swipeActions = useSwipeActions(lead, leadActions);
  const name = getLeadName(lead);
  const subtitle = getLeadSubtitle(lead);

  return (
    <SwipeActions
      // Changing `recordId` closes a swiped row when selection starts.
      recordId={isSelecting ? null : lead.id}
      actions={isSelecting ? [] : swipeActions}
    >
      <Card
        gap="sm"
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelecting ? isSelected : undefined}
        onPress={() => (isSelecting ? onToggle(lead) : onOpen(lead))}
        onLongPress={() => onToggle(lead)}
        style={[styles.card, isSelected && { borderColor: colors.primary }]}
      >
        <Row gap="md">
          {isSelecting ? <SelectionMark isSelected={isSelected} /> : <Avatar name={name} />}
          <Column fill>
            <Typography variant="bodyStrong" numberOfLines={1}>
              {name}
            </Typography>
            {Boolean(subtitle) && (
              <Typography variant="caption" color="textTertiary" numberOfLines={1}>
                {subtitle}
              </Typography>
            )}
          </Column>
          <ScoreRing score={lead.score} />
        </Row>
        <Row gap="xs">
          <Pill
            tone={LEAD_STATUS_TONES[lead.status]}
            label={t(`statuses.${lead.status}`)}
            style={styles.status}
          />
          <Pill
            icon={LEAD_SOURCE_ICONS[lead.source]}
            label={t(`sources.${lead.source}`)}
            style={styles.source}
          />
          {lead.syncStatus ? <SyncMarker record={lead} /> : <OwnerLabel ownerId={lead.ownerId} />}
        </Row>
      </Card>
    </SwipeActions>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: spacing.md },
  // The status stays whole, so that only the source shortens.
  status: { flexShrink: 0 },
  source: { marginRight: 'auto' },
  owner: { maxWidth: '35%' },
  selectionMark: {
    width: 28,
    height: 28,
    margin: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
