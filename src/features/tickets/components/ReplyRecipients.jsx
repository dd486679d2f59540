import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, layoutStyles, Row, spacing, Typography } from '../../../design-system';

/** @param {object} props.recipients The result of useRecipientEditing. */
export function ReplyRecipients({ contact, recipients: { to, cc, editRecipients } }) {
  const { t } = useTranslation('messages');
  const formatAddresses = (addresses) =>
    addresses
      .map((address) => (address === contact?.email?.toLowerCase() ? contact.name : address))
      .join(', ');
  const summary = t(cc.length > 0 ? 'recipients.summaryWithCc' : 'recipients.summary', {
    to: formatAddresses(to),
    cc: formatAddresses(cc),
  });

  return (
    <Row gap="xs">
      <Typography variant="label" color="textSecondary" numberOfLines={2} style={layoutStyles.fill}>
        {summary}
      </Typography>
      <Button
        variant="text"
        size="compact"
        label={t('actions.edit')}
        aria-label={t('recipients.edit')}
        onPress={editRecipients}
        style={styles.editButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The button keeps its touch size and uses the gaps above and below the row.
  editButton: { marginVertical: -spacing.xs },
});
