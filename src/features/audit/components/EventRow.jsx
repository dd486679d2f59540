import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { useRecordType } from '../../../core/featureRegistry';
import {
  Card,
  Column,
  IconTile,
  layoutStyles,
  Row,
  Typography,
  useDialogs,
} from '../../../design-system';
import { formatFullDate, formatTime } from '../../../utils/dates';
import { describeEvent } from '../auditPresentation';
import { ChangeList } from './ChangeList';
import { EventSheet } from './EventSheet';

// These list every field of their record, which only the sheet has room for.
const WHOLE_RECORD_OPS = ['create', 'delete', 'restore'];

/** @param {(recordId: string) => void} [props.onSelectRecord] Narrows the log to one record. */
export function EventRow({ event, onSelectRecord }) {
  const { t } = useTranslation('audit');
  const navigation = useNavigation();
  const { showSheet } = useDialogs();
  const { currency } = useProfile().workspace;
  const recordType = useRecordType(event.entity);
  const description = describeEvent(event, { recordType, currency });
  const { icon, tone, title, summary, changes, isUpdate } = description;
  const { recordId, isRecordDeleted, at } = event;

  async function openDetails() {
    const canOpen = recordId && !isRecordDeleted && recordType?.detailScreen;
    const decision = await showSheet(EventSheet, {
      title,
      subtitle: `${formatFullDate(at)}, ${formatTime(at)}`,
      event,
      description,
      openLabel: canOpen && t('openRecord', { type: t(recordType.labelKey).toLowerCase() }),
      canFilter: Boolean(recordId && onSelectRecord),
    });

    if (decision === 'open') {
      navigation.push(recordType.detailScreen, { id: recordId });
    } else if (decision === 'filter') {
      onSelectRecord(recordId);
    }
  }

  return (
    <Card onPress={openDetails}>
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} tone={tone} />
        <Column fill>
          <Row>
            <Typography variant="bodyStrong" numberOfLines={1} style={layoutStyles.fill}>
              {title}
            </Typography>
            <Typography variant="caption" color="textTertiary">
              {formatTime(at)}
            </Typography>
          </Row>
          <Typography variant="label" color="textSecondary" numberOfLines={3}>
            {summary}
          </Typography>
        </Column>
      </Row>
      {!WHOLE_RECORD_OPS.includes(event.op) && (
        <ChangeList changes={changes} isUpdate={isUpdate} isPreview />
      )}
    </Card>
  );
}
