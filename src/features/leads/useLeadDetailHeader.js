import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';
import { useDetailActions } from '../../core/recordDetail/hooks';
import * as ROUTES from '../../core/routes';
import { useDialogs } from '../../design-system';
import { getLeadName } from './leadPresentation';
import { listRemainingStatuses } from './leadStatus';

/** Returns the Screen prop `actions` of a lead's detail. */
export function useLeadDetailHeader(lead, leadActions) {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const featureActions = useDetailActions('lead', lead);
  const { showActions } = useDialogs();

  const openForm = () => navigation.navigate(ROUTES.LEAD_FORM, { id: lead.id });

  async function deleteLead() {
    if (await leadActions.deleteLeads([lead])) {
      navigation.goBack();
    }
  }

  if (!leadActions.canEdit) {
    return [{ icon: Tag, label: t('recordTags.edit'), onPress: openForm }];
  }

  const menuActions = [
    ...listRemainingStatuses(lead).map((status) => ({
      label: t(`advance.${status}.action`),
      icon: CircleCheck,
      onPress: () => leadActions.advanceLead(lead, status),
    })),
    leadActions.canAssign && {
      label: t(lead.ownerId ? 'assign.reassign' : 'assign.action'),
      icon: UserCheck,
      onPress: () => leadActions.assignLeads([lead]),
    },
    ...featureActions,
    leadActions.canDelete && {
      label: t('delete.action'),
      icon: Trash,
      tone: 'danger',
      onPress: deleteLead,
    },
  ];

  return [
    !lead.erasedAt && { icon: Pencil, label: t('editor.editTitle'), onPress: openForm },
    {
      icon: Ellipsis,
      label: t('actions.moreActions'),
      onPress: () => showActions({ title: getLeadName(lead), actions: menuActions }),
    },
  ];
}
