import { useTranslation } from 'react-i18next';
import { Avatar, Card, Column, layoutStyles, Pill, Row, Typography } from '../../../design-system';
import { TONE_BY_ROLE } from '../roles';

/** A member or an invited person. The role moves under the text when both do not fit a line. */
export function PersonCard({
  avatarName,
  title,
  caption,
  captionColor = 'textTertiary',
  memberRole,
  trailing,
  ...cardProps
}) {
  const { t } = useTranslation();

  return (
    <Card {...cardProps}>
      <Row gap="md">
        <Avatar name={avatarName} />
        <Row fill wrap gap="xs" justify="space-between">
          <Column gap="xxs" style={layoutStyles.shrink}>
            <Typography variant="bodyStrong" numberOfLines={2}>
              {title}
            </Typography>
            <Typography variant="caption" color={captionColor} numberOfLines={1}>
              {caption}
            </Typography>
          </Column>
          <Column>
            <Pill tone={TONE_BY_ROLE[memberRole]} label={t(`roles.${memberRole}`)} />
          </Column>
        </Row>
        {trailing}
      </Row>
    </Card>
  );
}
