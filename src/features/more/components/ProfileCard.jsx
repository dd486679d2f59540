import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { Avatar, Card, Column, layoutStyles, Pill, Row, Typography } from '../../../design-system';

export function ProfileCard({ onPress }) {
  const { t } = useTranslation('more');
  const { user, member } = useProfile();

  return (
    <Card aria-label={t('profile')} onPress={onPress}>
      <Row gap="md">
        <Avatar name={user.displayName} size={48} />
        <Column fill gap="xxs">
          <Row justify="space-between" gap="xs" wrap>
            <Typography variant="bodyStrong" numberOfLines={1} style={layoutStyles.shrink}>
              {user.displayName}
            </Typography>
            <Pill tone="primary" label={t(`roles.${member.role}`)} />
          </Row>
          <Typography variant="caption" color="textTertiary" numberOfLines={1}>
            {user.email}
          </Typography>
        </Column>
      </Row>
    </Card>
  );
}
