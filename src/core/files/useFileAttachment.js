import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import { useAction, useDialogs, useFeedback } from '../../design-system';
import { usePlatform } from '../../platform/PlatformContext';
import { generateId } from '../../utils/ids';
import { findExceededLimit, isUnsupportedPhoto } from './attachments';
import { useSettingsOffer } from './useSettingsOffer';

const NOTE_ERROR_CODE_BY_LIMIT_CODE = {
  TOO_MANY_ATTACHMENTS: 'TOO_MANY_NOTE_FILES',
  ATTACHMENTS_TOO_LARGE: 'NOTE_FILES_TOO_LARGE',
};

/**
 * Returns `chooseFiles()`, which offers the camera, the photo library and documents. The picked
 * files are stored on the phone and appended to `attachments`, marked `isPending`.
 */
export function useFileAttachment(attachments, onChange) {
  const { t } = useTranslation('files');
  const { files, pendingFiles } = usePlatform();
  const { showActions } = useDialogs();
  const { showError } = useFeedback();
  const offerSettings = useSettingsOffer();

  async function storeFile(pickedFile) {
    const { name: fileName, type: contentType, size } = pickedFile;
    const attachment = { id: generateId(), fileName, contentType, size, isPending: true };
    await pendingFiles.storeFile(attachment, pickedFile);
    return attachment;
  }

  const [attachFiles] = useAction(async (pickFiles) => {
    const pickedFiles = await pickFiles().catch(offerSettings);
    const limitCode = findExceededLimit([...attachments, ...pickedFiles]);
    if (pickedFiles.some(isUnsupportedPhoto)) {
      showError({ code: 'UNSUPPORTED_NOTE_PHOTO' });
    } else if (limitCode) {
      showError({ code: NOTE_ERROR_CODE_BY_LIMIT_CODE[limitCode] });
    } else if (pickedFiles.length > 0) {
      await onChange([...attachments, ...(await Promise.all(pickedFiles.map(storeFile)))]);
    }
  });

  const pickDocuments = async () => [await files.pickFile()].filter(Boolean);

  return () =>
    showActions({
      title: t('add'),
      actions: [
        { icon: Camera, label: t('takePhoto'), onPress: () => attachFiles(files.takePhoto) },
        { icon: Images, label: t('choosePhotos'), onPress: () => attachFiles(files.pickPhotos) },
        { icon: Paperclip, label: t('chooseFile'), onPress: () => attachFiles(pickDocuments) },
      ],
    });
}
