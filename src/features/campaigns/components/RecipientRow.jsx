import { useNavigation } from '@react-navigation/native';
import { useCanOpenScreen } from '../../../core/featureRegistry';
import * as ROUTES from '../../../core/routes';
import { Avatar, Card, Column, Row, Typography } from '../../../design-system';
import { formatInstant } from '../../../utils/dates';
import { getLeadName } from '../../leads/leadPresentation';
import { describeFailureReason } from '../../messages/deliveryPresentation';
import { getRecipientEventTime } from '../campaignPresentation';

/** Opens the recipient's lead, unless it was deleted. */
export function RecipientRow({ recipient, stat }) {
  const navigation = useNavigation();
  const canOpenScreen = useCanOpenScreen();
  const { leadId, email, failureReason, lastError } = recipient;
  const name = getLeadName(recipient) || email;
  const eventTime = getRecipientEventTime(recipient, stat);
  const openLead = () => navigation.navigate(ROUTES.LEAD_DETAIL, { id: leadId });

  return (
    <Card onPress={leadId && canOpenScreen(ROUTES.LEAD_DETAIL) ? openLead : undefined}>
      <Row gap="md">
        <Avatar name={name} />
        <Column fill>
          <Typography variant="bodyStrong" numberOfLines={1}>
            {name}
          </Typography>
          <Typography variant="label" color="textSecondary" numberOfLines={1}>
            {email}
          </Typography>
          {Boolean(eventTime) && (
            <Typography variant="caption" color="textTertiary">
              {formatInstant(eventTime)}
            </Typography>
          )}
        </Column>
      </Row>
      {Boolean(failureReason) && (
        <Typography variant="label" color="danger">
          {describeFailureReason(failureReason)}
        </Typography>
      )}
      {Boolean(lastError) && (
        <Typography variant="caption" color="textTertiary" numberOfLines={3}>
          {lastError}
        </Typography>
      )}
    </Card>
  );
}
