import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../api/sessionHooks';
import { useDetailActions } from '../../core/recordDetail/hooks';
import * as ROUTES from '../../core/routes';
import { useMenuAction } from '../../design-system';
import { useRecordDeletion } from '../../sync/useRecordDeletion';

export function useCompanyHeaderActions(company) {
  const { t } = useTranslation('companies');
  const navigation = useNavigation();
  const canDelete = usePermission('companies.delete');
  const confirmAndDelete = useRecordDeletion('companies');
  const featureActions = useDetailActions('company', company);

  function deleteCompany() {
    return confirmAndDelete(company, {
      title: t('detail.deleteTitle', { name: company.name }),
      message: t('detail.deleteMessage'),
      successMessage: t('detail.deleted'),
      onDeleted: () => navigation.goBack(),
    });
  }

  const editAction = {
    icon: Pencil,
    label: t('editor.editTitle'),
    onPress: () => navigation.navigate(ROUTES.COMPANY_FORM, { id: company.id }),
  };
  const menuAction = useMenuAction(company.name, [
    ...featureActions,
    canDelete && { icon: Trash, tone: 'danger', label: t('detail.delete'), onPress: deleteCompany },
  ]);
  return [editAction, menuAction];
}
