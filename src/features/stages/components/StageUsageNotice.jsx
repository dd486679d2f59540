import { useTranslation } from 'react-i18next';
import { DependentsNotice } from '../../../core/dependents/DependentsNotice';
import { useEntityCoverage } from '../../../sync/syncHooks';
import { useCachedRecords } from '../../../sync/useRecordList';

/** Names what refers to the stages and the pipeline with these `ids`. */
export function StageUsageNotice({ ids }) {
  const { t } = useTranslation('stages');
  const { coverage } = useEntityCoverage('opportunities');
  const count = useCachedRecords('opportunities').filter(
    ({ status, stageId }) => status === 'open' && ids.includes(stageId),
  ).length;
  const countKey = coverage === 'complete' ? 'usage.opportunities' : 'usage.cachedOpportunities';

  return <DependentsNotice ids={ids} firstLine={count > 0 ? t(countKey, { count }) : undefined} />;
}
