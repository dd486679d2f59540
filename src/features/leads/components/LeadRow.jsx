import CircleCheck from 'lucide-react-native/icons/circle-check';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import UserCheck from 'lucide-react-native/icons/user-check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SelectionMark, useSelectableRow } from '../../../core/lists/selection/selectableRows';
import { useMember } from '../../../core/members/hooks';
import {
  Avatar,
  Card,
  Column,
  Pill,
  Row,
  spacing,
  SwipeActions,
  SyncMarker,
  Typography,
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
export const LeadRow = memo(function LeadRow({ lead, leadActions, onOpen, ...rowProps }) {
  const { t } = useTranslation('leads');
  const { isSelecting, isSelected } = rowProps;
  const { pressProps, cardStyle } = useSelectableRow(lead, rowProps, () => onOpen(lead));
  const swipeActions = useSwipeActions(lead, leadActions);
  const name = getLeadName(lead);
  const subtitle = getLeadSubtitle(lead);

  return (
    <SwipeActions
      // Changing `recordId` closes a swiped row when selection starts.
      recordId={isSelecting ? null : lead.id}
      actions={isSelecting ? [] : swipeActions}
    >
      <Card gap="sm" {...pressProps} style={[styles.card, cardStyle]}>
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
});
