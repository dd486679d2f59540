import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { getEnumValues } from '../../../api/validation';
import { Button, useAction, useDialogs } from '../../../design-system';
import { useApi, useIsOffline } from '../../../sync/syncHooks';
import { uploadImportFile } from '../api';

/** Uploads `file` again in a character set that the user picks, and shows the new draft. */
export function EncodingButton({ entity, file, encoding }) {
  const { t } = useTranslation('dataTransfer');
  const navigation = useNavigation();
  const api = useApi();
  const isOffline = useIsOffline();
  const { chooseOption } = useDialogs();

  const [changeEncoding, isUploading] = useAction(async () => {
    const option = await chooseOption({
      title: t('encoding.title'),
      selectedValue: encoding,
      options: getEnumValues('ImportUploadFields.encoding').map((value) => ({
        value,
        label: t(`encoding.names.${value}`),
      })),
    });
    if (option) {
      const { id } = await uploadImportFile(api, file, { entity, encoding: option.value });
      navigation.setParams({ id, encoding: option.value });
    }
  });

  return (
    <Button
      variant="text"
      size="compact"
      icon={Languages}
      label={t('encoding.action')}
      isLoading={isUploading}
      disabled={isOffline}
      onPress={changeEncoding}
    />
  );
}
