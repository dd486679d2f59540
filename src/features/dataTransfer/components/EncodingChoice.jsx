import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { getEnumValues } from '../../../api/validation';
import { Button, Column, RadioGroup, useDialogs } from '../../../design-system';
import { useIsOffline } from '../../../sync/syncHooks';

/** Offers every character set. `encodingChoice` is the result of useEncodingChoice. */
export function EncodingButton({ encodingChoice }) {
  const { encoding, isUploading, changeEncoding } = encodingChoice;
  const { t } = useTranslation('dataTransfer');
  const isOffline = useIsOffline();
  const { chooseOption } = useDialogs();

  async function chooseEncoding() {
    const option = await chooseOption({
      title: t('encoding.title'),
      selectedValue: encoding,
      options: getEnumValues('ImportUploadFields.encoding').map((value) => ({
        value,
        label: t(`encoding.names.${value}`),
      })),
    });
    if (option) {
      await changeEncoding(option.value);
    }
  }

  return (
    <Button
      variant="text"
      size="compact"
      icon={Languages}
      label={t(isUploading ? 'upload.reading' : 'encoding.action')}
      isLoading={isUploading}
      disabled={isOffline}
      onPress={chooseEncoding}
    />
  );
}

/** Shows words from the file in each character set that its bytes fit. */
export function EncodingQuestion({ encodingChoice }) {
  const { draft, encoding, changeEncoding } = encodingChoice;
  const { t } = useTranslation('dataTransfer');
  // An option does not name its character set, because several can give the same spelling.
  const options = draft.textReadings.map((reading) => ({
    value: reading.encoding,
    label: reading.text,
  }));

  return (
    <Column gap="xs">
      <RadioGroup
        label={t('questions.encoding')}
        options={options}
        value={encoding}
        onChange={changeEncoding}
      />
      <EncodingButton encodingChoice={encodingChoice} />
    </Column>
  );
}
