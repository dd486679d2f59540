import { useNavigation } from '@react-navigation/native';
import { useCanOpenScreen } from '../../../core/featureRegistry';
import * as ROUTES from '../../../core/routes';
import { Avatar, Card, Column, Row, Typography } from '../../../design-system';
import { formatInstant } from '../../../utils/dates';
import { getLeadName } from '../../leads/leadPresentation';
import { describeFailureReason } from '../../messages/deliveryPresentation';
import { getRecipientEventTime } from '../campaignPresentation';

/** Opens the recipient's contact or lead, unless it was deleted. */
export function RecipientRow({ recipient, stat }) {
  const navigation = useNavigation();
  const canOpenScreen = useCanOpenScreen();
  const { leadId, contactId, email, failureReason, lastError } = recipient;
  const name = getLeadName(recipient) || email;
  const eventTime = getRecipientEventTime(recipient, stat);
  const id = contactId ?? leadId;
  const detailScreen = contactId ? ROUTES.CONTACT_DETAIL : ROUTES.LEAD_DETAIL;
  const openPerson = () => navigation.navigate(detailScreen, { id });

  return (
    <Card onPress={id && canOpenScreen(detailScreen) ? openPerson : undefined}>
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
