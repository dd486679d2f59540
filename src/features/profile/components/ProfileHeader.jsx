import { useProfile } from '../../../api/sessionHooks';
import { Avatar, Column, Row, Typography, ValueText } from '../../../design-system';

export function ProfileHeader() {
  const { displayName, email } = useProfile().user;

  return (
    <Row gap="md">
      <Avatar name={displayName} size={60} />
      <Column fill>
        <Typography variant="heading">{displayName}</Typography>
        <ValueText variant="label" color="textSecondary" value={email} />
      </Column>
    </Row>
  );
}
