import { useNavigation } from '@react-navigation/native';
import Reply from 'lucide-react-native/icons/reply';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import { canEditParent } from '../../../core/timeline/activityPermissions';
import { Chip, Row } from '../../../design-system';

/** Opens the composer for a received email. Renders nothing for other activities. */
export function EmailReplyButton({ activity: { direction, mail, parentType, parentId } }) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const profile = useProfile();
  if (direction !== 'in' || !mail || !canEditParent(profile, parentType)) {
    return null;
  }

  const subject = `Re: ${mail.subject.replace(/^(re: *)+/i, '')}`;
  return (
    <Row>
      <Chip
        icon={Reply}
        label={t('reply')}
        onPress={() => navigation.navigate(ROUTES.COMPOSE_EMAIL, { parentType, parentId, subject })}
      />
    </Row>
  );
}
