import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import {
  useActivityDeletion,
  useActivityEdits,
  useActivityParent,
} from '../../../core/timeline/hooks';
import {
  Chip,
  FormScreen,
  RecordFallbackScreen,
  Row,
  TextField,
  useFeedback,
} from '../../../design-system';
import { useEditedRecord } from '../../../sync/useRecord';
import { activityResolver, LOGGABLE_KINDS } from '../activityForm';
import { DueTimeField } from '../components/DueTimeField';

/** A new `activity` has only `parentType`, `parentId` and `kind`. */
function ActivityEditor({ activity, personName }) {
  const { t } = useTranslation('activities');
  const navigation = useNavigation();
  const { member } = useProfile();
  const { showSuccess } = useFeedback();
  const { createActivity, updateActivity } = useActivityEdits();
  const parent = useActivityParent(activity);
  const form = useForm({
    resolver: activityResolver,
    defaultValues: { kind: activity.kind, body: activity.body ?? '', followUpAt: null },
  });
  const deleteActivity = useActivityDeletion(form);
  const { id, parentType, parentId } = activity;
  const kind = form.watch('kind');

  function selectKind(nextKind) {
    form.setValue('kind', nextKind);
    // Only a note requires a body.
    form.clearErrors('body');
  }

  function createFollowUp(dueAt) {
    const body = personName
      ? t('editor.followUpTaskWithName', { name: personName })
      : t('editor.followUpTask');
    return createActivity({
      parentType,
      parentId,
      kind: 'task',
      body,
      dueAt,
      assigneeId: member.id,
    });
  }

  async function saveActivity({ body, followUpAt }) {
    await (id
      ? updateActivity(activity, { body })
      : createActivity({ parentType, parentId, kind, body }));
    if (followUpAt) {
      await createFollowUp(followUpAt);
    }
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
      <TextField
        form={form}
        name="body"
        kind="multiline"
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

/** Route parameters: `id`, or `parentType`, `parentId`, `kind` and the person's `name`. */
export function ActivityFormScreen({ navigation, route }) {
  const { id, parentType, parentId, kind = 'note', name } = route.params;
  const query = useEditedRecord('activities', id);
  const isTask = query.record?.kind === 'task';

  // Links by record type know only the entity, which notes and tasks share.
  useEffect(() => {
    if (isTask) {
      navigation.replace(ROUTES.TASK_FORM, { id });
    }
  }, [isTask, id, navigation]);

  if (id && !query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  if (isTask) {
    return null;
  }
  return (
    <ActivityEditor activity={query.record ?? { parentType, parentId, kind }} personName={name} />
  );
}
