import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { buildOptionalTextRule, getEnumValues } from '../../../api/validation';
import * as ROUTES from '../../../core/routes';
import {
  FormScreen,
  Notice,
  RecordFallbackScreen,
  SelectField,
  TextField,
  ToggleField,
} from '../../../design-system';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { ColumnList } from '../components/ColumnList';
import { ReadingOptions } from '../components/ReadingOptions';
import {
  buildImportOptions,
  findField,
  findMappingError,
  getMappingFormValues,
  hasUncertainReading,
} from '../importMapping';
import { useImport, useImportCommands } from '../importQueries';
import { useFileReading } from '../useFileReading';

const mappingResolver = yupResolver(object({ tag: buildOptionalTextRule('ShortText').trim() }));

function MappingForm({ firstDraft, file }) {
  const { t } = useTranslation('dataTransfer');
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const form = useForm({
    resolver: mappingResolver,
    defaultValues: getMappingFormValues(firstDraft),
  });
  const reading = useFileReading(form, firstDraft, file);
  const { draft } = reading;
  const { id, entity, fileName, rowCount, skippedLines } = draft;
  const { startImport } = useImportCommands(id);
  const showsReadingFirst = hasUncertainReading(firstDraft);
  const duplicateOptions = getEnumValues('ImportDuplicateAction').map((value) => ({
    value,
    label: t(`duplicates.actions.${value}`),
    description: t(`duplicates.descriptions.${value}`),
  }));

  async function submitMapping(values) {
    const message = reading.isUploading
      ? t('reading.stillReading')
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
      {showsReadingFirst && <ReadingOptions reading={reading} />}
      {skippedLines.length > 0 && (
        <Notice
          message={t('mapping.skippedLines', { count: skippedLines.length, text: skippedLines[0] })}
        />
      )}
      <ColumnList form={form} draft={draft} />
      {!showsReadingFirst && <ReadingOptions reading={reading} />}
      {entity !== 'suppressions' && (
        <SelectField
          form={form}
          name="duplicateAction"
          label={t('duplicates.label')}
          hint={t(`${entity}:recordType.import.matching`)}
          options={duplicateOptions}
        />
      )}
      {findField(draft, 'tags') && (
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
