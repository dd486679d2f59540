import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import { useActivityDeletion, useActivityParent } from '../../../core/timeline/hooks';
import { NoteField } from '../../../core/timeline/NoteField';
import { OutcomeField } from '../../../core/timeline/OutcomeField';
import { useActivityLog } from '../../../core/timeline/useActivityLog';
import { Chip, FormScreen, RecordFallbackScreen, Row, useFeedback } from '../../../design-system';
import { useCachedRecord, useEditedRecord } from '../../../sync/useRecord';
import { activityResolver, LOGGABLE_KINDS } from '../activityForm';
import { DueTimeField } from '../components/DueTimeField';

const FORM_SCREEN_BY_KIND = { task: ROUTES.TASK_FORM, meeting: ROUTES.MEETING_FORM };

/** A new `activity` has only `parentType`, `parentId` and `kind`. */
function ActivityEditor({ activity, personName, meetingId }) {
  const { t } = useTranslation('activities');
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { logActivity, updateLoggedActivity } = useActivityLog({ ...activity, name: personName });
  const meeting = useCachedRecord('activities', meetingId);
  const parent = useActivityParent(activity);
  const form = useForm({
    resolver: activityResolver,
    defaultValues: {
      kind: activity.kind,
      body: activity.body ?? '',
      outcome: activity.outcome ?? null,
      attachments: activity.attachments ?? [],
      followUpAt: null,
    },
  });
  const deleteActivity = useActivityDeletion(form);
  const { id } = activity;
  const kind = form.watch('kind');

  function selectKind(nextKind) {
    form.setValue('kind', nextKind);
    // Only a note requires a body.
    form.clearErrors('body');
  }

  async function saveActivity(values) {
    await (id ? updateLoggedActivity(activity, values) : logActivity(values, meeting));
    showSuccess(t(`editor.${kind}.saved`));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(`editor.${kind}.${id ? 'editTitle' : 'createTitle'}`)}
      subtitle={parent.name}
      actions={[
        id && {
          icon: Trash,
          label: t(`editor.${kind}.delete`),
          onPress: () => deleteActivity(activity),
        },
      ]}
      form={form}
      submitLabel={t(`editor.${kind}.save`)}
      onSubmit={saveActivity}
    >
      {!id && (
        <Row role="radiogroup">
          {LOGGABLE_KINDS.map((option) => (
            <Chip
              key={option}
              role="radio"
              aria-checked={option === kind}
              label={t(`kinds.${option}`)}
              isSelected={option === kind}
              onPress={() => selectKind(option)}
            />
          ))}
        </Row>
      )}
      {kind === 'call' && <OutcomeField form={form} />}
      <NoteField
        form={form}
        parent={activity}
        label={t(`editor.${kind}.body`)}
        placeholder={t(`editor.${kind}.placeholder`)}
        autoFocus={!id}
      />
      {!id && (
        <DueTimeField
          form={form}
          name="followUpAt"
          label={t('editor.followUp')}
          hint={t('editor.followUpHint')}
          isOptional
        />
      )}
    </FormScreen>
  );
}

/**
 * Route parameters: `id`, or `parentType`, `parentId`, `kind`, the person's `name`, and the
 * `meetingId` of the meeting that the note is about.
 */
export function ActivityFormScreen({ navigation, route }) {
  const { id, parentType, parentId, kind = 'note', name, meetingId } = route.params;
  const query = useEditedRecord('activities', id);
  const otherFormScreen = FORM_SCREEN_BY_KIND[query.record?.kind];

  // Links by record type know only the entity, which notes, tasks and meetings share.
  useEffect(() => {
    if (otherFormScreen) {
      navigation.replace(otherFormScreen, { id });
    }
  }, [otherFormScreen, id, navigation]);

  if (id && !query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  if (otherFormScreen) {
    return null;
  }
  return (
    <ActivityEditor
      activity={query.record ?? { parentType, parentId, kind }}
      personName={name}
      meetingId={meetingId}
    />
  );
}
