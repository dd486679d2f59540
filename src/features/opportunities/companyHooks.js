import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../api/sessionHooks';
import { useCompanySummary } from '../../core/companies/hooks';
import { useCachedRecords, useRecordList } from '../../sync/useRecordList';
import { abbreviateName } from '../../utils/names';

function useColleagueCounts(company) {
  return useCompanySummary(company).sales?.colleagueCounts ?? [];
}

function useDescribeColleague() {
  const { t } = useTranslation('opportunities');
  const membersById = new Map(useCachedRecords('members').map((member) => [member.id, member]));

  return ({ ownerId, openCount, wonCount }) => {
    const owner = membersById.get(ownerId);
    const name = owner ? abbreviateName(owner.displayName) : t('companyTab.team');
    return {
      key: `colleague-${ownerId}`,
      icon: UserRoundCheck,
      title:
        openCount > 0
          ? t('companyTab.colleagueOpen', { name, count: openCount })
          : t('companyTab.colleagueWon', { name, count: wonCount }),
      description:
        openCount > 0 && wonCount > 0
          ? t('companyTab.alsoWon', { count: wonCount })
          : t('companyTab.askColleague'),
    };
  };
}

/** Returns ListItem props for each colleague with opportunities that the member may not read. */
export function useColleagueItems(company) {
  return useColleagueCounts(company).map(useDescribeColleague());
}

/** Like useColleagueItems, for the colleagues who have an open opportunity. */
export function useOpenColleagueItems(company) {
  return useColleagueCounts(company)
    .filter(({ openCount }) => openCount > 0)
    .map(useDescribeColleague());
}

/** Counts the opportunities that a company's Deals tab stands for. */
export function useCompanyOpportunityCount(company) {
  const canReadOpportunities = usePermission('opportunities.read');
  const { sales } = useCompanySummary(company);
  const { total } = useRecordList('opportunities', { companyId: company.id });
  const colleagueTotal = useColleagueCounts(company).reduce(
    (sum, { openCount, wonCount }) => sum + openCount + wonCount,
    0,
  );

  if (!canReadOpportunities) {
    return sales?.openCount;
  }
  return total === undefined ? undefined : total + colleagueTotal;
}
