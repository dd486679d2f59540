import { useTranslation } from 'react-i18next';
import { Typography } from '../../../design-system';

/** Names the sequence that sent a timeline's email. */
export function SequenceByline({ activity }) {
  const { t } = useTranslation('sequences');
  const name = activity.mail?.sequenceName;

  if (!name) {
    return null;
  }
  return (
    <Typography variant="caption" color="textTertiary">
      {t('sentBy', { name })}
    </Typography>
  );
}
