import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { Notice, Typography } from '../../../design-system';
import { insertBreakOpportunities } from '../../../utils/lineBreaks';

function listAddressLines({ direction, mail }, personEmail) {
  const { address, otherTo = [], cc, via, replyTo } = mail;
  const isOtherPerson = address !== personEmail?.toLowerCase();

  const addressesByLabel =
    direction === 'in'
      ? { from: [isOtherPerson && address], via: [via], replyTo: [replyTo], alsoTo: otherTo, cc }
      : { to: isOtherPerson || otherTo.length > 0 ? [address, ...otherTo] : [], cc };
  return Object.entries(addressesByLabel).filter(([, addresses]) => addresses.some(Boolean));
}

/**
 * An email's warnings, and its addresses other than `personEmail`.
 * @param {object} props.message An activity or a ticket message that has `mail`.
 */
export function MailDetails({ message, personEmail, color = 'textTertiary' }) {
  const { t } = useTranslation('messages');
  const { authentication, isIncomplete, isLogged } = message.mail;
  const lines = [
    ...listAddressLines(message, personEmail).map(([label, addresses]) =>
      t(`details.${label}`, { addresses: addresses.join(', ') }),
    ),
    isLogged && t('details.logged'),
  ].filter(Boolean);

  return (
    <>
      {authentication === 'failed' && (
        <Notice
          tone="warning"
          icon={ShieldAlert}
          title={t('details.forgedTitle')}
          message={t('details.forgedMessage')}
        />
      )}
      {isIncomplete && <Notice tone="neutral" message={t('details.incomplete')} />}
      {lines.map((line) => (
        <Typography key={line} variant="caption" color={color} numberOfLines={3}>
          {insertBreakOpportunities(line)}
        </Typography>
      ))}
    </>
  );
}
