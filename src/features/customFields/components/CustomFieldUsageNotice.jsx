import { useTranslation } from 'react-i18next';
import { Notice } from '../../../design-system';
import { useReferringRecords } from '../../../sync/useReferringRecords';

/** Names what refers to the custom field with this `id`. */
export function CustomFieldUsageNotice({ id }) {
  const { t } = useTranslation('customFields');
  const savedViews = useReferringRecords('saved-views', [id]);
  const workflows = useReferringRecords('workflows', [id]);
  const landingPages = useReferringRecords('landing-pages', [id]);
  const scoringRuleCount = useReferringRecords('scoring-rules', [id]).length;
  const routingRuleCount = useReferringRecords('routing-rules', [id]).length;

  const lines = [
    ...savedViews.map(({ name }) => t('references.savedView', { name })),
    ...workflows.map(({ name }) => t('references.workflow', { name })),
    ...landingPages.map(({ title }) => t('usage.landingPage', { title })),
    scoringRuleCount > 0 && t('usage.scoringRules', { count: scoringRuleCount }),
    routingRuleCount > 0 && t('usage.routingRules', { count: routingRuleCount }),
  ].filter(Boolean);

  return (
    lines.length > 0 && (
      <Notice tone="warning" title={t('references.title')} message={lines.join('\n')} />
    )
  );
}
