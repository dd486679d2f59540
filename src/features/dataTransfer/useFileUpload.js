import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import * as ROUTES from '../../core/routes';
import { useAction } from '../../design-system';
import { getErrorMessage } from '../../i18n/errorMessages';
import { usePlatform } from '../../platform/PlatformContext';
import { useWorkspaceSync } from '../../sync/syncHooks';
import { CSV_MIME_TYPE, uploadImportFile } from './api';

// Mail apps and Windows label CSV files as plain text or as Excel files.
const IMPORT_MIME_TYPES = [
  CSV_MIME_TYPE,
  'text/plain',
  'text/tab-separated-values',
  'text/vcard',
  'text/x-vcard',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

function getUploadErrorMessage(error) {
  switch (error.code) {
    case 'UNCLOSED_QUOTE':
      return t('dataTransfer:upload.unclosedQuote', { rowNumber: error.details[0].field });
    case 'INVALID_VCARD':
      return t('dataTransfer:upload.invalidCard', { cardNumber: error.details[0].field });
    default:
      return getErrorMessage(error);
  }
}

/** `chooseFile` opens the document picker, uploads the file and opens its mapping. */
export function useFileUpload(entity) {
  const navigation = useNavigation();
  const { api, requestSync } = useWorkspaceSync();
  const { files } = usePlatform();

  const { mutate, isPending, error } = useMutation({
    gcTime: 0,
    async mutationFn(file) {
      // A queued custom field must reach the server before it suggests the mapping.
      await requestSync();
      return uploadImportFile(api, file, { entity });
    },
  });

  const [chooseFile] = useAction(async () => {
    const file = await files.pickFile({ mimeTypes: IMPORT_MIME_TYPES });
    if (file) {
      mutate(file, {
        onSuccess: ({ id }) => navigation.navigate(ROUTES.IMPORT_MAPPING, { id, file }),
      });
    }
  });

  return {
    chooseFile,
    isUploading: isPending,
    errorMessage: error && getUploadErrorMessage(error),
  };
}
