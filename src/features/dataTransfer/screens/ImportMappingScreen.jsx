import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { buildOptionalTextRule } from '../../../api/validation';
import {
  FormScreen,
  Notice,
  RecordFallbackScreen,
  TextField,
  ToggleField,
} from '../../../design-system';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { ColumnList } from '../components/ColumnList';
import { EncodingButton } from '../components/EncodingButton';
import { buildImportOptions, findMappingError, getMappingFormValues } from '../importMapping';
import { useImport, useImportCommands } from '../importQueries';

const mappingResolver = yupResolver(object({ tag: buildOptionalTextRule('ShortText').trim() }));

function MappingForm({ draft, file, encoding }) {
  const { id, entity, fileName, rowCount, sheetName, skippedLines } = draft;
  const { t } = useTranslation('dataTransfer');
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const { startImport } = useImportCommands(id);
  const form = useForm({ resolver: mappingResolver, defaultValues: getMappingFormValues(draft) });
  const isWorkbook = /\.xlsx$/i.test(fileName);

  async function submitMapping(values) {
    const message = findMappingError(draft, values.choices);
    if (message) {
      form.setError('root', { message });
      return;
    }

    await startImport(buildImportOptions(draft, values));
    navigation.replace('ImportDetail', { id });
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
      {Boolean(sheetName) && <Notice message={t('mapping.sheet', { name: sheetName })} />}
      {skippedLines.length > 0 && (
        <Notice
          message={t('mapping.skippedLines', { count: skippedLines.length, text: skippedLines[0] })}
        />
      )}
      <ColumnList form={form} draft={draft} />
      {!isWorkbook && <EncodingButton entity={entity} file={file} encoding={encoding} />}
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
  const { id, file, encoding } = route.params;
  const query = useImport(id);

  if (!query.data) {
    return <RecordFallbackScreen query={query} />;
  }
  return <MappingForm key={id} draft={query.data} file={file} encoding={encoding} />;
}
