import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useParentRecordType } from '../../../core/featureRegistry';
import {
  Avatar,
  EmptyState,
  ListGroup,
  RecordFallbackScreen,
  RecordList,
  Screen,
  TopTabs,
} from '../../../design-system';
import { useRecord } from '../../../sync/useRecord';
import { useRecordList } from '../../../sync/useRecordList';
import { EnrollmentItem } from '../components/EnrollmentItem';
import { useEmailPreview, useEnrolledName, useSequenceResults } from '../hooks';
import { getStepTitle, listSequenceFigures, listStepFigures } from '../sequencePresentation';

function PersonRow({ enrollment, sequence }) {
  const navigation = useNavigation();
  const { parentType, parentId } = enrollment;
  const { detailScreen } = useParentRecordType(parentType);
  const name = useEnrolledName(enrollment);

  return (
    <ListGroup>
      <EnrollmentItem
        enrollment={enrollment}
        sequence={sequence}
        leading={<Avatar name={name} size={36} />}
        title={name}
        onPress={() => navigation.push(detailScreen, { id: parentId })}
      />
    </ListGroup>
  );
}

function SequencePeople({ sequence, stepId, initialTabKey }) {
  const { t } = useTranslation('sequences');
  const openEmailPreview = useEmailPreview();
  const [tabKey, setTabKey] = useState(initialTabKey);
  const { data: results } = useSequenceResults(sequence);

  const step = sequence.steps.find(({ id }) => id === stepId);
  const figures = step ? listStepFigures(step, results) : listSequenceFigures(results);
  const figure = figures.find(({ key }) => key === tabKey) ?? figures[0];
  const list = useRecordList('sequence-enrollments', {
    sequenceId: sequence.id,
    ...figure.filters,
  });

  const previewAction = step?.type === 'send_email' && {
    icon: Eye,
    label: t('preview'),
    onPress: () => openEmailPreview(step),
  };

  return (
    <Screen
      title={step ? getStepTitle(step) : t('people.title')}
      subtitle={sequence.name}
      actions={[previewAction]}
    >
      <TopTabs tabs={figures} selectedKey={figure.key} onSelect={setTabKey} />
      <RecordList
        list={list}
        scrollResetKey={figure.key}
        renderItem={({ item }) => <PersonRow enrollment={item} sequence={sequence} />}
        emptyState={
          <EmptyState
            icon={Users}
            title={t('people.emptyTitle')}
            message={t([`people.emptyMessages.${figure.key}`, 'people.emptyMessages.step'])}
          />
        }
      />
    </Screen>
  );
}

/** Route parameters: the sequence's `id`, and either a `stepId` or the `tabKey` of a status. */
export function SequencePeopleScreen({ route }) {
  const { t } = useTranslation('sequences');
  const { id, stepId, tabKey } = route.params;
  const query = useRecord('sequences', id);

  if (!query.record) {
    return <RecordFallbackScreen title={t('people.title')} query={query} />;
  }
  return <SequencePeople sequence={query.record} stepId={stepId} initialTabKey={tabKey} />;
}
