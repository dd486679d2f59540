import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TagField } from '../../design-system';
import { useWorkspaceSync } from '../../sync/syncHooks';
import { listTagsByUsage } from '../../utils/tags';

/** Suggests the tags that the records of `entity` had when the form opened. */
export function RecordTagField({ form, entity }) {
  const { t } = useTranslation();
  const { getRecordView } = useWorkspaceSync();
  const [suggestions] = useState(() => listTagsByUsage(getRecordView(entity).records));

  return (
    <TagField form={form} name="tags" label={t('recordTags.label')} suggestions={suggestions} />
  );
}
