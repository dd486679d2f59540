import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { Avatar, ListItem } from '../../../design-system';

/** The subject and the sender, as an inbox lists them. */
export function EmailPreviewHeader({ subject }) {
  const { t } = useTranslation('templates');
  const { name } = useProfile().workspace;

  return (
    <ListItem
      leading={<Avatar name={name} size={36} />}
      title={subject}
      description={t('preview.sender', { name })}
    />
  );
}
