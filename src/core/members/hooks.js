import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../api/sessionHooks';
import { useCachedRecord } from '../../sync/useRecord';
import { useCachedRecords } from '../../sync/useRecordList';
import { compareText } from '../../utils/comparators';

const NO_ROLES = [];

const sortedMembersByList = new WeakMap();

/**
 * Returns the server's role matrix. It is empty while the profile is one that version 1.0 stored,
 * until the next `GET /me`.
 * @returns {Record<string, string[]>}
 */
export function useRolesByPermission() {
  return useProfile().rolesByPermission ?? {};
}

/** @returns {import('../../api/schema').components['schemas']['Member'] | undefined} */
export function useMember(memberId) {
  return useCachedRecord('members', memberId);
}

/** Each row of a list can need the options, so all share one sort until a member changes. */
function getSortedMembers(members) {
  if (!sortedMembersByList.has(members)) {
    const compareNames = (first, second) => compareText(first.displayName, second.displayName);
    sortedMembersByList.set(members, [...members].sort(compareNames));
  }
  return sortedMembersByList.get(members);
}

/** Lists all members by name. */
export function useSortedMembers() {
  return getSortedMembers(useCachedRecords('members'));
}

function toMemberOption(t, { id, displayName, role }) {
  return { value: id, label: displayName, detail: t(`roles.${role}`) };
}

/** Lists the active members that have one of `roles`, as options for a choice sheet. */
export function useMemberOptions(roles) {
  const { t } = useTranslation();
  const members = useSortedMembers();

  return useMemo(
    () =>
      members
        .filter((member) => member.active && roles.includes(member.role))
        .map((member) => toMemberOption(t, member)),
    [members, roles, t],
  );
}

/** Also lists deactivated members, for a filter on what members did in the past. */
export function useAllMemberOptions() {
  const { t } = useTranslation();

  return useSortedMembers().map((member) => toMemberOption(t, member));
}

/** Lists the active members that can own, or be assigned, a record of `entity`. */
export function useAssignableMemberOptions(entity) {
  return useMemberOptions(useRolesByPermission()[`${entity}.edit`] ?? NO_ROLES);
}

/** Lists the possible owners, and also `currentOwnerId` when that member can no longer be one. */
export function useOwnerOptions(entity, currentOwnerId) {
  const options = useAssignableMemberOptions(entity);
  const currentOwner = useMember(currentOwnerId);

  if (!currentOwner || options.some(({ value }) => value === currentOwnerId)) {
    return options;
  }
  return [...options, { value: currentOwnerId, label: currentOwner.displayName }];
}

export function useOwnerFilterOptions(entity, currentOwnerId) {
  const { t } = useTranslation();
  return [...useOwnerOptions(entity, currentOwnerId), { value: 'none', label: t('unassigned') }];
}
