import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import { useActivityEdits } from '../../../core/timeline/hooks';
import { useActivityPerson } from '../../../core/timeline/useActivityPerson';
import {
  FormScreen,
  Notice,
  RecordFallbackScreen,
  SelectField,
  TextField,
  useFeedback,
} from '../../../design-system';
import { useEditedRecord } from '../../../sync/useRecord';
import { generateId } from '../../../utils/ids';
import { TaskParentField } from '../../tasks/components/TaskParentField';
import { GuestsField } from '../components/GuestsField';
import { MeetingTimeFields } from '../components/MeetingTimeFields';
import {
  getMeetingFormValues,
  getNewMeetingValues,
  getPersonValues,
  listReminderOptions,
  meetingResolver,
} from '../meetingForm';

/** Chooses a new meeting's record, which supplies the place and the guest until the user edits them. */
function MeetingParentField({ form, person: { name, email, address } }) {
  useEffect(() => {
    for (const [field, defaultValue] of Object.entries(getPersonValues({ name, email, address }))) {
      if (!form.getFieldState(field).isDirty) {
        form.resetField(field, { defaultValue });
      }
    }
  }, [form, name, email, address]);

  return <TaskParentField form={form} />;
}

function MeetingEditor({ meeting, routeValues }) {
  const { t } = useTranslation('meetings');
  const navigation = useNavigation();
  const { member } = useProfile();
  const { showSuccess } = useFeedback();
  const { createActivity, updateActivity } = useActivityEdits();
  const [id] = useState(() => meeting?.id ?? generateId());
  const initialPerson = useActivityPerson(routeValues);
  const form = useForm({
    resolver: meetingResolver,
    defaultValues: meeting
      ? getMeetingFormValues(meeting)
      : { ...getNewMeetingValues(routeValues), ...getPersonValues(initialPerson) },
  });
  const person = useActivityPerson(useWatch({ control: form.control, name: 'parent' }) ?? {});
  const assigneeId = meeting?.assigneeId ?? member.id;

  async function saveMeeting({ parent, ...values }) {
    if (meeting) {
      // A meeting that moves into the future awaits its notes again.
      const done = meeting.done && Date.parse(values.dueAt) <= Date.now();
      await updateActivity(meeting, { ...values, done });
      navigation.goBack();
    } else {
      await createActivity({ ...values, ...parent, id, kind: 'meeting', assigneeId });
      navigation.replace(ROUTES.MEETING_DETAIL, { id });
    }
    showSuccess(t('editor.saved'));
  }

  return (
    <FormScreen
      title={t(meeting ? 'editor.editTitle' : 'editor.createTitle')}
      subtitle={meeting && person.parent.name}
      form={form}
      submitLabel={t('editor.save')}
      onSubmit={saveMeeting}
    >
      {meeting?.invitation && <Notice message={t('editor.updateHint')} />}
      <TextField
        form={form}
        name="body"
        label={t('editor.title')}
        placeholder={t('editor.titlePlaceholder')}
        autoFocus={!meeting}
      />
      {!meeting && <MeetingParentField form={form} person={person} />}
      <MeetingTimeFields form={form} meetingId={id} assigneeId={assigneeId} />
      <TextField
        form={form}
        name="location"
        label={t('editor.location')}
        placeholder={t('editor.locationPlaceholder')}
      />
      <GuestsField form={form} person={person} />
      <SelectField
        form={form}
        name="reminderMinutes"
        label={t('editor.reminder')}
        options={listReminderOptions(meeting?.reminderMinutes ?? null)}
      />
    </FormScreen>
  );
}

/** Route parameters: `id`, or the optional `parentType`, `parentId` and `date` of a new meeting. */
export function MeetingFormScreen({ route }) {
  const { id, ...routeValues } = route.params ?? {};
  const query = useEditedRecord('activities', id);

  if (id && !query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  return <MeetingEditor key={id} meeting={query.record} routeValues={routeValues} />;
}
