import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { useMemberMenu } from '../useMemberMenu';
import { PersonCard } from './PersonCard';

export function MemberRow({ member }) {
  const { t } = useTranslation('members');
  const isSelf = useProfile().member.id === member.id;
  const openMenu = useMemberMenu(member);
  const name = member.displayName;

  return (
    <PersonCard
      avatarName={name}
      title={isSelf ? t('self', { name }) : name}
      caption={member.email || t('accountDeleted')}
      memberRole={member.role}
      onPress={openMenu}
    />
  );
}
