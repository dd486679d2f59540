import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePermission } from '../../../api/sessionHooks';
import { DependentsNotice } from '../../../core/dependents/DependentsNotice';
import { RejectionNotice } from '../../../core/recordDetail/RejectionNotice';
import * as ROUTES from '../../../core/routes';
import {
  Button,
  Column,
  ErrorNotice,
  Notice,
  OutdatedDataNotice,
  RecordFallbackScreen,
  RecordHeading,
  Row,
  Screen,
  ScrollContent,
  spacing,
  StatTile,
  Toggle,
  useAction,
  useMenuAction,
} from '../../../design-system';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { useRecordEdits } from '../../../sync/syncHooks';
import { useRecord } from '../../../sync/useRecord';
import { useRecordDeletion } from '../../../sync/useRecordDeletion';
import { formatNumber, formatRate, MISSING_VALUE } from '../../../utils/numbers';
import { StepList } from '../components/StepList';
import { useSequenceResults } from '../hooks';
import { describeSendWindow } from '../sequencePresentation';

function useEditActions(sequence) {
  const { t } = useTranslation('sequences');
  const navigation = useNavigation();
  const confirmAndDelete = useRecordDeletion('sequences');
  const { id, name, steps, sendWindow } = sequence;

  function duplicateSequence() {
    const initialValues = { name: t('copyName', { name }), steps, sendWindow };
    navigation.navigate(ROUTES.SEQUENCE_FORM, { initialValues });
  }

  function deleteSequence() {
    return confirmAndDelete(sequence, {
      title: t('deletion.title', { name }),
      message: t('deletion.message'),
      notice: <DependentsNotice ids={[sequence.id]} />,
      successMessage: t('deletion.done'),
      onDeleted: () => navigation.goBack(),
    });
  }

  return [
    {
      icon: Pencil,
      label: t('edit'),
      onPress: () => navigation.navigate(ROUTES.SEQUENCE_FORM, { id }),
    },
    useMenuAction(name, [
      { icon: Copy, label: t('duplicate'), onPress: duplicateSequence },
      { icon: Trash, tone: 'danger', label: t('deletion.action'), onPress: deleteSequence },
    ]),
  ];
}

function ResultTiles({ sequence, query }) {
  const { t } = useTranslation('sequences');
  const navigation = useNavigation();
  const { data: results, error } = query;
  const openPeople = (tabKey) =>
    navigation.push(ROUTES.SEQUENCE_PEOPLE, { id: sequence.id, tabKey });

  return (
    <>
      {results && <OutdatedDataNotice query={query} />}
      {!results && error && (
        <ErrorNotice
          message={getErrorMessage(error)}
          action={{ label: t('actions.tryAgain'), onPress: query.refresh }}
        />
      )}
      <Row gap="md" align="stretch">
        <StatTile
          icon={Users}
          tone="primary"
          label={t('statuses.active')}
          value={results ? formatNumber(results.activeCount) : MISSING_VALUE}
          onPress={() => openPeople('active')}
        />
        <StatTile
          icon={Reply}
          tone="success"
          label={t('statuses.replied')}
          value={formatRate(results?.replyRate ?? null)}
          onPress={() => openPeople('replied')}
        />
      </Row>
    </>
  );
}

function SequenceDetail({ sequence }) {
  const { t } = useTranslation('sequences');
  const navigation = useNavigation();
  const { updateRecord } = useRecordEdits();
  const canEdit = usePermission('sequences.edit');
  const editActions = useEditActions(sequence);
  const query = useSequenceResults(sequence);
  const [setEnabled] = useAction((enabled) => updateRecord('sequences', sequence, { enabled }));

  return (
    <Screen
      title={t('sequence')}
      actions={canEdit ? editActions : []}
      footer={
        <Button
          icon={UserPlus}
          label={t('addPeople.title')}
          onPress={() => navigation.navigate(ROUTES.SEQUENCE_ADD_PEOPLE, { id: sequence.id })}
        />
      }
    >
      <ScrollContent gap="md" onRefresh={query.refresh}>
        <RecordHeading
          record={sequence}
          title={sequence.name}
          subtitle={t('subtitle', { window: describeSendWindow(sequence.sendWindow) })}
        >
          {canEdit && (
            <Column style={styles.toggle}>
              <Toggle label={t('fields.enabled')} value={sequence.enabled} onChange={setEnabled} />
            </Column>
          )}
        </RecordHeading>
        <RejectionNotice recordId={sequence.id} />
        {!sequence.enabled && (
          <Notice tone="warning" title={t('paused')} message={t('pausedHint')} />
        )}
        <ResultTiles sequence={sequence} query={query} />
        <StepList
          sequence={sequence}
          results={query.data}
          getPressHandler={(step) => () =>
            navigation.push(ROUTES.SEQUENCE_PEOPLE, { id: sequence.id, stepId: step.id })
          }
        />
      </ScrollContent>
    </Screen>
  );
}

export function SequenceDetailScreen({ route }) {
  const { t } = useTranslation('sequences');
  const query = useRecord('sequences', route.params.id);

  if (!query.record) {
    return <RecordFallbackScreen title={t('sequence')} query={query} />;
  }
  return <SequenceDetail sequence={query.record} />;
}

const styles = StyleSheet.create({
  // The switch's touch area is larger than its track, which lines up with the title.
  toggle: { marginVertical: -spacing.md, marginRight: -spacing.sm },
});
