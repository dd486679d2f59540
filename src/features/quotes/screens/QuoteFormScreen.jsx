import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import {
  DateField,
  FormScreen,
  RecordFallbackScreen,
  TextField,
  useCloseEditor,
} from '../../../design-system';
import { useRecordEdits } from '../../../sync/syncHooks';
import { useEditedRecord } from '../../../sync/useRecord';
import { getTodayInTimeZone } from '../../../utils/dates';
import { termsResolver } from '../quoteForms';

function TermsEditor({ quote }) {
  const { t } = useTranslation('quotes');
  const { timeZone } = useProfile().workspace;
  const closeEditor = useCloseEditor();
  const { updateRecord } = useRecordEdits();
  const form = useForm({
    resolver: termsResolver,
    defaultValues: { validUntil: quote.validUntil, terms: quote.terms ?? '' },
  });

  async function saveTerms(values) {
    await updateRecord('quotes', quote, values);
    closeEditor();
  }

  return (
    <FormScreen title={t('terms.title')} form={form} onSubmit={saveTerms}>
      <DateField
        form={form}
        name="validUntil"
        isOptional
        label={t('fields.validUntil')}
        hint={t('terms.validityHint')}
        minimumDate={getTodayInTimeZone(timeZone)}
      />
      <TextField
        form={form}
        name="terms"
        kind="multiline"
        label={t('fields.terms')}
        hint={t('terms.hint')}
      />
    </FormScreen>
  );
}

export function QuoteFormScreen({ route }) {
  const query = useEditedRecord('quotes', route.params.id);
  return query.record ? (
    <TermsEditor quote={query.record} />
  ) : (
    <RecordFallbackScreen query={query} />
  );
}
