import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PublicImage } from '../../../core/content/PublicImage';
import { formatFileSize } from '../../../core/files/attachments';
import { Card, Column, IconButton, Pill, Row, spacing, Typography } from '../../../design-system';
import { useIsOffline } from '../../../sync/syncHooks';
import { formatDate } from '../../../utils/dates';

const THUMBNAIL_SIZE = 72;
const TONE_BY_STATE = { inUse: 'success', mailed: 'warning', unused: 'neutral' };

function getImageState({ uses, isMailed }) {
  if (uses.some(({ isSent }) => !isSent)) {
    return 'inUse';
  }
  return isMailed ? 'mailed' : 'unused';
}

export function ImageRow({ image, onDelete }) {
  const { t } = useTranslation('images');
  const isOffline = useIsOffline();
  const { url, size, uses, createdAt } = image;
  const state = getImageState(image);
  const date = formatDate(createdAt);
  const title = uses[0]?.title || t('untitled');

  return (
    <Card style={styles.card}>
      <PublicImage url={url} resizeMode="cover" style={styles.thumbnail} />
      <Column fill gap="xxs">
        {uses.length > 0 && (
          <Typography variant="labelStrong" numberOfLines={2}>
            {uses.length > 1 ? t('moreUses', { title, count: uses.length - 1 }) : title}
          </Typography>
        )}
        <Typography variant="caption" color="textTertiary">
          {`${formatFileSize(size)} · ${date}`}
        </Typography>
        <Row>
          <Pill tone={TONE_BY_STATE[state]} label={t(`usage.${state}`)} />
        </Row>
      </Column>
      <IconButton
        icon={Trash}
        iconSize={18}
        color="textTertiary"
        label={uses.length > 0 ? t('deleteUsed', { title }) : t('deleteUnused', { date })}
        disabled={isOffline}
        onPress={() => onDelete(image)}
        style={styles.deleteButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  thumbnail: { width: THUMBNAIL_SIZE, aspectRatio: 1 },
  deleteButton: { margin: -spacing.sm },
});
