import { useTranslation } from 'react-i18next';
import { SUPPORT_ROLES, useMemberOptions } from '../../core/members/hooks';

export function useAssigneeOptions() {
  const { t } = useTranslation();
  return [...useMemberOptions(SUPPORT_ROLES), { value: null, label: t('unassigned') }];
}
