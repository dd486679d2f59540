import Building from 'lucide-react-native/icons/building-complex';
import { useState } from 'react';
import { Chip, ChipGroup, Column, TextField, useFieldSetter } from '../../design-system';
import { useCachedRecords, useRecordList } from '../../sync/useRecordList';

const MAX_SUGGESTION_COUNT = 3;

function CompanySuggestions({ searchText, onSelect }) {
  const { records } = useRecordList('companies', { q: searchText, sort: 'name' });

  if (records.length === 0) {
    return null;
  }
  return (
    <ChipGroup>
      {records.slice(0, MAX_SUGGESTION_COUNT).map((company) => (
        <Chip
          key={company.id}
          icon={Building}
          label={company.name}
          onPress={() => onSelect(company)}
        />
      ))}
    </ChipGroup>
  );
}

/**
 * The `company` text of a lead or contact. Choosing a suggestion, or typing a company's whole name,
 * also sets `companyId`, and blank text clears it. For any other text, the server finds the company.
 */
export function CompanyNameField({ form, ...fieldProps }) {
  const companies = useCachedRecords('companies');
  const setFieldValue = useFieldSetter(form);
  const [searchText, setSearchText] = useState('');

  function setCompany(text, companyId) {
    setFieldValue('company', text);
    if (companyId || text.trim() === '') {
      form.setValue('companyId', companyId ?? null);
    } else {
      form.unregister('companyId');
    }
    setSearchText(companyId ? '' : text.trim());
  }

  function handleChangeText(text) {
    const name = text.trim().toLowerCase();
    setCompany(text, companies.find((company) => company.name.toLowerCase() === name)?.id);
  }

  return (
    <Column gap="xs">
      <TextField
        form={form}
        name="company"
        kind="name"
        onChangeText={handleChangeText}
        {...fieldProps}
      />
      {searchText !== '' && (
        <CompanySuggestions
          searchText={searchText}
          onSelect={({ id, name }) => setCompany(name, id)}
        />
      )}
    </Column>
  );
}
