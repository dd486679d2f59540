import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField, Typography } from '../../design-system';
import { ResultGroups } from './ResultGroups';
import { SearchSections } from './SearchSections';

function omitRecord({ recordType, list }, excludedId) {
  const records = list.records.filter(({ id }) => id !== excludedId);
  return { recordType, list: { ...list, records } };
}

/** Sheet content that resolves to the `{ parentType, parentId }` of a record of `parentTypes`. */
export function RecordPicker({ parentTypes, excludedId, closeSheet }) {
  const { t } = useTranslation('search');
  const [searchText, setSearchText] = useState('');

  return (
    <>
      <SearchField placeholder={t('placeholder')} value={searchText} onChangeText={setSearchText} />
      <SearchSections
        searchText={searchText}
        parentTypes={parentTypes}
        renderSections={(sections) => (
          <ResultGroups
            sections={sections.map((section) => omitRecord(section, excludedId))}
            emptyState={
              <Typography variant="label" color="textTertiary" align="center">
                {t('states.noMatchesTitle')}
              </Typography>
            }
            onSelect={({ parentType }, record) => closeSheet({ parentType, parentId: record.id })}
          />
        )}
      />
    </>
  );
}
