import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCachedRecord } from '../../sync/useRecord';
import { useCachedRecords } from '../../sync/useRecordList';

/** The roles that can own leads and opportunities. */
export const SALES_ROLES = ['admin', 'manager', 'rep'];

/** The roles that can be assigned tickets. */
export const SUPPORT_ROLES = ['admin', 'agent'];

/** @returns {import('../../api/schema').components['schemas']['Member'] | undefined} */
export function useMember(memberId) {
  return useCachedRecord('members', memberId);
}

/** Lists the active members that have one of `roles`, as options for a choice sheet. */
export function useMemberOptions(roles) {
  const { t } = useTranslation();
  const members = useCachedRecords('members');

  return useMemo(
    () =>
      members
        .filter((member) => member.active && roles.includes(member.role))
        .map((member) => ({
          value: member.id,
          label: member.displayName,
          detail: t(`roles.${member.role}`),
        }))
        .sort((first, second) => first.label.localeCompare(second.label)),
    [members, roles, t],
  );
}
