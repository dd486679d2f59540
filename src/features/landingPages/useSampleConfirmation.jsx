import { useTranslation } from 'react-i18next';
import { listRemainingSamples } from '../../core/content/layouts';
import { SampleTextNotice } from '../../core/content/SampleTextNotice';
import { useDialogs } from '../../design-system';

function listPageSamples({ content, thankYouText }) {
  return listRemainingSamples('landingPages', [content, thankYouText]);
}

/**
 * Returns `confirmSamples(values)`, which asks before a layout's example text becomes public, and
 * resolves to true when the page can go out. `savedPage` is undefined for a new page.
 */
export function useSampleConfirmation(savedPage) {
  const { t } = useTranslation('landingPages');
  const { confirmAction } = useDialogs();

  return async function confirmSamples(values) {
    const publicSamples = savedPage?.published ? listPageSamples(savedPage) : [];
    const samples = listPageSamples(values).filter((sample) => !publicSamples.includes(sample));
    return (
      samples.length === 0 ||
      confirmAction({
        title: t('publish.samplesTitle'),
        notice: <SampleTextNotice samples={samples} />,
        confirmLabel: t('publish.samplesConfirm'),
        tone: 'primary',
      })
    );
  };
}
