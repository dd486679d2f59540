import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import {
  Column,
  EmptyState,
  ListGroup,
  ListItem,
  Pill,
  RecordList,
  Screen,
  SyncMarker,
  useDialogs,
} from '../../../design-system';
import { useRecordList } from '../../../sync/useRecordList';
import { listPresets } from '../sequenceForm';
import { summarizeSteps } from '../sequencePresentation';

function SequenceRow({ sequence, onPress }) {
  const { t } = useTranslation('sequences');
  const { name, enabled } = sequence;

  return (
    <ListGroup>
      <ListItem
        icon={Route}
        tone={enabled ? 'primary' : 'neutral'}
        title={name}
        description={summarizeSteps(sequence)}
        trailing={
          <Column gap="xs">
            <Pill tone={enabled ? 'success' : 'warning'} label={t(enabled ? 'on' : 'paused')} />
            <SyncMarker record={sequence} />
          </Column>
        }
        onPress={onPress}
      />
    </ListGroup>
  );
}

export function SequencesScreen({ navigation }) {
  const { t } = useTranslation('sequences');
  const { showActions } = useDialogs();
  const canEdit = usePermission('sequences.edit');
  const list = useRecordList('sequences');

  const blankAction = {
    label: t('startBlank'),
    icon: Plus,
    tone: 'primary',
    onPress: () => navigation.navigate(ROUTES.SEQUENCE_FORM),
  };
  const presetActions = listPresets().map((preset) => ({
    label: preset.name,
    description: summarizeSteps(preset),
    icon: Route,
    tone: 'info',
    onPress: () => navigation.navigate(ROUTES.SEQUENCE_FORM, { initialValues: preset }),
  }));

  const emptyState = (
    <>
      <EmptyState
        icon={Route}
        title={t('empty.title')}
        message={t(canEdit ? 'empty.message' : 'empty.askManager')}
        action={canEdit && blankAction}
      />
      {canEdit && (
        <ListGroup title={t('presets.title')}>
          {presetActions.map(({ label, ...itemProps }) => (
            <ListItem key={label} title={label} {...itemProps} />
          ))}
        </ListGroup>
      )}
    </>
  );

  const addAction = {
    label: t('add'),
    onPress: () => showActions({ title: t('add'), actions: [blankAction, ...presetActions] }),
  };

  return (
    <Screen title={t('title')} addAction={canEdit && list.records.length > 0 && addAction}>
      <RecordList
        list={list}
        emptyState={emptyState}
        renderItem={({ item }) => (
          <SequenceRow
            sequence={item}
            onPress={() => navigation.navigate(ROUTES.SEQUENCE_DETAIL, { id: item.id })}
          />
        )}
      />
    </Screen>
  );
}
