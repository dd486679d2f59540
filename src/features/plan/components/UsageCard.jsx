import { useTranslation } from 'react-i18next';
import { Card, Column, Meter, Row, Typography } from '../../../design-system';
import { formatLimitValue, LIMIT_NAMES } from '../plans';

const WARNING_FRACTION = 0.9;

function UsageMeter({ limitName, usedCount, limit, note }) {
  const { t } = useTranslation('plan');
  const label = t(`usage.${limitName}.label`);
  const used = formatLimitValue(limitName, usedCount);
  const isLimited = limit !== null;
  const isReached = isLimited && usedCount >= limit;
  const caption = [note, isReached && t(`usage.${limitName}.reached`)].filter(Boolean).join(' ');

  return (
    <Column gap="xs">
      <Row accessible wrap justify="space-between">
        <Typography variant="bodyStrong">{label}</Typography>
        <Typography variant="label" color="textSecondary">
          {isLimited
            ? t('usage.ofLimit', { used, limit: formatLimitValue(limitName, limit) })
            : t('usage.ofUnlimited', { used })}
        </Typography>
      </Row>
      {isLimited && (
        <Meter
          label={label}
          fraction={isReached ? 1 : usedCount / limit}
          tone={usedCount >= limit * WARNING_FRACTION ? 'warning' : 'primary'}
        />
      )}
      {Boolean(caption) && (
        <Typography variant="caption" color={isReached ? 'warning' : 'textTertiary'}>
          {caption}
        </Typography>
      )}
    </Column>
  );
}

export function UsageCard({ plan: { usage, limits, isUnverified } }) {
  const { t } = useTranslation('plan');
  const { memberCount, invitationCount } = usage;
  const usedCounts = { ...usage, memberCount: memberCount + invitationCount };
  const notes = {
    memberCount: invitationCount > 0 && t('usage.invitations', { count: invitationCount }),
    storageByteCount: isUnverified && t('usage.unverified'),
    campaignMailCount: t('usage.campaignMailCount.note'),
  };

  return (
    <Card gap="lg">
      {LIMIT_NAMES.map((name) => (
        <UsageMeter
          key={name}
          limitName={name}
          usedCount={usedCounts[name]}
          limit={limits[name]}
          note={notes[name]}
        />
      ))}
    </Card>
  );
}
