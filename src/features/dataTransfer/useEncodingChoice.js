import { useState } from 'react';
import { useAction } from '../../design-system';
import { useApi } from '../../sync/syncHooks';
import { uploadImportFile } from './api';
import { mergeColumnChoices } from './importMapping';

/**
 * The server keeps only a file's text, so `changeEncoding` uploads `file` again. `draft` is the
 * newest upload's, and the mapping `form` keeps what the user entered.
 */
export function useEncodingChoice(form, firstDraft, file) {
  const api = useApi();
  const [uploadedDraft, setUploadedDraft] = useState(null);
  const [requestedEncoding, setRequestedEncoding] = useState(null);
  const draft = uploadedDraft ?? firstDraft;

  const [changeEncoding, isUploading] = useAction(async (encoding) => {
    if (encoding === draft.encoding) {
      return;
    }
    setRequestedEncoding(encoding);
    const newDraft = await uploadImportFile(api, file, { entity: draft.entity, encoding });

    form.setValue('choices', mergeColumnChoices(form.getValues('choices'), draft, newDraft));
    form.clearErrors('root');
    setUploadedDraft(newDraft);
  });

  return {
    draft,
    encoding: isUploading ? requestedEncoding : draft.encoding,
    isUploading,
    changeEncoding,
  };
}
