import { useTranslation } from 'react-i18next';
import { useMember } from '../../../core/members/hooks';
import {
  Card,
  Column,
  Divider,
  IconTile,
  Meter,
  Row,
  Typography,
  useAnnouncement,
} from '../../../design-system';
import { formatInstant } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';
import { APPEARANCE_BY_STATE, getImportProgress, isImportActive } from '../importStates';
import { getEntityText } from '../entityText';

const IMPORT_COUNT_COLORS = {
  createdCount: 'success',
  duplicateCount: 'textPrimary',
  rejectedCount: 'danger',
};
const UNDO_COUNT_COLORS = { undoneCount: 'textPrimary', keptCount: 'textPrimary' };

function ImportProgress({ importRecord }) {
  const { t } = useTranslation('dataTransfer');
  const progress = getImportProgress(importRecord);
  const label = t('progress.rows', progress);

  return (
    <Column gap="sm">
      <Meter
        fraction={progress.processedCount / Math.max(progress.totalCount, 1)}
        label={label}
        tone={APPEARANCE_BY_STATE[importRecord.state].tone}
      />
      <Typography variant="labelStrong">{label}</Typography>
      <Typography variant="label" color="textSecondary">
        {t(isImportActive(importRecord) ? 'progress.background' : 'progress.failed')}
      </Typography>
    </Column>
  );
}

function ImportCounts({ importRecord }) {
  const { t } = useTranslation('dataTransfer');
  const isUndo = ['undoing', 'undone'].includes(importRecord.state);

  return (
    <Row align="flex-start">
      {Object.entries(isUndo ? UNDO_COUNT_COLORS : IMPORT_COUNT_COLORS).map(([name, color]) => {
        const count = importRecord[name];
        const label = t(`counts.${name}`);
        return (
          <Column key={name} fill accessible aria-label={`${label}: ${formatNumber(count)}`}>
            <Typography variant="amountLarge" color={count > 0 ? color : 'textTertiary'}>
              {formatNumber(count)}
            </Typography>
            <Typography variant="caption" color="textTertiary">
              {label}
            </Typography>
          </Column>
        );
      })}
    </Row>
  );
}

export function ImportStatusCard({ importRecord }) {
  const { state, entity, memberId, createdAt, tag, keptCount } = importRecord;
  const { t } = useTranslation('dataTransfer');
  const heading = t(`importStates.${state}.heading`);
  useAnnouncement(heading);

  const details = [
    getEntityText(entity, 'title'),
    useMember(memberId)?.displayName,
    formatInstant(createdAt),
    tag && t('progress.tag', { tag }),
  ];

  return (
    <Card>
      <Row gap="md">
        <IconTile {...APPEARANCE_BY_STATE[state]} size={44} />
        <Column fill>
          <Typography role="heading" variant="heading">
            {heading}
          </Typography>
          <Typography variant="caption" color="textTertiary">
            {details.filter(Boolean).join(' · ')}
          </Typography>
        </Column>
      </Row>
      {(isImportActive(importRecord) || state === 'failed') && (
        <ImportProgress importRecord={importRecord} />
      )}
      <Divider />
      <ImportCounts importRecord={importRecord} />
      {keptCount > 0 && (
        <Typography variant="label" color="textSecondary">
          {t('progress.kept', { count: keptCount, context: entity })}
        </Typography>
      )}
    </Card>
  );
}
