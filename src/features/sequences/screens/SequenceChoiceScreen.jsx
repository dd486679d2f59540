import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePermission } from '../../../api/sessionHooks';
import { useParentRecordType } from '../../../core/featureRegistry';
import * as ROUTES from '../../../core/routes';
import {
  Button,
  ChoiceRow,
  Column,
  EmptyState,
  ListGroup,
  Notice,
  RecordFallbackScreen,
  RecordList,
  Screen,
  SectionTitle,
  spacing,
  useAction,
  useFeedback,
} from '../../../design-system';
import { useRecordEdits } from '../../../sync/syncHooks';
import { useRecord } from '../../../sync/useRecord';
import { useRecordList } from '../../../sync/useRecordList';
import { StepList } from '../components/StepList';
import { findRefusal, lacksConsent, listSequenceOptions, queueEnrollment } from '../enrollment';
import { useEmailPreview } from '../hooks';
import { describeStart, isEmailStep } from '../sequencePresentation';

// A member who adds one person can overrule these refusals.
const BUTTON_KEY_BY_REFUSAL = { ended: 'enrollment.repeat', noConsent: 'enrollment.override' };

function EnrollmentFooter({ sequence, recordType, person }) {
  const { t } = useTranslation('sequences');
  const navigation = useNavigation();
  const edits = useRecordEdits();
  const { showSuccess } = useFeedback();
  const enrollments = useRecordList('sequence-enrollments', { parentId: person.id }).records;
  const refusal = findRefusal(sequence, recordType, person, enrollments);
  const allowsRepeat = refusal === 'ended';
  const canEnroll = !refusal || refusal in BUTTON_KEY_BY_REFUSAL;
  const overridesConsent = canEnroll && lacksConsent(sequence, person);
  const warnings = [...new Set([refusal, overridesConsent && 'noConsent'])]
    .filter(Boolean)
    .map((key) => t(`refusals.${key}.message`));

  const [enrollPerson, isEnrolling] = useAction(async () => {
    const values = { sequenceId: sequence.id, allowsRepeat, overridesConsent };
    await queueEnrollment(edits, recordType, person, values);
    showSuccess(t('enrollment.added', { subject: t(recordType.labelKey) }));
    navigation.goBack();
  });

  return (
    <>
      {!isEnrolling && (
        <Notice
          tone={refusal ? 'warning' : 'info'}
          message={warnings.join(' ') || describeStart(sequence)}
        />
      )}
      <Button
        label={t(BUTTON_KEY_BY_REFUSAL[refusal] ?? 'enrollment.add')}
        disabled={!canEnroll}
        isLoading={isEnrolling}
        onPress={enrollPerson}
      />
    </>
  );
}

/** Shows what goes out in the owner's name, before it does. */
function StepPreview({ sequence }) {
  const { t } = useTranslation('sequences');
  const openEmailPreview = useEmailPreview();

  return (
    <Column gap="md" style={styles.steps}>
      <SectionTitle title={t('fields.steps')} />
      <StepList
        sequence={sequence}
        getPressHandler={(step) => (isEmailStep(step) ? () => openEmailPreview(step) : undefined)}
      />
    </Column>
  );
}

/** Route parameters: the `parentType` and `parentId` of a lead or contact. */
export function SequenceChoiceScreen({ navigation, route }) {
  const { t } = useTranslation('sequences');
  const canEdit = usePermission('sequences.edit');
  const recordType = useParentRecordType(route.params.parentType);
  const query = useRecord(recordType.entity, route.params.parentId);
  const list = useRecordList('sequences');
  const [chosenId, setChosenId] = useState(undefined);
  const options = listSequenceOptions(list.records);
  const sequence =
    options.length === 1 ? list.records[0] : list.records.find(({ id }) => id === chosenId);

  if (!query.record) {
    return <RecordFallbackScreen title={t('enrollment.add')} query={query} />;
  }
  return (
    <Screen
      title={t('enrollment.add')}
      subtitle={recordType.getTitle(query.record)}
      footer={
        sequence && (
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
              isSelected={item.value === sequence?.id}
              onPress={() => setChosenId(item.value)}
            />
          </ListGroup>
        )}
        ListFooterComponent={sequence && <StepPreview sequence={sequence} />}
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

const styles = StyleSheet.create({
  steps: { paddingTop: spacing.xl },
});
