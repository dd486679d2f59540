import Reply from 'lucide-react-native/icons/reply';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { canEditParent } from '../../../core/timeline/activityPermissions';
import { Chip, Row } from '../../../design-system';
import { useEmailReply } from '../useEmailReply';

/** Opens the composer for a received email. Renders nothing for other activities. */
export function EmailReplyButton({ activity }) {
  const { t } = useTranslation('messages');
  const profile = useProfile();
  const openReply = useEmailReply();
  const { direction, mail, parentType } = activity;
  if (direction !== 'in' || !mail || !canEditParent(profile, parentType)) {
    return null;
  }

  return (
    <Row>
      <Chip icon={Reply} label={t('reply')} onPress={() => openReply(activity)} />
    </Row>
  );
}
