import { useTranslation } from 'react-i18next';
import { formatDate, toDate } from '../../../utils/dates';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { useInvitationMenu } from '../useInvitationMenu';
import { PersonCard } from './PersonCard';

export function InvitationRow({ invitation }) {
  const { t } = useTranslation('members');
  const openMenu = useInvitationMenu(invitation);
  const { email, role, expiresAt } = invitation;
  const isExpired = toDate(expiresAt) <= useCurrentTime();

  return (
    <PersonCard
      avatarName={email}
      title={email}
      caption={
        isExpired
          ? t('invitation.expired')
          : t('invitation.expires', { date: formatDate(expiresAt) })
      }
      captionColor={isExpired ? 'danger' : undefined}
      memberRole={role}
      onPress={openMenu}
    />
  );
}
