import { useNavigation } from '@react-navigation/native';
import Reply from 'lucide-react-native/icons/reply';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import { canEditParent } from '../../../core/timeline/activityPermissions';
import { Chip, Row } from '../../../design-system';
import { buildReplyRecipients } from '../recipients';
import { useDraftKeyFinder } from '../useDraftKeyFinder';
import { useDraftStore } from '../useMessageDraft';

/** Opens the composer for a received email. Renders nothing for other activities. */
export function EmailReplyButton({ activity: { id, direction, mail, parentType, parentId } }) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const profile = useProfile();
  const findDraftKey = useDraftKeyFinder();
  const { startReply } = useDraftStore();
  if (direction !== 'in' || !mail || !canEditParent(profile, parentType)) {
    return null;
  }

  function openComposer() {
    startReply(findDraftKey(parentId), {
      answeredId: id,
      subject: `Re: ${mail.subject.replace(/^(re: *)+/i, '')}`,
      recipients: buildReplyRecipients(mail, profile.workspace),
    });
    navigation.navigate(ROUTES.COMPOSE_EMAIL, { parentType, parentId });
  }

  return (
    <Row>
      <Chip icon={Reply} label={t('reply')} onPress={openComposer} />
    </Row>
  );
}
