import Languages from 'lucide-react-native/icons/languages';
import PanelTop from 'lucide-react-native/icons/panel-top';
import Sheet from 'lucide-react-native/icons/sheet';
import { useTranslation } from 'react-i18next';
import { getEnumValues } from '../../../api/validation';
import { ListGroup, ListItem, Toggle, useDialogs } from '../../../design-system';
import { useIsOffline } from '../../../sync/syncHooks';

/** The sheet, the header and the character set. `reading` is the result of useFileReading. */
export function ReadingOptions({ reading: { draft, isUploading, changeReading } }) {
  const { format, sheetName, sheetNames, hasHeader, encoding, encodingSamples } = draft;
  const { t } = useTranslation('dataTransfer');
  const { chooseOption } = useDialogs();
  const isDisabled = useIsOffline() || isUploading;
  const hasSamples = encodingSamples.length > 0;

  async function chooseReading(optionName, title, options) {
    const option = await chooseOption({ title, options, selectedValue: draft[optionName] });
    if (option && option.value !== draft[optionName]) {
      await changeReading({ [optionName]: option.value });
    }
  }

  const sheetOptions = sheetNames.map((value) => ({ value, label: value }));
  const encodingOptions = getEnumValues('ImportUploadFields.encoding').map((value) => ({
    value,
    label: t(`encoding.names.${value}`),
  }));

  return (
    <ListGroup title={t(isUploading ? 'upload.reading' : 'reading.title')}>
      {sheetNames.length > 1 && (
        <ListItem
          icon={Sheet}
          title={t('reading.sheet', { name: sheetName })}
          description={t('reading.sheetHint', { count: sheetNames.length - 1 })}
          disabled={isDisabled}
          onPress={() => chooseReading('sheetName', t('reading.chooseSheet'), sheetOptions)}
        />
      )}
      {format !== 'xlsx' && (
        <ListItem
          icon={Languages}
          tone={hasSamples && !encoding ? 'warning' : undefined}
          title={t('encoding.action')}
          description={hasSamples ? encodingSamples.join(' · ') : t('encoding.hint')}
          disabled={isDisabled}
          onPress={() => chooseReading('encoding', t('encoding.title'), encodingOptions)}
        />
      )}
      {format !== 'vcard' && (
        <ListItem
          icon={PanelTop}
          title={t('reading.header')}
          description={t(hasHeader ? 'reading.headerSkipped' : 'reading.headerImported')}
          control={
            <Toggle
              label={t('reading.header')}
              value={hasHeader}
              disabled={isDisabled}
              onChange={(value) => changeReading({ hasHeader: String(value) })}
            />
          }
        />
      )}
    </ListGroup>
  );
}
