import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createRecordSearch } from '../../utils/search';
import { Button } from '../components/Button';
import { SearchField } from '../components/SearchField';
import { Typography } from '../components/Typography';
import { ChoiceRow } from './ChoiceRow';

const MIN_SEARCHABLE_OPTION_COUNT = 12;

// The rows are not virtualized; search reaches the rest.
const MAX_VISIBLE_OPTION_COUNT = 60;

const buildOptionMatcher = createRecordSearch(['label', 'description', 'detail']);

function SearchableOptions({ options, renderOption }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matchingOptions = options.filter(buildOptionMatcher(searchText));
  const hiddenCount = matchingOptions.length - MAX_VISIBLE_OPTION_COUNT;

  return (
    <>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField
          placeholder={t('actions.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <View>{matchingOptions.slice(0, MAX_VISIBLE_OPTION_COUNT).map(renderOption)}</View>
      {(matchingOptions.length === 0 || hiddenCount > 0) && (
        <Typography variant="label" color="textTertiary" align="center">
          {hiddenCount > 0
            ? t('states.searchForMore', { count: hiddenCount })
            : t('states.noMatchesTitle')}
        </Typography>
      )}
    </>
  );
}

export function ChoiceList({ options, selectedValue, closeSheet }) {
  return (
    <SearchableOptions
      options={options}
      renderOption={(option) => (
        <ChoiceRow
          key={String(option.value)}
          option={option}
          isSelected={option.value === selectedValue}
          onPress={() => closeSheet(option)}
        />
      )}
    />
  );
}

export function MultipleChoiceList({ options, selectedValues, closeSheet }) {
  const { t } = useTranslation();
  const [values, setValues] = useState(selectedValues);

  function toggleValue(value) {
    setValues(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  }

  return (
    <>
      <SearchableOptions
        options={options}
        renderOption={(option) => (
          <ChoiceRow
            key={option.value}
            role="checkbox"
            option={option}
            isSelected={values.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        )}
      />
      <Button label={t('actions.done')} onPress={() => closeSheet(values)} />
    </>
  );
}
