import { useNavigation } from '@react-navigation/native';
import { useProfile } from '../../api/sessionHooks';
import * as ROUTES from '../../core/routes';
import { buildReplyRecipients } from './recipients';
import { useDraftKeyFinder } from './useDraftKeyFinder';
import { useDraftStore } from './useMessageDraft';

/** Returns `openReply(email)`, which opens the composer for a received email activity. */
export function useEmailReply() {
  const navigation = useNavigation();
  const { workspace } = useProfile();
  const findDraftKey = useDraftKeyFinder();
  const { startReply } = useDraftStore();

  return function openReply({ id, mail, parentType, parentId }) {
    startReply(findDraftKey(parentId), {
      answeredId: id,
      subject: `Re: ${mail.subject.replace(/^(re: *)+/i, '')}`,
      recipients: buildReplyRecipients(mail, workspace),
    });
    navigation.navigate(ROUTES.COMPOSE_EMAIL, { parentType, parentId });
  };
}
