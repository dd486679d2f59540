import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ResultGroups } from '../../../core/search/ResultGroups';
import { ResultRow } from '../../../core/search/ResultRow';
import { SearchSections } from '../../../core/search/SearchSections';
import {
  ListGroup,
  NoMatchesState,
  RecordList,
  ScrollContent,
  TopTabs,
} from '../../../design-system';

const ALL_ENTITIES_KEY = 'all';

function ResultTabs({ sections, searchText, onSelect, onClear }) {
  const { t } = useTranslation('search');
  const [selectedKey, setSelectedKey] = useState(ALL_ENTITIES_KEY);
  const selectedSection = sections.find(({ recordType }) => recordType.entity === selectedKey);
  const emptyState = <NoMatchesState filterLabels={[searchText]} onClear={onClear} />;

  const entityTabs = sections.map(({ recordType: { entity }, list }) => ({
    key: entity,
    label: t(`${entity}:title`),
    count: list.total,
  }));

  return (
    <>
      <TopTabs
        tabs={[{ key: ALL_ENTITIES_KEY, label: t('all') }, ...entityTabs]}
        selectedKey={selectedKey}
        onSelect={setSelectedKey}
      />
      {selectedSection ? (
        <RecordList
          key={selectedKey}
          list={selectedSection.list}
          scrollResetKey={searchText}
          emptyState={emptyState}
          keyboardDismissMode="on-drag"
          renderItem={({ item }) => (
            <ListGroup>
              <ResultRow
                recordType={selectedSection.recordType}
                record={item}
                onSelect={onSelect}
              />
            </ListGroup>
          )}
        />
      ) : (
        <ScrollContent keyboardDismissMode="on-drag">
          <ResultGroups
            sections={sections}
            emptyState={emptyState}
            onSelect={onSelect}
            onShowAll={setSelectedKey}
          />
        </ScrollContent>
      )}
    </>
  );
}

export function SearchResults(props) {
  return (
    <SearchSections
      searchText={props.searchText}
      renderSections={(sections) => <ResultTabs sections={sections} {...props} />}
    />
  );
}
