import { useTranslation } from 'react-i18next';
import { Notice } from '../../design-system';

/** @param {{ samples: string[] }} props The result of listRemainingSamples. */
export function SampleTextNotice({ samples }) {
  const { t } = useTranslation();
  if (samples.length === 0) {
    return null;
  }

  const message = samples.map((sample) => t('layoutPicker.sample', { sample })).join('\n');
  return <Notice tone="warning" title={t('layoutPicker.samplesTitle')} message={message} />;
}
