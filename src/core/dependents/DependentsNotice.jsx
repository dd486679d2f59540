import { useTranslation } from 'react-i18next';
import { Notice } from '../../design-system';
import { useCachedRecords } from '../../sync/useRecordList';
import { useFeatureEntries } from '../featureRegistry';
import { useDependentLookup } from './dependents';

const MAX_NAMED_DEPENDENT_COUNT = 8;
const MAX_TITLE_LENGTH = 60;

function shortenTitle(title) {
  const characters = [...title.replace(/\s+/g, ' ')];
  const shortTitle = characters.slice(0, MAX_TITLE_LENGTH).join('');
  return characters.length > MAX_TITLE_LENGTH ? `${shortTitle.trimEnd()}…` : shortTitle;
}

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

  const unnamedCount = dependents.length - MAX_NAMED_DEPENDENT_COUNT;
  const lines = [
    firstLine,
    ...dependents.slice(0, MAX_NAMED_DEPENDENT_COUNT).map(describeDependent),
    unnamedCount > 0 && t('dependents.more', { count: unnamedCount }),
  ].filter(Boolean);

  return (
    lines.length > 0 && (
      <Notice tone="warning" title={t('dependents.title')} message={lines.join('\n')} />
    )
  );
}
