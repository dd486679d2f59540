import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import {
  Button,
  ChoiceRow,
  EmptyState,
  ListGroup,
  Notice,
  RecordFallbackScreen,
  RecordList,
  Screen,
  useAction,
  useFeedback,
} from '../../../design-system';
import { useRecordEdits } from '../../../sync/syncHooks';
import { useRecord } from '../../../sync/useRecord';
import { useRecordList } from '../../../sync/useRecordList';
import { findRefusal, listSequenceOptions, queueEnrollment } from '../enrollment';
import { usePersonType } from '../hooks';
import { describeStart } from '../sequencePresentation';

function EnrollmentFooter({ sequence, recordType, person }) {
  const { t } = useTranslation('sequences');
  const navigation = useNavigation();
  const edits = useRecordEdits();
  const { showSuccess } = useFeedback();
  const enrollments = useRecordList('sequence-enrollments', { parentId: person.id }).records;
  const refusal = sequence && findRefusal(sequence, recordType, person, enrollments);
  const allowsRepeat = refusal === 'ended';

  const [enrollPerson, isEnrolling] = useAction(async () => {
    await queueEnrollment(edits, recordType, person, { sequenceId: sequence.id, allowsRepeat });
    showSuccess(t('enrollment.added', { subject: t(recordType.labelKey) }));
    navigation.goBack();
  });

  return (
    <>
      {sequence && !isEnrolling && (
        <Notice
          tone={refusal ? 'warning' : 'info'}
          message={refusal ? t(`refusals.${refusal}.message`) : describeStart(sequence)}
        />
      )}
      <Button
        label={t(allowsRepeat ? 'enrollment.repeat' : 'enrollment.add')}
        disabled={!sequence || (Boolean(refusal) && !allowsRepeat)}
        isLoading={isEnrolling}
        onPress={enrollPerson}
      />
    </>
  );
}

/** Route parameters: the `parentType` and `parentId` of a lead or contact. */
export function SequenceChoiceScreen({ navigation, route }) {
  const { t } = useTranslation('sequences');
  const canEdit = usePermission('sequences.edit');
  const recordType = usePersonType(route.params.parentType);
  const query = useRecord(recordType.entity, route.params.parentId);
  const list = useRecordList('sequences');
  const [sequenceId, setSequenceId] = useState(list.total === 1 ? list.records[0].id : undefined);
  const options = listSequenceOptions(list.records);
  const sequence = list.records.find(({ id }) => id === sequenceId);

  if (!query.record) {
    return <RecordFallbackScreen title={t('enrollment.add')} query={query} />;
  }
  return (
    <Screen
      title={t('enrollment.add')}
      subtitle={recordType.getTitle(query.record)}
      footer={
        options.length > 0 && (
          <EnrollmentFooter sequence={sequence} recordType={recordType} person={query.record} />
        )
      }
    >
      <RecordList
        list={{ ...list, records: options }}
        keyExtractor={({ value }) => value}
        renderItem={({ item }) => (
          <ListGroup>
            <ChoiceRow
              option={item}
              isSelected={item.value === sequenceId}
              onPress={() => setSequenceId(item.value)}
            />
          </ListGroup>
        )}
        emptyState={
          <EmptyState
            icon={Route}
            title={t('empty.title')}
            message={t(canEdit ? 'empty.message' : 'empty.askManager')}
            action={
              canEdit && { label: t('add'), onPress: () => navigation.navigate(ROUTES.SEQUENCES) }
            }
          />
        }
      />
    </Screen>
  );
}
