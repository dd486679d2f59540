import { useTranslation } from 'react-i18next';
import { Notice } from '../../../design-system';
import { useEntityCoverage } from '../../../sync/syncHooks';
import { useCachedRecords } from '../../../sync/useRecordList';

/** Names what refers to the stages and the pipeline with these `ids`. */
export function StageUsageNotice({ ids }) {
  const { t } = useTranslation('stages');
  const { coverage } = useEntityCoverage('opportunities');
  const hasReference = (record) => ids.some((id) => JSON.stringify(record).includes(id));
  const count = useCachedRecords('opportunities').filter(
    ({ status, stageId }) => status === 'open' && ids.includes(stageId),
  ).length;
  const workflows = useCachedRecords('workflows').filter(hasReference);
  const savedViews = useCachedRecords('saved-views').filter(hasReference);
  const integrations = useCachedRecords('integrations').filter(hasReference);

  const lines = [
    count > 0 &&
      t(coverage === 'complete' ? 'usage.opportunities' : 'usage.cachedOpportunities', { count }),
    ...workflows.map(({ name }) => t('usage.workflow', { name })),
    ...savedViews.map(({ name }) => t('usage.savedView', { name })),
    ...integrations.map(({ provider }) =>
      t('usage.integration', { name: t(`opportunities:providers.${provider}`) }),
    ),
  ].filter(Boolean);

  return (
    lines.length > 0 && (
      <Notice tone="warning" title={t('usage.title')} message={lines.join('\n')} />
    )
  );
}
