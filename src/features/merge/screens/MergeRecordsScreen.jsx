import { useNavigation } from '@react-navigation/native';
import Merge from 'lucide-react-native/icons/merge';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecordType } from '../../../core/featureRegistry';
import * as ROUTES from '../../../core/routes';
import {
  EmptyState,
  layoutStyles,
  ListGroup,
  NoMatchesState,
  RecordFallbackScreen,
  RecordList,
  Screen,
  SearchField,
  Typography,
} from '../../../design-system';
import { useRecord } from '../../../sync/useRecord';
import { MergeRecordItem } from '../components/MergeRecordItem';
import { useDuplicateCandidates } from '../hooks';

function CandidateRow({ entity, candidate, onPress }) {
  const { t } = useTranslation('merge');
  const { similarity } = candidate;

  return (
    <ListGroup>
      <MergeRecordItem
        entity={entity}
        record={candidate}
        description={
          similarity && (
            <Typography variant="captionStrong" color="warning">
              {t(`similarities.${similarity}`)}
            </Typography>
          )
        }
        onPress={onPress}
      />
    </ListGroup>
  );
}

function DuplicatePicker({ entity, survivor }) {
  const { t } = useTranslation('merge');
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const list = useDuplicateCandidates(entity, survivor, searchText);
  const { getTitle } = useRecordType(entity);

  function openMergeValues({ id }) {
    navigation.navigate(ROUTES.MERGE_VALUES, { entity, survivorId: survivor.id, duplicateId: id });
  }

  const emptyState = searchText ? (
    <NoMatchesState filterLabels={[searchText]} onClear={() => setSearchText('')} />
  ) : (
    <EmptyState
      icon={Merge}
      title={t('picker.emptyTitle')}
      message={t(`${entity}:recordType.merge.noCandidates`)}
      secondaryAction={{ label: t('actions.goBack'), onPress: () => navigation.goBack() }}
    />
  );

  return (
    <Screen title={t('picker.title')} subtitle={t('picker.subtitle', { name: getTitle(survivor) })}>
      <View style={layoutStyles.screenPadding}>
        <SearchField
          placeholder={t(`${entity}:recordType.merge.searchPlaceholder`)}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <RecordList
        list={list}
        emptyState={emptyState}
        scrollResetKey={searchText}
        renderItem={({ item }) => (
          <CandidateRow entity={entity} candidate={item} onPress={() => openMergeValues(item)} />
        )}
      />
    </Screen>
  );
}

/** The route parameters `entity` and `id` name the record that survives the merge. */
export function MergeRecordsScreen({ route }) {
  const { entity, id } = route.params;
  const query = useRecord(entity, id);

  if (!query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  return <DuplicatePicker entity={entity} survivor={query.record} />;
}
