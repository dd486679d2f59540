import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toPersonValues } from '../../../core/people/personForm';
import {
  Button,
  ChoiceRow,
  ErrorNotice,
  SearchField,
  Typography,
  useFormSubmit,
} from '../../../design-system';
import { useRecordEdits } from '../../../sync/syncHooks';
import { useRecord } from '../../../sync/useRecord';
import { useRecordList } from '../../../sync/useRecordList';
import { useContactForm } from '../contactForm';
import { ContactInputs } from './ContactInputs';

// The rows are not virtualized; search reaches the rest.
const MAX_VISIBLE_CONTACT_COUNT = 30;

function NewContactForm({ searchText, company, onCreated, onCancel }) {
  const { t } = useTranslation('contacts');
  const { createRecord } = useRecordEdits();
  const form = useContactForm({
    ...(searchText.includes('@') ? { email: searchText } : { name: searchText }),
    ...(company && { company: company.name, companyId: company.id }),
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (values) =>
    onCreated(await createRecord('contacts', toPersonValues(values))),
  );

  return (
    <>
      <ContactInputs form={form} />
      <ErrorNotice message={errorMessage} />
      <Button label={t('editor.save')} isLoading={isSubmitting} onPress={submitForm} />
      <Button variant="tonal" tone="neutral" label={t('actions.cancel')} onPress={onCancel} />
    </>
  );
}

function getHintKey({ records, isLoading, isPartial, error }, searchText) {
  if (isLoading) {
    return 'states.loading';
  }
  if (isPartial) {
    return 'states.partialList';
  }
  if (error) {
    return 'states.errorTitle';
  }
  if (records.length === 0) {
    return searchText ? 'states.noMatchesTitle' : 'empty.title';
  }
  return records.length > MAX_VISIBLE_CONTACT_COUNT ? 'picker.searchForMore' : null;
}

/**
 * Sheet content that resolves to the id of a chosen or new contact. With `companyId`, it lists that
 * company's people until the user searches, and a new contact starts in that company.
 */
export function ContactPicker({ selectedId, companyId, closeSheet }) {
  const { t } = useTranslation('contacts');
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const list = useRecordList('contacts', {
    q: searchText,
    companyId: searchText ? undefined : (companyId ?? undefined),
    sort: 'name',
  });
  const { record: company } = useRecord('companies', companyId);
  const hintKey = getHintKey(list, searchText);

  if (isCreating) {
    return (
      <NewContactForm
        searchText={searchText}
        company={company}
        onCreated={closeSheet}
        onCancel={() => setIsCreating(false)}
      />
    );
  }
  return (
    <>
      <SearchField
        placeholder={t('searchPlaceholder')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <Button
        variant="tonal"
        icon={Plus}
        label={t('picker.create')}
        onPress={() => setIsCreating(true)}
      />
      <View>
        {list.records.slice(0, MAX_VISIBLE_CONTACT_COUNT).map(({ id, name, company, email }) => (
          <ChoiceRow
            key={id}
            option={{ label: name, description: company || email }}
            isSelected={id === selectedId}
            onPress={() => closeSheet(id)}
          />
        ))}
      </View>
      {hintKey && (
        <Typography variant="label" color="textTertiary" align="center">
          {t(hintKey)}
        </Typography>
      )}
    </>
  );
}
