import { useTranslation } from 'react-i18next';
import { Notice } from '../../../design-system';
import { useEntityCoverage } from '../../../sync/syncHooks';
import { useCachedRecords } from '../../../sync/useRecordList';
import { useReferringRecords } from '../../../sync/useReferringRecords';

/** Names what refers to the stages and the pipeline with these `ids`. */
export function StageUsageNotice({ ids }) {
  const { t } = useTranslation('stages');
  const { coverage } = useEntityCoverage('opportunities');
  const count = useCachedRecords('opportunities').filter(
    ({ status, stageId }) => status === 'open' && ids.includes(stageId),
  ).length;
  const workflows = useReferringRecords('workflows', ids);
  const savedViews = useReferringRecords('saved-views', ids);
  const integrations = useReferringRecords('integrations', ids);

  const lines = [
    count > 0 &&
      t(coverage === 'complete' ? 'usage.opportunities' : 'usage.cachedOpportunities', { count }),
    ...workflows.map(({ name }) => t('references.workflow', { name })),
    ...savedViews.map(({ name }) => t('references.savedView', { name })),
    ...integrations.map(({ provider }) =>
      t('usage.integration', { name: t(`opportunities:providers.${provider}`) }),
    ),
  ].filter(Boolean);

  return (
    lines.length > 0 && (
      <Notice tone="warning" title={t('references.title')} message={lines.join('\n')} />
    )
  );
}
