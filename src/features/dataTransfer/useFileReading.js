import { useState } from 'react';
import { useAction } from '../../design-system';
import { useApi } from '../../sync/syncHooks';
import { uploadImportFile } from './api';
import { getMappingFormValues, mergeColumnChoices } from './importMapping';

/**
 * The server keeps only a file's rows, so `changeReading` uploads `file` again with another
 * `encoding`, `sheetName` or `hasHeader`. `draft` is the newest upload's. The mapping `form` keeps
 * what the user entered, except for the columns of another sheet.
 */
export function useFileReading(form, firstDraft, file) {
  const api = useApi();
  const [{ draft = firstDraft, options }, setUpload] = useState({});

  const [changeReading, isUploading] = useAction(async (changes) => {
    const newOptions = changes.sheetName ? changes : { ...options, ...changes };
    const newDraft = await uploadImportFile(api, file, { entity: draft.entity, ...newOptions });

    const choices = changes.sheetName
      ? getMappingFormValues(newDraft).choices
      : mergeColumnChoices(form.getValues('choices'), draft, newDraft);
    form.setValue('choices', choices);
    form.clearErrors('root');
    setUpload({ draft: newDraft, options: newOptions });
  });

  return { draft, isUploading, changeReading };
}
