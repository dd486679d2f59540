import { Card, IconTile, layoutStyles, Row, Typography } from '../../../design-system';

export function WelcomeCard({ icon, tone, title, message, children }) {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Typography role="heading" variant="heading" style={layoutStyles.fill}>
          {title}
        </Typography>
      </Row>
      <Typography color="textSecondary">{message}</Typography>
      {children}
    </Card>
  );
}
