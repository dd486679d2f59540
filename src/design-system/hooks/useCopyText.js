import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/PlatformContext';
import { useAction } from './useAction';
import { useFeedback } from './useFeedback';

/** Returns `copyText(text)`, which writes to the clipboard and confirms with a toast. */
export function useCopyText() {
  const { t } = useTranslation();
  const { clipboard } = usePlatform();
  const { showSuccess } = useFeedback();

  const [copyText] = useAction(async (text) => {
    await clipboard.copyText(text);
    showSuccess(t('states.copied'));
  });
  return copyText;
}
