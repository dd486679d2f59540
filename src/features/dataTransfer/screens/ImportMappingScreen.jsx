import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { buildOptionalTextRule } from '../../../api/validation';
import * as ROUTES from '../../../core/routes';
import {
  FormScreen,
  Notice,
  RecordFallbackScreen,
  TextField,
  ToggleField,
} from '../../../design-system';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { ColumnList } from '../components/ColumnList';
import { EncodingButton, EncodingQuestion } from '../components/EncodingChoice';
import {
  buildImportOptions,
  findMappingError,
  getMappingFormValues,
  hasEncodingQuestion,
} from '../importMapping';
import { useImport, useImportCommands } from '../importQueries';
import { useEncodingChoice } from '../useEncodingChoice';

const mappingResolver = yupResolver(object({ tag: buildOptionalTextRule('ShortText').trim() }));

function MappingForm({ firstDraft, file }) {
  const { t } = useTranslation('dataTransfer');
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const form = useForm({
    resolver: mappingResolver,
    defaultValues: getMappingFormValues(firstDraft),
  });
  const encodingChoice = useEncodingChoice(form, firstDraft, file);
  const { draft } = encodingChoice;
  const { id, entity, fileName, rowCount, sheetName, skippedLines } = draft;
  const { startImport } = useImportCommands(id);
  const isWorkbook = /\.xlsx$/i.test(fileName);

  async function submitMapping(values) {
    const message = encodingChoice.isUploading
      ? t('encoding.stillReading')
      : findMappingError(draft, values.choices);
    if (message) {
      form.setError('root', { message });
      return;
    }

    await startImport(buildImportOptions(draft, values));
    navigation.replace(ROUTES.IMPORT_DETAIL, { id });
  }

  return (
    <FormScreen
      title={t('mapping.title')}
      subtitle={fileName}
      form={form}
      submitLabel={t('mapping.start', { count: rowCount })}
      disabledReason={offlineReason}
      onSubmit={submitMapping}
    >
      {hasEncodingQuestion(draft) && <EncodingQuestion encodingChoice={encodingChoice} />}
      {Boolean(sheetName) && <Notice message={t('mapping.sheet', { name: sheetName })} />}
      {skippedLines.length > 0 && (
        <Notice
          message={t('mapping.skippedLines', { count: skippedLines.length, text: skippedLines[0] })}
        />
      )}
      <ColumnList form={form} draft={draft} />
      {!isWorkbook && !hasEncodingQuestion(draft) && (
        <EncodingButton encodingChoice={encodingChoice} />
      )}
      {entity !== 'contacts' && (
        <TextField
          form={form}
          name="tag"
          kind="verbatim"
          label={t('mapping.tag')}
          hint={t('mapping.tagHint')}
        />
      )}
      {entity === 'leads' && (
        <ToggleField
          form={form}
          name="runWorkflows"
          label={t('mapping.runWorkflows')}
          hint={t('mapping.runWorkflowsHint')}
        />
      )}
    </FormScreen>
  );
}

/** The route parameters are the draft's `id` and the picked `file`. */
export function ImportMappingScreen({ route }) {
  const { id, file } = route.params;
  const { t } = useTranslation('dataTransfer');
  const query = useImport(id);

  if (!query.data) {
    return <RecordFallbackScreen title={t('mapping.title')} query={query} />;
  }
  return <MappingForm key={id} firstDraft={query.data} file={file} />;
}
