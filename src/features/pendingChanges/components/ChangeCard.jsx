import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCanOpenScreen } from '../../../core/featureRegistry';
import { useExistingRecordAction } from '../../../core/recordDetail/rejections';
import {
  Button,
  Card,
  Column,
  ErrorNotice,
  IconTile,
  Notice,
  Pill,
  Row,
  Typography,
  useAction,
} from '../../../design-system';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { useRecordEdits } from '../../../sync/syncHooks';
import { formatTimeAgo } from '../../../utils/dates';
import { useChangeDescription, useChangeDiscard } from '../hooks';
import { ChangedFields } from './ChangedFields';

const TONE_BY_STATUS = { pending: 'warning', waiting: 'neutral', rejected: 'danger' };

/** No edit and no retry can get a change past these. */
const FINAL_ERROR_CODES = ['LEAD_ALREADY_CONVERTED', 'RECORD_DELETED'];

function ChangeButton(props) {
  return <Button variant="tonal" size="compact" style={styles.button} {...props} />;
}

/** @param {{ item: object, status: keyof TONE_BY_STATUS, otherRecordCount: number }} props */
export function ChangeCard({ item, status, otherRecordCount }) {
  const { t } = useTranslation('pendingChanges');
  const navigation = useNavigation();
  const canOpenScreen = useCanOpenScreen();
  const { icon, title: name, summary, fields, editRoute } = useChangeDescription(item);
  const title = t('recordNames', { name, count: otherRecordCount });
  const existingRecordAction = useExistingRecordAction(item);
  const [retryChange] = useAction(useRecordEdits().retryItem);
  const discardChange = useChangeDiscard();
  const isFinal = FINAL_ERROR_CODES.includes(item.error?.code);
  const canRetry = status === 'rejected' && !isFinal;
  const canEdit = !isFinal && otherRecordCount === 0 && editRoute && canOpenScreen(editRoute.name);

  return (
    <Card role="group" aria-label={`${summary}: ${title}`}>
      <Row gap="md">
        <IconTile icon={icon} />
        <Column fill>
          <Typography variant="bodyStrong" numberOfLines={2}>
            {title}
          </Typography>
          <Typography variant="caption" color="textTertiary">
            {`${summary} · ${formatTimeAgo(item.createdAt)}`}
          </Typography>
        </Column>
        <Pill label={t(`statuses.${status}`)} tone={TONE_BY_STATUS[status]} />
      </Row>
      {fields.length > 0 && <ChangedFields fields={fields} />}
      {status === 'rejected' && (
        <ErrorNotice message={getErrorMessage(item.error)} action={existingRecordAction} />
      )}
      {status === 'waiting' && (
        <Notice tone="neutral" icon={Hourglass} message={t('waitingReason')} />
      )}
      <Row wrap justify="flex-end">
        <ChangeButton
          label={t('discard.label')}
          variant="text"
          tone="danger"
          onPress={() => discardChange(item)}
        />
        {canRetry && <ChangeButton label={t('actions.retry')} onPress={() => retryChange(item)} />}
        {canEdit && (
          <ChangeButton
            label={t('actions.edit')}
            onPress={() => navigation.navigate(editRoute.name, editRoute.params)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 76 },
});
