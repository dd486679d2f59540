import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../../core/members/hooks';
import {
  Card,
  Column,
  DetailRow,
  IconTile,
  ListGroup,
  Pill,
  Row,
  Typography,
  useDialogs,
} from '../../../design-system';
import { formatDate, formatDateTime, formatTimeAgo } from '../../../utils/dates';
import { useKeyRevocation } from '../hooks';
import { OnlineButton } from './OnlineButton';

/** A sheet's content. It closes with true when the user asks to revoke the key. */
function ApiKeyDetails({ apiKey, ownerName, creatorName, closeSheet }) {
  const { t } = useTranslation('developers');
  const { role, tokenSuffix, createdAt, lastUsedAt, revokedAt } = apiKey;

  return (
    <Column gap="md">
      <ListGroup>
        <DetailRow label={t('keys.fields.role')} value={t(`roles.${role}`)} />
        {role === 'rep' && (
          <DetailRow label={t('keys.fields.ownerId')} value={ownerName ?? t('keys.noOwner')} />
        )}
        <DetailRow label={t('keys.fields.tokenSuffix')} value={tokenSuffix} />
        <DetailRow label={t('keys.fields.byMemberId')} value={creatorName} />
        <DetailRow label={t('keys.fields.createdAt')} value={formatDate(createdAt)} />
        <DetailRow
          label={t('keys.fields.lastUsedAt')}
          value={lastUsedAt ? formatDateTime(lastUsedAt) : t('keys.never')}
        />
        {Boolean(revokedAt) && (
          <DetailRow label={t('keys.fields.revokedAt')} value={formatDateTime(revokedAt)} />
        )}
      </ListGroup>
      {!revokedAt && (
        <OnlineButton
          tone="danger"
          label={t('keys.revocation.action')}
          onPress={() => closeSheet(true)}
        />
      )}
    </Column>
  );
}

export function ApiKeyCard({ apiKey }) {
  const { t } = useTranslation('developers');
  const { showSheet } = useDialogs();
  const confirmAndRevoke = useKeyRevocation();
  const ownerName = useMember(apiKey.ownerId)?.displayName;
  const creatorName = useMember(apiKey.byMemberId)?.displayName;
  const { name, role, tokenSuffix, lastUsedAt, revokedAt } = apiKey;

  async function openDetails() {
    if (await showSheet(ApiKeyDetails, { title: name, apiKey, ownerName, creatorName })) {
      await confirmAndRevoke(apiKey);
    }
  }

  return (
    <Card onPress={openDetails}>
      <Row gap="md">
        <IconTile icon={KeyRound} tone={revokedAt ? 'neutral' : 'primary'} />
        <Column fill>
          <Typography
            variant="bodyStrong"
            color={revokedAt ? 'textTertiary' : undefined}
            numberOfLines={2}
          >
            {name}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {t('keys.summary', { role: t(`roles.${role}`), tokenSuffix })}
          </Typography>
          <Typography variant="caption" color="textTertiary">
            {lastUsedAt
              ? t('keys.lastUsed', { age: formatTimeAgo(lastUsedAt) })
              : t('keys.neverUsed')}
          </Typography>
        </Column>
        {Boolean(revokedAt) && <Pill label={t('keys.fields.revokedAt')} />}
      </Row>
    </Card>
  );
}
