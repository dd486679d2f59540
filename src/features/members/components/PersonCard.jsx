import { useTranslation } from 'react-i18next';
import { Avatar, Card, Column, layoutStyles, Pill, Row, Typography } from '../../../design-system';
import { TONE_BY_ROLE } from '../roles';

/** A member or an invited person. The role moves under the title when both do not fit a line. */
export function PersonCard({
  avatarName,
  title,
  caption,
  captionColor = 'textTertiary',
  memberRole,
  ...cardProps
}) {
  const { t } = useTranslation();

  return (
    <Card {...cardProps}>
      <Row gap="md">
        <Avatar name={avatarName} />
        <Column fill gap="xxs">
          <Row gap="xs" justify="space-between" wrap>
            <Typography variant="bodyStrong" numberOfLines={2} style={layoutStyles.shrink}>
              {title}
            </Typography>
            <Pill tone={TONE_BY_ROLE[memberRole]} label={t(`roles.${memberRole}`)} />
          </Row>
          <Typography variant="caption" color={captionColor} numberOfLines={1}>
            {caption}
          </Typography>
        </Column>
      </Row>
    </Card>
  );
}
