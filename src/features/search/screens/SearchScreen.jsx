import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyState,
  layoutStyles,
  ListGroup,
  ListItem,
  Screen,
  ScrollContent,
  SearchField,
  SectionTitle,
} from '../../../design-system';
import { SearchResults } from '../components/SearchResults';
import { useRecentSearches } from '../hooks';

function RecentSearches({ onSelect }) {
  const { t } = useTranslation('search');
  const { recentSearches, clearRecentSearches } = useRecentSearches();

  if (recentSearches.length === 0) {
    return <EmptyState icon={Search} title={t('empty.title')} message={t('empty.message')} />;
  }
  return (
    <>
      <SectionTitle
        title={t('recent')}
        action={{ label: t('actions.clear'), onPress: clearRecentSearches }}
      />
      <ListGroup>
        {recentSearches.map((text) => (
          <ListItem
            key={text}
            icon={Clock}
            tone="neutral"
            title={text}
            onPress={() => onSelect(text)}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function SearchScreen({ navigation }) {
  const { t } = useTranslation('search');
  const [inputText, setInputText] = useState('');
  const searchText = useDeferredValue(inputText.trim());
  const { addRecentSearch } = useRecentSearches();

  function openRecord({ detailScreen }, { id }) {
    addRecentSearch(searchText);
    navigation.navigate(detailScreen, { id });
  }

  return (
    <Screen title={t('title')}>
      <View style={layoutStyles.screenPadding}>
        <SearchField
          autoFocus
          placeholder={t('placeholder')}
          value={inputText}
          onChangeText={setInputText}
        />
      </View>
      {searchText ? (
        <SearchResults
          searchText={searchText}
          onSelect={openRecord}
          onClear={() => setInputText('')}
        />
      ) : (
        <ScrollContent>
          <RecentSearches onSelect={setInputText} />
        </ScrollContent>
      )}
    </Screen>
  );
}
