import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCachedRecord } from '../../sync/useRecord';
import { useCachedRecords } from '../../sync/useRecordList';
import { compareByLabel } from '../../utils/comparators';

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
        .sort(compareByLabel),
    [members, roles, t],
  );
}

/** Lists the possible owners, and also `currentOwnerId` when that member can no longer be one. */
export function useOwnerOptions(currentOwnerId) {
  const options = useMemberOptions(SALES_ROLES);
  const currentOwner = useMember(currentOwnerId);

  if (!currentOwner || options.some(({ value }) => value === currentOwnerId)) {
    return options;
  }
  return [...options, { value: currentOwnerId, label: currentOwner.displayName }];
}

export function useOwnerFilterOptions(currentOwnerId) {
  const { t } = useTranslation();
  return [...useOwnerOptions(currentOwnerId), { value: 'none', label: t('unassigned') }];
}
