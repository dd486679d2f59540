import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IsSharingImageContext } from '../hooks/useImageSharing';
import { useScrollIntoView } from '../hooks/useScrollIntoView';
import { spacing } from '../tokens/layout';
import { Button } from './Button';
import { ListGroup } from './ListGroup';
import { ListItem } from './ListItem';
import { SearchField } from './SearchField';
import { Typography } from './Typography';

// The rows scroll with their screen and are not virtualized.
const PAGE_SIZE = 12;

/**
 * A ListGroup in a ScrollContent for any number of `items`, such as one for each member.
 * `children` come last.
 * @param {(searchText: string) => (item: object) => boolean} props.buildMatcher A result of
 *   createRecordSearch.
 */
export function SearchableListGroup({ title, items, buildMatcher, renderItem, children }) {
  const { t } = useTranslation();
  const isSharingImage = useContext(IsSharingImageContext);
  const [searchText, setSearchText] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  // A Screen does not scroll to an input, so the keyboard would cover the field and its results.
  const [searchRef, scrollToSearch] = useScrollIntoView({ maxPositionFraction: 0 });
  const isSearching = searchText !== '';
  const matchingItems = items.filter(buildMatcher(searchText));
  const visibleItems = matchingItems.slice(0, visibleCount);
  const hiddenCount = matchingItems.length - visibleCount;

  if (isSharingImage) {
    return (
      <ListGroup title={title}>
        {visibleItems.map(renderItem)}
        {visibleItems.length < items.length && (
          <Typography variant="caption" color="textTertiary" align="center" style={styles.rowCount}>
            {t('states.shownRows', { shownCount: visibleItems.length, totalCount: items.length })}
          </Typography>
        )}
        {children}
      </ListGroup>
    );
  }

  const searchField = (items.length > PAGE_SIZE || isSearching) && (
    <View ref={searchRef}>
      <SearchField
        placeholder={t('actions.search')}
        value={searchText}
        onChangeText={setSearchText}
        onFocus={scrollToSearch}
      />
    </View>
  );

  return (
    <ListGroup title={title} header={searchField}>
      {visibleItems.map(renderItem)}
      {isSearching && matchingItems.length === 0 && <ListItem title={t('states.noMatchesTitle')} />}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={t('actions.showMore', { count: hiddenCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {children}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  rowCount: { padding: spacing.md },
});
