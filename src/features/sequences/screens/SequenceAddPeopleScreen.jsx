import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useParentRecordType } from '../../../core/featureRegistry';
import { SelectionMark } from '../../../core/lists/selection/selectableRows';
import {
  Button,
  Column,
  EmptyState,
  layoutStyles,
  ListGroup,
  ListItem,
  NoMatchesState,
  RecordFallbackScreen,
  RecordList,
  Screen,
  SearchField,
  TopTabs,
  Typography,
  useAction,
  useFeedback,
} from '../../../design-system';
import { useRecordEdits } from '../../../sync/syncHooks';
import { useRecord } from '../../../sync/useRecord';
import { useCachedMatches, useRecordList } from '../../../sync/useRecordList';
import { OPEN_LEAD_FILTERS } from '../../leads/leadFilters';
import { findRefusal, queueEnrollment } from '../enrollment';
import { describeStart } from '../sequencePresentation';

const QUERY_BY_PARENT_TYPE = {
  lead: { ...OPEN_LEAD_FILTERS, sort: 'newest' },
  contact: { sort: 'name' },
};

function CandidateRow({ title, email, refusal, isSelected, onPress }) {
  const { t } = useTranslation('sequences');

  return (
    <ListGroup>
      <ListItem
        role="checkbox"
        aria-checked={isSelected}
        disabled={Boolean(refusal)}
        icon={Ban}
        leading={refusal ? undefined : <SelectionMark isSelected={isSelected} size={36} />}
        title={title}
        details={[refusal ? t(`refusals.${refusal}.label`) : email].filter(Boolean)}
        trailing={null}
        onPress={onPress}
      />
    </ListGroup>
  );
}

function PeoplePicker({ sequence }) {
  const { t } = useTranslation('sequences');
  const navigation = useNavigation();
  const { groupEdits } = useRecordEdits();
  const { showSuccess } = useFeedback();
  const [parentType, setParentType] = useState('lead');
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState([]);
  const recordType = useParentRecordType(parentType);
  const query = { ...QUERY_BY_PARENT_TYPE[parentType], q: searchText };
  const list = useRecordList(recordType.entity, query);
  const enrollments = useCachedMatches('sequence-enrollments', { sequenceId: sequence.id });
  const count = selection.length;

  const isSelected = ({ id }) => selection.some(({ person }) => person.id === id);

  function togglePerson(person) {
    const otherEntries = selection.filter((entry) => entry.person.id !== person.id);
    setSelection(isSelected(person) ? otherEntries : [...selection, { recordType, person }]);
  }

  const [enrollSelection, isEnrolling] = useAction(async () => {
    const values = { sequenceId: sequence.id };
    await groupEdits((edits) =>
      Promise.all(
        selection.map((entry) => queueEnrollment(edits, entry.recordType, entry.person, values)),
      ),
    );
    showSuccess(t('addPeople.done', { count }));
    navigation.goBack();
  });

  const footer = (
    <>
      <Typography variant="caption" color="textTertiary" align="center">
        {count > 0 ? describeStart(sequence) : t('addPeople.listHint')}
      </Typography>
      <Button
        label={t('addPeople.confirm', { count })}
        disabled={count === 0}
        isLoading={isEnrolling}
        onPress={enrollSelection}
      />
    </>
  );
  const emptyState = searchText ? (
    <NoMatchesState filterLabels={[searchText]} onClear={() => setSearchText('')} />
  ) : (
    <EmptyState icon={Users} title={t('people.emptyTitle')} message={t('addPeople.emptyMessage')} />
  );

  return (
    <Screen title={t('addPeople.title')} subtitle={sequence.name} footer={footer}>
      <Column style={layoutStyles.screenPadding}>
        <SearchField
          placeholder={t('actions.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </Column>
      <TopTabs
        tabs={[
          { key: 'lead', label: t('leads:title') },
          { key: 'contact', label: t('contacts:title') },
        ]}
        selectedKey={parentType}
        onSelect={setParentType}
      />
      <RecordList
        list={list}
        emptyState={emptyState}
        scrollResetKey={`${parentType} ${searchText}`}
        renderItem={({ item: person }) => (
          <CandidateRow
            title={recordType.getTitle(person)}
            email={person.email}
            refusal={findRefusal(sequence, recordType, person, enrollments)}
            isSelected={isSelected(person)}
            onPress={() => togglePerson(person)}
          />
        )}
      />
    </Screen>
  );
}

export function SequenceAddPeopleScreen({ route }) {
  const { t } = useTranslation('sequences');
  const query = useRecord('sequences', route.params.id);

  if (!query.record) {
    return <RecordFallbackScreen title={t('addPeople.title')} query={query} />;
  }
  return <PeoplePicker sequence={query.record} />;
}
