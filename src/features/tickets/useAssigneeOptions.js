import { useTranslation } from 'react-i18next';
import { useAssignableMemberOptions } from '../../core/members/hooks';

export function useAssigneeOptions() {
  const { t } = useTranslation();
  return [...useAssignableMemberOptions('tickets'), { value: null, label: t('unassigned') }];
}
