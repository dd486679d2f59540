import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../api/sessionHooks';
import { OwnerField } from '../../../core/members/OwnerField';
import { toPersonValues } from '../../../core/people/personForm';
import { PostalAddressField } from '../../../core/people/PostalAddressField';
import { RecordTagField } from '../../../core/recordDetail/RecordTagField';
import { TagsEditor } from '../../../core/recordDetail/TagsEditor';
import * as ROUTES from '../../../core/routes';
import { FormScreen, RecordFallbackScreen, useFeedback } from '../../../design-system';
import { useRecordEdits } from '../../../sync/syncHooks';
import { useEditedRecord } from '../../../sync/useRecord';
import { CustomFieldInputs } from '../../customFields/components/CustomFieldInputs';
import { ContactInputs } from '../components/ContactInputs';
import { useContactForm } from '../contactForm';

function ContactEditor({ contact, initialValues }) {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { createRecord, updateRecord } = useRecordEdits();
  const form = useContactForm(contact ?? initialValues);

  async function saveContact(formValues) {
    const values = toPersonValues(formValues);
    if (contact) {
      await updateRecord('contacts', contact, values);
      navigation.goBack();
    } else {
      navigation.replace(ROUTES.CONTACT_DETAIL, { id: await createRecord('contacts', values) });
    }
    showSuccess(t('editor.saved'));
  }

  return (
    <FormScreen
      title={t(contact ? 'editor.editTitle' : 'editor.createTitle')}
      form={form}
      submitLabel={t('editor.save')}
      onSubmit={saveContact}
    >
      <ContactInputs form={form} />
      <PostalAddressField form={form} />
      <OwnerField form={form} entity="contacts" currentOwnerId={contact?.ownerId} />
      <RecordTagField form={form} entity="contacts" />
      <CustomFieldInputs form={form} entity="contacts" />
    </FormScreen>
  );
}

/** Route parameters: `id`, or the optional `initialValues` of a new contact. */
export function ContactFormScreen({ route }) {
  const contactId = route.params?.id;
  const query = useEditedRecord('contacts', contactId);
  const canEdit = usePermission('contacts.edit');

  if (contactId && !query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  if (contactId && !canEdit) {
    return <TagsEditor entity="contacts" record={query.record} name={query.record.name} />;
  }
  return <ContactEditor contact={query.record} initialValues={route.params?.initialValues} />;
}
