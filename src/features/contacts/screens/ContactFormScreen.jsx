import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import { FormScreen, RecordFallbackScreen, useFeedback } from '../../../design-system';
import { useRecordEdits } from '../../../sync/syncHooks';
import { useEditedRecord } from '../../../sync/useRecord';
import { CustomFieldInputs } from '../../customFields/components/CustomFieldInputs';
import { ContactInputs } from '../components/ContactInputs';
import { useContactForm } from '../contactForm';

function ContactEditor({ contact }) {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { createRecord, updateRecord } = useRecordEdits();
  const form = useContactForm(contact);

  async function saveContact(values) {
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
      <CustomFieldInputs form={form} entity="contacts" />
    </FormScreen>
  );
}

export function ContactFormScreen({ route }) {
  const contactId = route.params?.id;
  const query = useEditedRecord('contacts', contactId);

  if (contactId && !query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  return <ContactEditor contact={query.record} />;
}
