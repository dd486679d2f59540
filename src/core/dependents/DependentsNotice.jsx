import { useTranslation } from 'react-i18next';
import { Notice } from '../../design-system';
import { useCachedRecords } from '../../sync/useRecordList';
import { useFeatureEntries } from '../featureRegistry';
import { limitDependentLines, shortenTitle } from './dependentLines';
import { useDependentLookup } from './dependents';

/**
 * Names what relies on the records that a sheet deletes, deactivates or changes.
 * @param {import('./dependents').Dependency} props
 * @param {boolean} [props.staysAvailable] The change removes no record, so it disables no dependent.
 * @param {string} [props.firstLine] Names other users, such as a stage's deals.
 */
export function DependentsNotice({ staysAvailable = false, firstLine, ...dependency }) {
  const { t } = useTranslation();
  const recordTypes = useFeatureEntries('recordTypes');
  const customFields = useCachedRecords('custom-fields');
  const dependents = useDependentLookup()(dependency);

  function describeDependent({ entity, record }) {
    const { labelKey, getTitle, isDisabledOnLoss } = recordTypes.find(
      (recordType) => recordType.entity === entity,
    );
    const values = { type: t(labelKey), name: shortenTitle(getTitle(record, customFields)) };
    const willBeDisabled = isDisabledOnLoss && record.enabled && !staysAvailable;
    return t(willBeDisabled ? 'dependents.disabledRecord' : 'dependents.record', values);
  }

  const lines = [firstLine, ...limitDependentLines(dependents.map(describeDependent))].filter(
    Boolean,
  );

  return (
    lines.length > 0 && (
      <Notice tone="warning" title={t('dependents.title')} message={lines.join('\n')} />
    )
  );
}
