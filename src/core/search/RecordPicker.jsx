import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField, Typography } from '../../design-system';
import { ResultGroups } from './ResultGroups';
import { useSearchSections } from './useSearchSections';

/** Sheet content that resolves to the `{ parentType, parentId }` of a record of `parentTypes`. */
export function RecordPicker({ parentTypes, excludedId, closeSheet }) {
  const { t } = useTranslation('search');
  const [searchText, setSearchText] = useState('');
  const sections = useSearchSections(searchText)
    .filter(({ recordType }) => parentTypes.includes(recordType.parentType))
    .map(({ recordType, list }) => ({
      recordType,
      list: { ...list, records: list.records.filter(({ id }) => id !== excludedId) },
    }));

  return (
    <>
      <SearchField placeholder={t('placeholder')} value={searchText} onChangeText={setSearchText} />
      <ResultGroups
        sections={sections}
        emptyState={
          <Typography variant="label" color="textTertiary" align="center">
            {t('states.noMatchesTitle')}
          </Typography>
        }
        onSelect={({ parentType }, record) => closeSheet({ parentType, parentId: record.id })}
      />
    </>
  );
}
